import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import { CARD_IDS, CARD_NUMBERS, cardsStore } from '../../../dev/fakeApi/state/cards';
import { issueCardToken } from '../../../dev/fakeApi/state/cardTokens';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const TAG_UID = '04A22B1A6F5C80';

async function openScanner(api = createFakeApi()) {
  const device = createFakeDevice({ nfcStatus: 'ready' });
  const app = await renderApp({ api, device, user: 'operator', route: 'Scan' });
  return { ...app, showCode: (value: string) => act(() => device.controls.showCode(value)) };
}

async function readUnknownTag() {
  const app = await openScanner();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Read with NFC' })));
  await act(async () => app.device.controls.presentTag(TAG_UID));
  return app;
}

test("a guest's code opens their card", async () => {
  const app = await openScanner();

  app.showCode(issueCardToken(app.api.read, USER_IDS.customer).token);

  expect(await screen.findByText('Virtual card ·· 4821')).toBeOnTheScreen();
});

test('acceptance check 8: a code older than 60 s is reported as expired', async () => {
  const app = await openScanner();
  const { token } = issueCardToken(app.api.read, USER_IDS.customer);
  await advanceTime(61_000);

  app.showCode(token);

  expect(await screen.findByText('Code expired – ask the guest to refresh')).toBeOnTheScreen();
});

test("another venue's card is refused without leaving the scanner", async () => {
  const app = await openScanner();

  app.showCode(CARD_NUMBERS.otherVenue);

  expect(await screen.findByRole('alert')).toHaveTextContent('Card not found');
  expect(app.getRouteName()).toBe('Scan');
});

test('an unknown tag becomes a new card', async () => {
  const app = await readUnknownTag();

  fireEvent.press(await screen.findByRole('button', { name: /Make it a new card/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Issue card' }));

  await screen.findByRole('button', { name: 'Open card' });
  expect(app.api.read(cardsStore)[0]).toMatchObject({ kind: 'physical', tagUid: TAG_UID });
});

test('an unknown tag joins an existing card', async () => {
  const app = await readUnknownTag();

  fireEvent.press(await screen.findByRole('button', { name: /Add it to an existing card/ }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Search' }));
  fireEvent.press(await screen.findByRole('button', { name: /4242/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add tag' }));

  await screen.findByText('Tag added');
  expect(findById(app.api.read(cardsStore), CARD_IDS.walkIn).tagUid).toBe(TAG_UID);
});
