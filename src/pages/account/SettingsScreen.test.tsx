import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import testLogins from '../../../dev/testLogins.json';

async function pressOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(1);
}

test('a language applies at once', async () => {
  await renderApp({ route: 'Settings' });

  await pressOption('Română');

  expect(screen.getByText('Datele tale')).toBeOnTheScreen();
});

test("the device default follows the phone's language", async () => {
  await renderApp({ route: 'Settings', language: 'ro' });

  await pressOption(/Limba telefonului/);

  expect(screen.getByText('Your data')).toBeOnTheScreen();
});

test('a language chosen offline is saved on reconnection', async () => {
  const app = await renderApp({ route: 'Settings' });
  await app.setOnline(false);
  await pressOption('Română');

  await app.setOnline(true);
  await advanceTime(1);

  expect(app.api.getRequests('patch', '/me')).toMatchObject([{ body: { locale: 'ro' } }]);
});

test('the appearance survives a restart', async () => {
  const app = await renderApp({ route: 'Settings' });
  await pressOption('Dark');

  await app.restart();

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the export goes to the share sheet as JSON', async () => {
  const { device } = await renderApp({ route: 'Settings' });

  fireEvent.press(screen.getByText('Export my data'));
  await advanceTime(1);

  const [file] = device.controls.sharedFiles;
  expect(file?.fileName).toBe('halba-2027-01-08.json');
  expect(JSON.parse(file?.content ?? '').profile.email).toBe(testLogins.regular.email);
});

test('a failed export shows the cause', async () => {
  const { api } = await renderApp({ route: 'Settings' });
  api.failNext('get', '/me/export');

  fireEvent.press(screen.getByText('Export my data'));

  expect(await screen.findByText('The service is unavailable')).toBeOnTheScreen();
});

test('signing out works offline and removes the tokens', async () => {
  const app = await renderApp({ route: 'Settings' });
  await app.setOnline(false);
  fireEvent.press(screen.getByRole('button', { name: /^Sign out/ }));
  await screen.findByText('Sign out?');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(app.device.controls.secureValues.size).toBe(0);
});
