import { fireEvent, screen } from '@testing-library/react-native';

import {
  createVerification,
  verificationsStore,
} from '../../../dev/fakeApi/state/ageVerifications';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const renderList = () => renderApp({ user: 'operator', route: 'AgeVerifications' });

test('a new request appears without a refresh', async () => {
  const app = await renderList();
  await screen.findByText('No one is waiting');

  app.api.read(verificationsStore).unshift(createVerification({ userId: USER_IDS.newCustomer }));
  await advanceTime(10_000);

  expect(await screen.findByText('Mihai Dobre')).toBeVisible();
});

test('a row of the history opens its record', async () => {
  await renderList();

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  fireEvent.press(await screen.findByText('Ana Pop'));

  expect(await screen.findByText('Approved by')).toBeVisible();
});

test('a search without a match names its text', async () => {
  await renderList();

  fireEvent.changeText(screen.getByLabelText('Search by name or email'), 'zzz');

  expect(await screen.findByText(/Nothing matches “zzz/)).toBeVisible();
});
