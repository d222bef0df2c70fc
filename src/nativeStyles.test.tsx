/** Renders with NativeWind's native runtime, which the browser and the other tests do not use. */

import { act, fireEvent, screen } from '@testing-library/react-native';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

import { advanceTime, renderApp } from '../dev/testing/renderApp';
import tailwindConfig from '../tailwind.config';
import { appearanceSelected } from './redux/preferencesSlice';
import { store } from './redux/store';
import { palettes } from './theme/colors';

let css;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = Platform.OS;
  const processor = postcss([tailwind(tailwindConfig)]);
  ({ css } = await processor.process('@tailwind base; @tailwind utilities;', { from: undefined }));
  setupAllComponents();
});

beforeEach(() => {
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  // NativeWind logs a class change that remounts a component.
  jest.spyOn(console, 'log').mockClear();
});

test.each([
  [null, 'SignIn'],
  ['customer', 'Home'],
  ['customer', 'VirtualCard'],
  ['customer', 'History'],
  ['customer', 'Discover'],
  ['customer', 'Settings'],
  ['manager', 'Dashboard'],
  ['manager', 'Scan'],
  ['manager', 'Cards'],
  ['manager', 'Manage'],
  ['manager', 'Kegs'],
  ['manager', 'ProductForm'],
  ['manager', 'Reports'],
])('as %s, %s renders with only classes that a phone supports', async (user, route) => {
  const app = await renderApp({ user, route });
  await advanceTime(500);

  expect(app.getRouteName()).toBe(route);
  expect([...getWarnings()]).toEqual([]);
  expect(console.log).not.toHaveBeenCalled();
});

test('a button combines its classes with its inline style', async () => {
  await renderApp({ user: null });

  expect(screen.getByRole('button', { name: 'Send me a code' })).toHaveStyle({
    minHeight: 56,
    borderRadius: 16,
    backgroundColor: palettes.light.primary,
  });
});

test('colour classes inside an open sheet follow a change of appearance', async () => {
  await renderApp({ route: 'History', appearance: 'light' });
  fireEvent.press(await screen.findByRole('button', { name: 'All time' }));
  await screen.findByRole('radio', { name: 'Today' });

  act(() => void store.dispatch(appearanceSelected('dark')));

  expect(screen.getByRole('radio', { name: 'Today' })).toHaveStyle({
    backgroundColor: palettes.dark.field,
  });
});
