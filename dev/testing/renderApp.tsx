import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InitialState } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { TOKENS_STORAGE_KEY } from '../../src/api/authSession';
import { createApp } from '../../src/createApp';
import type { Preferences } from '../../src/redux/preferencesSlice';
import { STATE_STORAGE_KEY, type RootState } from '../../src/redux/store';
import { navigationRef } from '../../src/routes/navigationRef';
import type { RootStackParamList, TabParamList } from '../../src/routes/paramLists';
import { TAB_ICONS } from '../../src/routes/tabBar/tabIcons';
import { createFakeApi, type FakeApi } from '../fakeApi';
import { issueTokens, membershipsStore, USER_IDS } from '../fakeApi/state/identity';
import { createFakeDevice, type FakeDevice } from '../fakeDevice';

interface RenderAppOptions extends Partial<Preferences> {
  /** `null` starts signed out. */
  user?: keyof typeof USER_IDS | null;
  /** Defaults to `staff` for a user with a membership. */
  mode?: RootState['workspace']['mode'];
  route?: keyof RootStackParamList | keyof TabParamList;
  params?: object;
  api?: FakeApi;
  device?: FakeDevice;
}

/** Runs due timers and settles promises. `durationMs` advances the fake clock. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createNavigationState({
  user,
  route,
  params,
}: RenderAppOptions): InitialState | undefined {
  if (!route) return undefined;
  const createTabs = (name: string) => ({ name: 'Tabs', state: { routes: [{ name }] } });
  if (route in TAB_ICONS) return { routes: [createTabs(route)] };
  if (route === 'SignIn') return undefined;
  const baseRoute = user === null ? { name: 'SignIn' } : createTabs('Account');
  return { routes: [baseRoute, { name: route, params }] };
}

async function storeSession(options: RenderAppOptions, api: FakeApi, device: FakeDevice) {
  const { user = 'customer', language = 'system', appearance = 'system' } = options;
  const userId = user && USER_IDS[user];
  const venueId = api.read(membershipsStore).find((row) => row.userId === userId)?.venueId ?? null;
  const state: RootState = {
    auth: { isSignedIn: userId !== null, userId },
    workspace: { mode: options.mode ?? (venueId ? 'staff' : 'customer'), venueId },
    preferences: { language, appearance },
  };
  await AsyncStorage.clear();
  await AsyncStorage.setItem(STATE_STORAGE_KEY, JSON.stringify(state));
  if (!userId) return;
  const tokens = issueTokens(api.read, userId);
  await device.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
}

/**
 * Launches the whole app on the fake API and the fake device. A pushed `route` opens above the
 * Account tab, or above SignIn when signed out.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const { api = createFakeApi(), device = createFakeDevice() } = options;

  async function launch() {
    const App = createApp({
      device,
      apiUrl: 'https://api.halba.invalid',
      apiAdapter: api.adapter,
      initialNavigationState: createNavigationState(options),
    });
    render(<App />);
    // The stored state, the profile and the screen's queries load one after another.
    for (let step = 0; step < 3; step += 1) await advanceTime(1);
  }

  await storeSession(options, api, device);
  await launch();

  return {
    api,
    device,
    navigation: navigationRef,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,

    /** Switches airplane mode off or on. */
    async setOnline(isOnline: boolean) {
      api.setReachable(isOnline);
      act(() => device.controls.configure({ isOnline }));
      await advanceTime(1);
    },

    /** Quits and launches again with the stored state, tokens and query cache. */
    async restart() {
      // The persister writes at most once a second.
      await advanceTime(1000);
      screen.unmount();
      await launch();
    },
  };
}
