import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../dev/fakeDevice';
import { renderApp } from '../dev/testing/renderApp';
import { languageSelected } from './redux/preferencesSlice';
import { store } from './redux/store';
import * as tabBarModule from './routes/tabBar/FloatingTabBar';

afterEach(() => jest.restoreAllMocks());

test("a returning user's tabs render before any response arrives", async () => {
  const app = await renderApp();
  app.api.holdNext('get', '/me');

  await app.restart();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test("the default language is the device's", async () => {
  await renderApp({ device: createFakeDevice({ languageCodes: ['ro', 'en'] }) });

  expect(screen.getByRole('tab', { name: 'Acasă' })).toBeOnTheScreen();
});

test('a selected language survives a restart', async () => {
  const app = await renderApp();
  act(() => void store.dispatch(languageSelected('ro')));

  await app.restart();

  expect(screen.getByRole('tab', { name: 'Acasă' })).toBeOnTheScreen();
});

test('a rendering error shows a screen from which the app recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const tabBar = jest.spyOn(tabBarModule, 'FloatingTabBar').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderApp();
  tabBar.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test("the system's dialogs follow the chosen appearance", async () => {
  const { device } = await renderApp({ appearance: 'dark' });

  expect(device.controls.appearance).toBe('dark');
});
