import {useEffect, type ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
// Use these inside functions only, so that Metro's inline requires load the library at the first
// scan. It reads the camera list when it loads, and at launch Android's list can still be empty.
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

import type {QrScanner, ScannerViewProps} from 'services/types';

function ScannerView({
  isActive,
  onScan,
  onError,
}: ScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const {value} of codes) {
        if (value) {
          onScan(value);
        }
      }
    },
  });

  useEffect(() => {
    if (!device) {
      onError();
    }
  }, [device, onError]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // The default surface view is not clipped to a parent's rounded corners.
      androidPreviewViewType="texture-view"
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      onError={onError}
    />
  );
}

export const qrScanner: QrScanner = {
  async requestPermission() {
    return (await Camera.requestCameraPermission()) === 'granted';
  },

  openPermissionSettings() {
    return Linking.openSettings();
  },

  ScannerView,
};
