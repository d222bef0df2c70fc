import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import type { CameraPreviewProps, Scanner } from '../../src/device/types';
import { palettes } from '../../src/theme/colors';
import { fakeColors } from './colors';
import type { AvailableCode, FakeDeviceControls } from './state';

const POLL_INTERVAL_MS = 1_000;

function useAvailableQrCodes(controls: FakeDeviceControls) {
  const [codes, setCodes] = useState<AvailableCode[]>([]);
  useEffect(() => {
    let serializedCodes = '[]';
    async function pollCodes() {
      const allCodes = await controls.options.listCodes().catch(() => []);
      const qrCodes = allCodes.filter(({ type }) => type === 'qr');
      // An unchanged list causes no state update, which Jest would report as outside `act`.
      if (JSON.stringify(qrCodes) === serializedCodes) return;
      serializedCodes = JSON.stringify(qrCodes);
      setCodes(qrCodes);
    }
    void pollCodes();
    const timer = setInterval(pollCodes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls]);
  return codes;
}

export function createFakeScanner(controls: FakeDeviceControls): Scanner {
  function CameraPreview({ isTorchOn, onCodeDetected }: CameraPreviewProps) {
    const codes = useAvailableQrCodes(controls);
    useEffect(() => {
      controls.codeListeners.add(onCodeDetected);
      return () => void controls.codeListeners.delete(onCodeDetected);
    }, [onCodeDetected]);

    return (
      <LinearGradient
        testID="camera-preview"
        colors={isTorchOn ? fakeColors.cameraWithTorch : fakeColors.camera}
        style={styles.preview}
      >
        <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
          {codes.map(({ label, value }) => (
            <Pressable
              key={value}
              accessibilityRole="button"
              style={styles.button}
              onPress={() => onCodeDetected(value)}
            >
              <Text style={styles.label} numberOfLines={2}>
                {label}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      </LinearGradient>
    );
  }

  return {
    getPermission: async () => controls.options.cameraPermission,
    requestPermission: async () => controls.requestPermission('cameraPermission'),
    CameraPreview,
  };
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  list: { flexGrow: 0, width: '54%', maxHeight: '54%' },
  listContent: { gap: 6 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 12,
    backgroundColor: palettes.light.foam,
  },
  label: { color: palettes.light.inverse, fontSize: 13, fontWeight: '600', textAlign: 'center' },
});
