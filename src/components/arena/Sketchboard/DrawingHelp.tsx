import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {useState, type ReactElement} from 'react';

import {IconButton} from 'components/controls/IconButton';
import {Dialog} from 'components/layout/Dialog';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';

const HELP = {
  title: translate('sketchboard.help.title'),
  message: translate('sketchboard.help.message'),
  closeLabel: translate('common.close'),
};

export function DrawingHelpButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={HELP.title}
        icon={CircleQuestionMark}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        content={isOpen ? HELP : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Fills the tablet's side pane until the test has steps. */
export function DrawingHelpPanel(): ReactElement {
  return (
    <Panel>
      <Text role="heading" variant="heading">
        {HELP.title}
      </Text>
      <Text color="secondaryText">{HELP.message}</Text>
    </Panel>
  );
}
