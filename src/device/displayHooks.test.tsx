import { act, renderHook } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakeDevice';
import { DeviceProvider } from './DeviceContext';
import { mockAppState } from './testing/appState';
import { useFullBrightness } from './useFullBrightness';
import { useScreenProtection } from './useScreenProtection';

async function renderDisplayHooks() {
  const setAppState = mockAppState();
  const device = createFakeDevice();
  const view = renderHook(
    (isActive: boolean) => {
      useFullBrightness(isActive);
      useScreenProtection(isActive);
    },
    {
      initialProps: true,
      wrapper: ({ children }) => <DeviceProvider device={device}>{children}</DeviceProvider>,
    },
  );
  await act(async () => {});
  return { ...view, setAppState, controls: device.controls };
}

test('turns both overrides on while active', async () => {
  const { controls } = await renderDisplayHooks();

  expect(controls).toMatchObject({ isBrightnessFull: true, isScreenProtected: true });
});

test('releases both overrides when no longer active', async () => {
  const { controls, rerender } = await renderDisplayHooks();

  await act(async () => rerender(false));

  expect(controls).toMatchObject({ isBrightnessFull: false, isScreenProtected: false });
});

test.each(['inactive', 'background'] as const)(
  'restores the brightness and keeps the protection while the app is %s',
  async (state) => {
    const { controls, setAppState } = await renderDisplayHooks();

    await act(async () => setAppState(state));

    expect(controls).toMatchObject({ isBrightnessFull: false, isScreenProtected: true });
  },
);
