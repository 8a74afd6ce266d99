import {render} from '@testing-library/react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';

import {qrScanner} from './qrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(jest.fn(), {requestCameraPermission: jest.fn()}),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

function renderScannerView({isActive = true} = {}) {
  const onScan = jest.fn();
  const onError = jest.fn();
  render(
    <qrScanner.ScannerView
      isActive={isActive}
      onScan={onScan}
      onError={onError}
    />,
  );
  return {onScan, onError};
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({position: 'back'});
});

describe('requestPermission', () => {
  it.each([
    {status: 'granted', expected: true},
    {status: 'denied', expected: false},
  ])(
    'resolves to $expected when the permission is $status',
    async ({status, expected}) => {
      Camera.requestCameraPermission.mockResolvedValue(status);

      expect(await qrScanner.requestPermission()).toBe(expected);
    },
  );
});

describe('ScannerView', () => {
  it('calls onScan with each decoded value', () => {
    const {onScan} = renderScannerView();

    getCameraProps().codeScanner.onCodeScanned([
      {type: 'qr'},
      {type: 'qr', value: 'wheeltrack://import/ABC234'},
      {type: 'qr', value: 'wheeltrack://import/XYZ789'},
    ]);

    expect(onScan.mock.calls).toEqual([
      ['wheeltrack://import/ABC234'],
      ['wheeltrack://import/XYZ789'],
    ]);
  });

  it('ignores a code without a decoded value', () => {
    const {onScan} = renderScannerView();

    getCameraProps().codeScanner.onCodeScanned([{type: 'qr'}]);

    expect(onScan).not.toHaveBeenCalled();
  });

  it('stops the camera when isActive is false', () => {
    renderScannerView({isActive: false});

    expect(getCameraProps().isActive).toBe(false);
  });

  it('calls onError when the device has no camera', () => {
    useCameraDevice.mockReturnValue(undefined);

    const {onError} = renderScannerView();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('calls onError when the camera fails', () => {
    const {onError} = renderScannerView();

    getCameraProps().onError(new Error('device/camera-already-in-use'));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
