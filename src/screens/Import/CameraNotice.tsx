import CameraOff from 'lucide-react-native/icons/camera-off';
import type {ReactElement} from 'react';

import {Button} from 'components/controls/Button';
import {InfoRow} from 'components/layout/InfoRow';
import {Panel} from 'components/layout/Panel';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';

import {styles} from './styles';

export function CameraNotice({
  problem,
}: {
  problem: 'denied' | 'failed';
}): ReactElement {
  const {qrScanner} = useServices();
  const title = translate(`sharing.scan.${problem}Title`);
  useAnnouncement(title);
  return (
    <Panel style={styles.textPanel}>
      <InfoRow
        icon={CameraOff}
        title={title}
        caption={translate(`sharing.scan.${problem}Message`)}
      />
      {problem === 'denied' && (
        <Button
          label={translate('sharing.scan.openSettings')}
          onPress={() => qrScanner.openPermissionSettings()}
        />
      )}
    </Panel>
  );
}
