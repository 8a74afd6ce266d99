import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QrScanner, ScannerViewProps} from 'services/types';
import {colors, spacing} from 'theme';

const INPUT_LABEL = 'Text of the QR code';

/** The preview has no camera: pressing Enter in the field scans its text. */
function ScannerView({onScan}: ScannerViewProps): ReactElement {
  return (
    <View style={styles.viewfinder}>
      <input
        aria-label={INPUT_LABEL}
        placeholder={INPUT_LABEL}
        onKeyDown={event =>
          event.key === 'Enter' && onScan(event.currentTarget.value)
        }
      />
    </View>
  );
}

export function createQrScanner(isPermissionGranted: boolean): QrScanner {
  return {
    requestPermission: async () => isPermissionGranted,
    openPermissionSettings: async () =>
      console.info('A phone opens its settings here.'),
    ScannerView,
  };
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.raised,
  },
});
