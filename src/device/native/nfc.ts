import { AppState, Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { Nfc, NfcReadResult, NfcStatus } from '../types';

const TAG_TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK;

let pendingRead: AbortController | undefined;
/** Android keeps reader mode for 1 s after a read, and drops a request made in that interval. */
let sessionClosed = Promise.resolve();

async function getStatus(): Promise<NfcStatus> {
  if (!(await NfcManager.isSupported().catch(() => false))) return 'unsupported';
  return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
}

function toFailure(error: unknown): NfcReadResult {
  if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) {
    return { status: 'cancelled' };
  }
  return { status: error instanceof NfcError.RadioDisabled ? 'disabled' : 'failed' };
}

async function requestTag(prompt: string, signal: AbortSignal): Promise<NfcReadResult> {
  const status = await getStatus();
  if (status !== 'ready') return { status };
  await sessionClosed;
  await NfcManager.start();
  if (signal.aborted) return { status: 'cancelled' };
  // Reader mode delivers the tag without pausing the activity, unlike foreground dispatch.
  await NfcManager.requestTechnology(TAG_TECHNOLOGIES, {
    alertMessage: prompt,
    isReaderModeEnabled: true,
    readerModeFlags: READER_MODE_FLAGS,
  });
  const tag = await NfcManager.getTag({ readNdef: false });
  return tag?.id ? { status: 'read', uid: tag.id } : { status: 'failed' };
}

function waitForAbort(signal: AbortSignal): Promise<NfcReadResult> {
  return new Promise((resolve) => {
    signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
  });
}

async function readTag(prompt: string): Promise<NfcReadResult> {
  if (pendingRead) return { status: 'cancelled' };
  const read = new AbortController();
  pendingRead = read;
  // The NFC sheet on iOS makes the app `inactive`, so only `background` cancels the read.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') read.abort();
  });
  try {
    return await Promise.race([requestTag(prompt, read.signal), waitForAbort(read.signal)]);
  } catch (error) {
    return toFailure(error);
  } finally {
    subscription.remove();
    pendingRead = undefined;
    sessionClosed = sessionClosed.then(() => NfcManager.cancelTechnologyRequest());
  }
}

export const nfc: Nfc = {
  getStatus,
  readTag,
  cancelRead: () => pendingRead?.abort(),
  openSettings() {
    // iOS has no NFC switch.
    if (Platform.OS === 'android') void NfcManager.goToNfcSetting();
  },
};
