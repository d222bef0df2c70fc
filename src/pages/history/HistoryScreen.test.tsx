import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import { USER_IDS, VENUE_IDS, venuesStore } from '../../../dev/fakeApi/state/identity';
import {
  addSession,
  createPour,
  SESSION_IDS,
  sessionsStore,
} from '../../../dev/fakeApi/state/sessions';
import { CARD_IDS, cardsStore } from '../../../dev/fakeApi/state/cards';
import { getTimestampMinutesAgo } from '../../../dev/fakeApi/store';
import { createFakeDevice } from '../../../dev/fakeDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

/** The customer's history is 10,000 pours of 100 ml, ten minutes apart. */
async function renderLongHistory() {
  const api = createFakeApi();
  const records = api.read(sessionsStore);
  const session = findById(records.sessions, SESSION_IDS.open);
  records.pours = Array.from({ length: 10_000 }, (_, index) =>
    createPour(session, { volumeMl: 100, at: getTimestampMinutesAgo(index * 10) }),
  );
  return renderApp({ api, route: 'History' });
}

async function scrollThroughPages(pageCount: number) {
  for (let index = 0; index < pageCount; index += 1) {
    act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());
    await advanceTime(1);
  }
}

async function renderWithOtherVenue() {
  const api = createFakeApi();
  findById(api.read(venuesStore), VENUE_IDS.curtea).currency = 'EUR';
  const session = addSession(api.read, findById(api.read(cardsStore), CARD_IDS.otherVenue));
  api.read(sessionsStore).pours.unshift(createPour(session, { volumeMl: 100 }));
  return renderApp({ api, route: 'History' });
}

async function chooseFilter(chipName: string, optionName: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name: chipName }));
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
  await advanceTime(1000);
}

test('a row shows the product, volume, cost and time', async () => {
  await renderApp({ route: 'History' });

  expect(await screen.findByRole('button', { name: /Someș Pils/ })).toHaveTextContent(
    /330 ml.*12\.54 RON.*21:31/,
  );
});

test('a day has one total per currency', async () => {
  await renderWithOtherVenue();

  expect(await screen.findByText('680 ml · 3.80 EUR · 26.54 RON')).toBeOnTheScreen();
});

test('a voided pour is marked', async () => {
  const api = createFakeApi();
  api.read(sessionsStore).pours[0]!.voidedAt = getTimestampMinutesAgo();

  await renderApp({ api, route: 'History' });

  expect(await screen.findByText('Voided · 21:31')).toBeOnTheScreen();
});

test("days are requested in the phone's time zone", async () => {
  const { api } = await renderApp({
    route: 'History',
    device: createFakeDevice({ timeZone: 'Asia/Tokyo' }),
  });

  expect(api.getRequests('get', '/me/history')[0]?.query).toMatchObject({ timezone: 'Asia/Tokyo' });
});

test('a session opens to its pours', async () => {
  await renderApp({ route: 'History' });

  fireEvent.press(screen.getByRole('tab', { name: 'Sessions' }));
  fireEvent.press(await screen.findByRole('button', { name: /2 pours/ }));

  expect(await screen.findByText('Tap 4 · 330 ml')).toBeOnTheScreen();
});

test("the venue filter leaves only that venue's pours", async () => {
  await renderWithOtherVenue();

  await chooseFilter('All venues', /Curtea Berii/);

  expect(screen.getByText('Curtea Berii · 100 ml')).toBeOnTheScreen();
  expect(screen.queryByText(/^Hala 9 · /)).toBeNull();
});

test('a period without pours names the filter', async () => {
  await renderApp({ route: 'History' });

  await chooseFilter('All time', 'Last month');

  expect(screen.getByText('Nothing matches “Last month”.')).toBeOnTheScreen();
});

test('clearing the filters brings the pours back', async () => {
  await renderApp({ route: 'History' });
  await chooseFilter('All time', 'Last month');

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Someș Pils')).toBeOnTheScreen();
});

test('history survives a restart without a network and shows when it was updated', async () => {
  const app = await renderApp({ route: 'History', language: 'ro' });
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('580 ml · 26,54 RON')).toBeOnTheScreen();
  expect(screen.getByText('Ești offline · Ultima actualizare 21:42')).toBeOnTheScreen();
});

test('the heading Today becomes Yesterday after midnight', async () => {
  await renderApp({ route: 'History' });
  jest.setSystemTime(new Date('2027-01-08T21:59:30Z'));

  await advanceTime(60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

describe('with 10,000 pours', () => {
  test('one page is fetched at a time', async () => {
    const { api } = await renderLongHistory();
    expect(api.getRequests('get', '/me/history')).toHaveLength(1);

    await scrollThroughPages(1);

    expect(api.getRequests('get', '/me/history')).toHaveLength(2);
  });

  test("a day's total includes the pours of pages that are not loaded", async () => {
    await renderLongHistory();

    expect(screen.getByText('13,100 ml · 497.80 RON')).toBeOnTheScreen();
  });

  test('only the rows near the viewport are mounted', async () => {
    await renderLongHistory();

    await scrollThroughPages(6);

    expect(screen.getAllByText('Someș Pils').length).toBeLessThan(30);
  });

  test('a refresh after deep scrolling requests only the newest pages', async () => {
    const app = await renderLongHistory();
    await scrollThroughPages(6);
    await app.setOnline(false);
    const earlierRequestCount = app.api.getRequests('get', '/me/history').length;

    await app.setOnline(true);
    await advanceTime(100);

    expect(app.api.getRequests('get', '/me/history')).toHaveLength(earlierRequestCount + 3);
  });

  test('after a pull to refresh, older pages are requested again', async () => {
    const { api } = await renderLongHistory();
    await scrollThroughPages(6);
    const fourthPageQuery = api.getRequests('get', '/me/history')[3]?.query;

    act(() => screen.UNSAFE_getByType(FlashList).props.refreshControl.props.onRefresh());
    await advanceTime(100);
    await scrollThroughPages(1);

    expect(api.getRequests('get', '/me/history').at(-1)?.query).toEqual(fourthPageQuery);
  });

  test('only the newest pages are persisted after deep scrolling', async () => {
    await renderLongHistory();

    await scrollThroughPages(6);
    await advanceTime(2000);

    const storedCache = await AsyncStorage.getItem(`halba.queries.${USER_IDS.customer}`);
    expect(storedCache?.match(/"tapNumber"/g)).toHaveLength(90);
  });
});
