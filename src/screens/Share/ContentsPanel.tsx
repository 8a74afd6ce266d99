import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';

import {InfoRow} from 'components/layout/InfoRow';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';

import {styles} from './styles';

const ROWS = [
  {topic: 'steps', icon: Route},
  {topic: 'notes', icon: NotebookPen},
  {topic: 'progress', icon: Lock},
] as const;

/** What a share will contain, shown before anything is published. */
export function ContentsPanel(): ReactElement {
  return (
    <Panel style={styles.contentsPanel}>
      <Text role="heading" variant="heading">
        {translate('sharing.share.contents.title')}
      </Text>
      {ROWS.map(({topic, icon}) => (
        <InfoRow
          key={topic}
          icon={icon}
          title={translate(`sharing.share.contents.${topic}Title`)}
          caption={translate(`sharing.share.contents.${topic}Caption`)}
        />
      ))}
    </Panel>
  );
}
