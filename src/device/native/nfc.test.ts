import { Platform } from 'react-native';

import { mockAppState } from '../testing/appState';
import { nfc } from './nfc';

type NativeCallback = (error?: string | null, result?: unknown) => void;

const CANCEL_ERROR = Platform.OS === 'ios' ? 'NFCError:200' : 'cancelled';
const mockAdapter = {
  isSupported: true,
  isEnabled: true,
  isRegistered: false,
  pendingRequest: undefined as NativeCallback | undefined,
};

function mockCompleteRequest(error: string | null = CANCEL_ERROR) {
  mockAdapter.pendingRequest?.(error);
  mockAdapter.pendingRequest = undefined;
}

// Only the native module is mocked, so the library's own JavaScript runs.
jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () => {
  const methods: Record<string, (callback: NativeCallback) => void> = {
    start: (callback) => callback(),
    isSupported: (callback) => callback(null, mockAdapter.isSupported),
    isEnabled: (callback) => callback(null, mockAdapter.isEnabled),
    hasTagEventRegistration: (callback) => callback(null, mockAdapter.isRegistered),
    registerTagEvent: (callback) => callback(null, (mockAdapter.isRegistered = true)),
    unregisterTagEvent(callback) {
      mockAdapter.isRegistered = false;
      mockAdapter.pendingRequest = undefined;
      callback();
    },
    requestTechnology(callback) {
      if (mockAdapter.isEnabled) mockAdapter.pendingRequest = callback;
      else callback('NFCError:6');
    },
    cancelTechnologyRequest(callback) {
      mockCompleteRequest();
      callback();
    },
    getTag: (callback) => callback(null, { id: '04A22B1A6F5C80' }),
  };
  return {
    NativeNfcManager: {},
    NfcManagerEmitter: { addListener: () => ({ remove() {} }) },
    callNative: (name: string) =>
      new Promise((resolve, reject) => {
        methods[name]?.((error, result) => (error ? reject(error) : resolve(result)));
      }),
  };
});

let setAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  setAppState = mockAppState();
  Object.assign(mockAdapter, { isSupported: true, isEnabled: true });
});
afterEach(async () => {
  await jest.runAllTimersAsync();
});

async function startRead() {
  const result = nfc.readTag('Hold the card near the phone');
  await jest.runAllTimersAsync();
  return { result };
}

test('returns the UID of the presented tag', async () => {
  const { result } = await startRead();

  mockCompleteRequest(null);

  expect(await result).toEqual({ status: 'read', uid: '04A22B1A6F5C80' });
});

test('reports a device without NFC', async () => {
  mockAdapter.isSupported = false;

  expect(await nfc.readTag('')).toEqual({ status: 'unsupported' });
});

test('reports NFC that is switched off', async () => {
  mockAdapter.isEnabled = false;

  expect(await nfc.readTag('')).toEqual({ status: 'disabled' });
});

test('reports a read that the user cancels in the system prompt', async () => {
  const { result } = await startRead();

  mockCompleteRequest(CANCEL_ERROR);

  expect(await result).toEqual({ status: 'cancelled' });
});

test('reports a lost connection as a failure', async () => {
  const { result } = await startRead();

  mockCompleteRequest('NFCError:100');

  expect(await result).toEqual({ status: 'failed' });
});

test('cancelRead ends the read and the native session', async () => {
  const { result } = await startRead();

  nfc.cancelRead();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'cancelled' });
  expect(mockAdapter).toMatchObject({ pendingRequest: undefined, isRegistered: false });
});

test('opens no session when the read is cancelled at once', async () => {
  void nfc.readTag('');

  nfc.cancelRead();
  await jest.runAllTimersAsync();

  expect(mockAdapter.pendingRequest).toBeUndefined();
});

test('cancels the read when the app moves to the background', async () => {
  const { result } = await startRead();

  setAppState('background');

  expect(await result).toEqual({ status: 'cancelled' });
});

test('continues the read while the system prompt makes the app inactive', async () => {
  const { result } = await startRead();

  setAppState('inactive');
  mockCompleteRequest(null);

  expect(await result).toMatchObject({ status: 'read' });
});

test('reads a tag when a read starts directly after another', async () => {
  const first = await startRead();
  mockCompleteRequest(null);
  await first.result;

  const second = await startRead();
  mockCompleteRequest(null);

  expect(await second.result).toMatchObject({ status: 'read' });
});
