import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { PERMISSION_RESPONSES } from '../testing/permissionResponses';
import { scanner } from './scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each(['undetermined', 'granted', 'denied', 'blocked'] as const)(
  'reads the camera permission as %s',
  async (status) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(PERMISSION_RESPONSES[status]);

    expect(await scanner.getPermission()).toBe(status);
  },
);

test('reports a request that is denied permanently as blocked', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(PERMISSION_RESPONSES.blocked);

  expect(await scanner.requestPermission()).toBe('blocked');
});

test('passes the content of a detected QR code on', () => {
  const onCodeDetected = jest.fn();
  render(<scanner.CameraPreview isTorchOn onCodeDetected={onCodeDetected} onError={jest.fn()} />);

  screen.root.props.onBarcodeScanned({ type: 'qr', data: 'card-token' });

  expect(onCodeDetected).toHaveBeenCalledWith('card-token');
});

test('switches the torch on', () => {
  render(<scanner.CameraPreview isTorchOn onCodeDetected={jest.fn()} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
