import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import {
  createVerification,
  verificationsStore,
  type FakeVerification,
} from '../../../dev/fakeApi/state/ageVerifications';
import { USER_IDS, VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { renderApp } from '../../../dev/testing/renderApp';

const REJECTED = {
  venueId: VENUE_IDS.curtea,
  status: 'revoked',
  revokedAt: '2027-01-02T18:00:00Z',
  revokedReason: 'Blurry photo',
} as const;

function renderAgeChecks(...verifications: Partial<FakeVerification>[]) {
  const api = createFakeApi();
  const rows = verifications.map((row) =>
    createVerification({ ...row, userId: USER_IDS.customer }),
  );
  api.read(verificationsStore).unshift(...rows);
  return renderApp({ api, route: 'AgeChecks' });
}

test('a verified venue shows its expiry date', async () => {
  await renderAgeChecks();

  expect(await screen.findByText('Valid until 8 Jan 2028')).toBeVisible();
});

test('a venue shows its newest status above its earlier checks', async () => {
  await renderAgeChecks({ venueId: VENUE_IDS.curtea }, REJECTED);

  expect(await screen.findByText('Pending')).toBeVisible();
  expect(screen.getAllByText('Curtea Berii')).toHaveLength(1);
  expect(screen.getByText('Rejected 2 Jan 2027')).toBeVisible();
  expect(screen.getByText('Reason: Blurry photo')).toBeVisible();
});

test('a rejected customer can request a new check', async () => {
  const app = await renderAgeChecks(REJECTED);

  fireEvent.press(await screen.findByRole('button', { name: 'Request a new check, Curtea Berii' }));

  await screen.findByRole('button', { name: 'Send request' });
  expect(app.navigation.getCurrentRoute()?.params).toEqual({ venueId: VENUE_IDS.curtea });
});

test('a new account is pointed to the venues', async () => {
  await renderApp({ user: 'newCustomer', route: 'AgeChecks' });

  expect(await screen.findByRole('button', { name: 'Find a venue' })).toBeVisible();
});

test('the statuses survive a restart without a network', async () => {
  const app = await renderAgeChecks();

  await app.setOnline(false);
  await app.restart();

  expect(await screen.findByText('Valid until 8 Jan 2028')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});
