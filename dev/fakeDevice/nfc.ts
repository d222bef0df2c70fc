import type { Nfc, NfcReadResult } from '../../src/device/types';
import type { FakeDeviceControls } from './state';

export function createFakeNfc(controls: FakeDeviceControls): Nfc {
  let cancelPendingRead: (() => void) | undefined;

  async function presentFirstTag() {
    const codes = await controls.options.listCodes().catch(() => []);
    const tag = codes.find(({ type }) => type === 'nfc');
    if (tag) controls.presentTag(tag.value);
  }

  async function readTag(): Promise<NfcReadResult> {
    const status = controls.options.nfcStatus;
    if (status !== 'ready') return { status };
    const result = await new Promise<NfcReadResult>((resolve) => {
      controls.tagListeners.add((uid) => resolve({ status: 'read', uid }));
      cancelPendingRead = () => resolve({ status: 'cancelled' });
      void presentFirstTag();
    });
    controls.tagListeners.clear();
    return result;
  }

  return {
    getStatus: async () => controls.options.nfcStatus,
    readTag,
    cancelRead: () => cancelPendingRead?.(),
    openSettings() {
      controls.openSettingsCount += 1;
    },
  };
}
