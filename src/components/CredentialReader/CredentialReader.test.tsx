import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { createFakeDevice } from '../../../dev/fakeDevice';
import { DeviceProvider } from '../../device/DeviceContext';
import { mockAppState } from '../../device/testing/appState';
import '../../i18n/i18n';
import { SheetQueueProvider } from '../sheets/SheetQueueProvider';
import { CredentialReader } from '.';

let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockIsFocused,
}));

type ReaderProps = Partial<ComponentProps<typeof CredentialReader>>;

beforeEach(() => {
  mockIsFocused = true;
});

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderReader(options?: Parameters<typeof createFakeDevice>[0], props?: ReaderProps) {
  const setAppState = mockAppState();
  const device = createFakeDevice(options);
  const onCredential = jest.fn();
  render(<CredentialReader onCredential={onCredential} {...props} />, {
    wrapper: ({ children }) => (
      <DeviceProvider device={device}>
        <SheetQueueProvider>{children}</SheetQueueProvider>
      </DeviceProvider>
    ),
  });
  await advanceTime();
  return {
    controls: device.controls,
    scanner: device.scanner,
    onCredential,
    setAppState: (state: Parameters<typeof setAppState>[0]) => act(async () => setAppState(state)),
    async updateProps(nextProps?: ReaderProps) {
      screen.rerender(<CredentialReader onCredential={onCredential} {...nextProps} />);
      await advanceTime();
    },
  };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

async function submitNumber(text: string) {
  await pressButton('Type card number');
  fireEvent.changeText(screen.getByLabelText('Card number'), text);
  await pressButton('Continue');
}

describe('camera', () => {
  test('handles a code that stays in the frame once', async () => {
    const { controls, onCredential } = await renderReader();

    for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
      controls.showCode('token');
      await advanceTime(500);
    }

    expect(onCredential.mock.calls).toEqual([[{ type: 'qr', value: 'token' }]]);
  });

  test('handles a code again after it has left the frame', async () => {
    const { controls, onCredential } = await renderReader();
    controls.showCode('token');

    await advanceTime(2_000);
    controls.showCode('token');

    expect(onCredential).toHaveBeenCalledTimes(2);
  });

  test('handles two alternating codes once each', async () => {
    const { controls, onCredential } = await renderReader();

    ['first', 'second', 'first', 'second'].forEach((value) => controls.showCode(value));

    expect(onCredential).toHaveBeenCalledTimes(2);
  });

  test('defers a new code until the pause ends', async () => {
    const { controls, onCredential, updateProps } = await renderReader({}, { paused: true });
    controls.showCode('token');
    expect(onCredential).not.toHaveBeenCalled();

    await updateProps({ paused: false });
    controls.showCode('token');

    expect(onCredential).toHaveBeenCalledTimes(1);
  });

  test('is off while the screen is not focused', async () => {
    const { updateProps } = await renderReader();

    mockIsFocused = false;
    await updateProps();

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('is off while the app is inactive', async () => {
    const { setAppState } = await renderReader();

    await setAppState('inactive');

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('restarts with the torch off', async () => {
    const { setAppState } = await renderReader();
    await pressButton('Turn the torch on');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Turn the torch on' })).toBeOnTheScreen();
  });

  test('offers a retry when it cannot start', async () => {
    const { scanner } = await renderReader();
    act(() => screen.UNSAFE_getByType(scanner.CameraPreview).props.onError());

    await pressButton('Retry');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  test('is requested when undetermined', async () => {
    await renderReader({ cameraPermission: 'undetermined' });

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('leads to Settings when blocked', async () => {
    const { controls } = await renderReader({ cameraPermission: 'blocked' });

    await pressButton('Open Settings');

    expect(controls.openSettingsCount).toBe(1);
  });

  test('can be requested again after one refusal', async () => {
    const { controls } = await renderReader({ cameraPermission: 'denied' });
    controls.configure({ cameraPermission: 'granted' });

    await pressButton('Allow camera');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('is read again on the return from Settings', async () => {
    const { controls, setAppState } = await renderReader({ cameraPermission: 'blocked' });

    await setAppState('background');
    controls.configure({ cameraPermission: 'granted' });
    await setAppState('active');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('NFC', () => {
  test('says when the device has none', async () => {
    await renderReader({ nfcStatus: 'unsupported' });

    expect(screen.getByText('NFC not available on this device')).toBeOnTheScreen();
  });

  test('leads to Settings when off', async () => {
    const { controls } = await renderReader({ nfcStatus: 'disabled' });

    await pressButton('Turn on NFC in Settings');

    expect(controls.openSettingsCount).toBe(1);
  });

  test('reports the normalized UID', async () => {
    const { controls, onCredential } = await renderReader({ nfcStatus: 'ready' });
    await pressButton('Read with NFC');

    await act(async () => controls.presentTag('04:a2:2b:1a:6f:5c:80'));

    expect(onCredential).toHaveBeenCalledWith({ type: 'nfc', value: '04A22B1A6F5C80' });
  });

  test('says when a read is cancelled', async () => {
    await renderReader({ nfcStatus: 'ready' });
    await pressButton('Read with NFC');

    await pressButton('Cancel');

    expect(screen.getByText('NFC read cancelled')).toBeOnTheScreen();
  });

  test('ignores a tag after the screen has lost focus', async () => {
    const { controls, onCredential, updateProps } = await renderReader({ nfcStatus: 'ready' });
    await pressButton('Read with NFC');

    mockIsFocused = false;
    await updateProps();
    await act(async () => controls.presentTag('04A22B1A6F5C80'));

    expect(onCredential).not.toHaveBeenCalled();
  });
});

describe('typed number', () => {
  test('works without the camera permission', async () => {
    const { onCredential } = await renderReader({ cameraPermission: 'blocked' });

    await submitNumber('4539-1488 0343-6467');

    expect(onCredential).toHaveBeenCalledWith({ type: 'number', value: '4539148803436467' });
  });

  test('is grouped in fours', async () => {
    await renderReader();

    await submitNumber('453914880');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4539 1488 0');
  });

  test('with one wrong digit gets a field error and is not reported', async () => {
    const { onCredential } = await renderReader();

    await submitNumber('4539148803436468');

    expect(screen.getByRole('alert')).toHaveTextContent(/One of the digits is wrong/);
    expect(onCredential).not.toHaveBeenCalled();
  });
});

test('qrOnly hides NFC and typing', async () => {
  await renderReader({ nfcStatus: 'ready' }, { qrOnly: true });

  expect(screen.queryByRole('button', { name: /NFC|Type card number/ })).toBeNull();
});
