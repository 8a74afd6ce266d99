import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {AppState, View} from 'react-native';

import {Button} from 'components/controls/Button';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {isShareLink, parseShareCode} from 'domain/sharing/shareCode';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

import {styles} from './styles';

interface Props {
  /** Called once, with the first share code in view. */
  onCode(code: string): void;
  onError(): void;
  onClose(): void;
}

export function Scanner({onCode, onError, onClose}: Props): ReactElement {
  const {ScannerView} = useServices().qrScanner;
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const hasAcceptedCode = useRef(false);
  const message = translate(
    hasForeignCode ? 'sharing.scan.foreignCode' : 'sharing.scan.instructions',
  );
  useAnnouncement(message);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsAppActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  function handleScan(text: string): void {
    const code = isShareLink(text) && parseShareCode(text);
    if (!code) {
      setHasForeignCode(true);
    } else if (!hasAcceptedCode.current) {
      hasAcceptedCode.current = true;
      onCode(code);
    }
  }

  return (
    <Screen isNarrow>
      <Header title={translate('sharing.scan.action')} />
      <View style={styles.viewfinder}>
        <ScannerView
          isActive={isFocused && isAppActive}
          onScan={handleScan}
          onError={onError}
        />
        <View style={[layoutStyles.overlay, styles.targetArea]}>
          <View style={styles.target} />
        </View>
      </View>
      <View style={styles.scanMessage}>
        <Text color={hasForeignCode ? 'error' : 'secondaryText'} isCentered>
          {message}
        </Text>
      </View>
      <Button label={translate('sharing.scan.typeInstead')} onPress={onClose} />
    </Screen>
  );
}
