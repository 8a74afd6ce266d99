import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {buildShareLink} from 'domain/sharing/shareCode';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {colors, useScreenClass} from 'theme';

import {styles} from './styles';

const QR_SIZE = 264;
const SHORT_SCREEN_QR_SIZE = 200;

/** A share link's QR code is at least 25 modules wide, and scanners need a margin of 4. */
const QUIET_ZONE_FRACTION = 4 / 25;

interface Props {
  name: string;
  code: string;
}

export function CodePanel({name, code}: Props): ReactElement {
  const qrSize = useScreenClass().isShort ? SHORT_SCREEN_QR_SIZE : QR_SIZE;
  const spokenCode = translate('sharing.share.code', {
    characters: [...code].join(' '),
  });
  useAnnouncement(spokenCode);

  return (
    <Panel style={styles.codePanel}>
      <View>
        <Text variant="heading" isCentered numberOfLines={2}>
          {name}
        </Text>
        <Text
          aria-label={spokenCode}
          variant="display"
          color="highlight"
          isCentered
          selectable
          allowFontScaling={false}
          style={styles.code}>
          {code}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={translate('sharing.share.qrCode')}
        style={styles.qrCode}>
        <QRCode
          value={buildShareLink(code)}
          size={qrSize}
          quietZone={qrSize * QUIET_ZONE_FRACTION}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <Text variant="caption" color="secondaryText" isCentered>
        {translate('sharing.share.instructions')}
      </Text>
    </Panel>
  );
}
