import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, Scanner } from '../types';
import { toPermissionStatus } from './permissions';

function CameraPreview({ isTorchOn, onCodeDetected, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCodeDetected(data)}
      onMountError={onError}
    />
  );
}

export const scanner: Scanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  CameraPreview,
};
