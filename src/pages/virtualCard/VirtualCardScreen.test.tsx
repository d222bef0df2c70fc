import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createFakeApi, type FakeApi } from '../../../dev/fakeApi';
import { findById } from '../../../dev/fakeApi/errors';
import { CARD_IDS, cardsStore } from '../../../dev/fakeApi/state/cards';
import { cardTokensStore, redeemCardToken, startPour } from '../../../dev/fakeApi/state/cardTokens';
import { VENUE_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { mockAppState } from '../../device/testing/appState';

jest.mock('react-native-qrcode-svg', () => jest.fn(() => null));

const TOKEN_PATH = '/me/card-token';
const STATUS_PATH = '/me/card-token/{token_id}';

const renderVirtualCard = (api = createFakeApi()) => renderApp({ api, route: 'VirtualCard' });
const getShownToken = () => screen.UNSAFE_queryByType(QRCode)?.props.value;
const getIssuedTokens = (api: FakeApi) => api.read(cardTokensStore).map(({ token }) => token);

/** Steps by a second, so that React renders between timers as it does on a device. */
async function advanceSeconds(secondCount: number) {
  for (let step = 0; step < secondCount; step += 1) await advanceTime(1_000);
  await advanceTime(10);
}

let setAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  setAppState = mockAppState();
});

describe('the code', () => {
  test('is on screen after one request, whatever else is pending', async () => {
    const api = createFakeApi();
    api.holdNext('get', '/me/open-sessions');
    api.holdNext('get', STATUS_PATH);

    await renderVirtualCard(api);

    expect(getIssuedTokens(api)).toEqual([getShownToken()]);
  });

  test('is not re-rendered by its countdown', async () => {
    await renderVirtualCard();
    jest.mocked(QRCode).mockClear();

    await advanceSeconds(13);

    expect(screen.getByLabelText('Valid for 47 more seconds')).toBeOnTheScreen();
    expect(QRCode).not.toHaveBeenCalled();
  });

  test('is renewed after 45 seconds and no sooner', async () => {
    const { api } = await renderVirtualCard();

    await advanceSeconds(44);
    expect(getIssuedTokens(api)).toHaveLength(1);
    await advanceSeconds(1);

    expect(getIssuedTokens(api)).toEqual([expect.any(String), getShownToken()]);
  });

  test('is renewed at once after a staff scan', async () => {
    const { api } = await renderVirtualCard();

    redeemCardToken(api.read, getShownToken(), VENUE_IDS.hala);
    await advanceSeconds(2);

    expect(getIssuedTokens(api)).toEqual([expect.any(String), getShownToken()]);
    expect(screen.getByText('Code scanned at Hala 9')).toBeOnTheScreen();
  });

  test('stays through a failed renewal, which is retried', async () => {
    const { api } = await renderVirtualCard();
    const firstToken = getShownToken();
    api.failNext('post', TOKEN_PATH);

    await advanceSeconds(46);
    expect(getShownToken()).toBe(firstToken);
    await advanceSeconds(6);

    expect(getIssuedTokens(api)).toEqual([firstToken, getShownToken()]);
  });

  test('offers a retry when none could be issued', async () => {
    const api = createFakeApi();
    api.failNext('post', TOKEN_PATH);
    await renderVirtualCard(api);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(10);

    expect(getIssuedTokens(api)).toEqual([getShownToken()]);
  });

  test('stays offline, marked as possibly refused', async () => {
    const app = await renderVirtualCard();
    const token = getShownToken();

    await app.setOnline(false);
    await advanceSeconds(70);

    expect(getShownToken()).toBe(token);
    expect(screen.getByText('Offline – may be refused')).toBeOnTheScreen();
  });

  test('is renewed on reconnecting', async () => {
    const app = await renderVirtualCard();
    await app.setOnline(false);
    await advanceSeconds(70);

    await app.setOnline(true);
    await advanceTime(10);

    expect(getIssuedTokens(app.api)).toEqual([expect.any(String), getShownToken()]);
  });

  test('says why a tap refused it', async () => {
    const { api } = await renderVirtualCard();

    for (const { state } of api.read(cardTokensStore)) {
      state.refusal = { code: 'age_verification_required', at: new Date().toISOString() };
    }

    expect(await screen.findByRole('alert')).toHaveTextContent(/Show your ID/);
  });
});

describe('privacy', () => {
  test.each(['inactive', 'background'] as const)('the code is covered when %s', async (state) => {
    await renderVirtualCard();

    act(() => setAppState(state));

    expect(getShownToken()).toBeUndefined();
    expect(screen.getByText('Code hidden')).toBeOnTheScreen();
  });

  test('a code that expired in the background is not shown again', async () => {
    const { api } = await renderVirtualCard();
    act(() => setAppState('background'));
    await advanceSeconds(61);
    api.holdNext('post', TOKEN_PATH);

    act(() => setAppState('active'));
    await advanceTime(10);

    expect(getShownToken()).toBeUndefined();
    expect(api.getRequests('post', TOKEN_PATH)).toHaveLength(2);
  });

  test('screenshots are blocked and brightness is full until the user leaves', async () => {
    const { device } = await renderVirtualCard();
    expect(device.controls).toMatchObject({ isScreenProtected: true, isBrightnessFull: true });

    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await advanceTime(10);

    expect(device.controls).toMatchObject({ isScreenProtected: false, isBrightnessFull: false });
  });

  test('nothing is polled or issued on another tab', async () => {
    const { api } = await renderVirtualCard();
    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await advanceTime(10);
    const pollCount = api.getRequests('get', STATUS_PATH).length;

    await advanceSeconds(50);

    expect(api.getRequests('get', STATUS_PATH)).toHaveLength(pollCount);
    expect(getIssuedTokens(api)).toHaveLength(1);
  });

  test('the token is never stored', async () => {
    await renderVirtualCard();
    await advanceSeconds(2);

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    expect(storedText).toContain('myOpenSessions');
    expect(storedText).not.toContain(getShownToken());
  });
});

describe('a pour', () => {
  async function renderReceipt() {
    const app = await renderVirtualCard();
    startPour(app.api.read, getShownToken())(330);
    await advanceSeconds(2);
    return app;
  }

  test('shows as pouring within 2 seconds', async () => {
    const { api } = await renderVirtualCard();

    startPour(api.read, getShownToken());
    await advanceTime(2_000);

    expect(screen.getByText('Pouring')).toBeOnTheScreen();
    expect(screen.getByText('Hala 9 · Tap 4')).toBeOnTheScreen();
  });

  test('hides the open session until its receipt', async () => {
    const { api } = await renderVirtualCard();
    await screen.findByText('Open session');

    startPour(api.read, getShownToken());
    await advanceSeconds(2);

    expect(screen.queryByText('Open session')).toBeNull();
  });

  test('with the previous code shows too, while that is valid', async () => {
    const { api } = await renderVirtualCard();
    const previousToken = getShownToken();
    await advanceSeconds(50);

    startPour(api.read, previousToken);

    expect(await screen.findByText('Pouring')).toBeOnTheScreen();
  });

  test('gets its receipt even after its code has expired', async () => {
    const { api } = await renderVirtualCard();
    const reportPour = startPour(api.read, getShownToken());
    await advanceSeconds(100);

    reportPour(330);

    expect(await screen.findByLabelText('This pour: 12.54 RON')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance: 48.86 RON')).toBeOnTheScreen();
  });

  test('has its receipt announced', async () => {
    await renderReceipt();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/330\sml of Someș Pils for 12.54\sRON. Your balance is 48.86\sRON/),
    );
  });

  test('is followed by a new code and the updated session', async () => {
    const { api } = await renderReceipt();

    fireEvent.press(screen.getByRole('button', { name: 'Pour another' }));

    expect(await screen.findByText('910 ml since', { exact: false })).toBeOnTheScreen();
    expect(getIssuedTokens(api)).toEqual([expect.any(String), getShownToken()]);
  });

  test('loses its receipt when the user leaves the tab', async () => {
    await renderReceipt();

    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await advanceTime(10);
    fireEvent.press(screen.getByRole('tab', { name: 'Code' }));

    expect(await screen.findByLabelText('Your QR code')).toBeOnTheScreen();
  });

  test('gives way to the code when the phone is locked after its receipt', async () => {
    await renderReceipt();

    act(() => setAppState('background'));
    act(() => setAppState('active'));

    expect(await screen.findByLabelText('Your QR code')).toBeOnTheScreen();
  });

  test('that ends while the phone is locked still gets its receipt', async () => {
    const { api } = await renderVirtualCard();
    const reportPour = startPour(api.read, getShownToken());
    await advanceSeconds(2);
    act(() => setAppState('background'));
    reportPour(330);

    act(() => setAppState('active'));
    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: 'Pour another' })).toBeOnTheScreen();
  });

  test('of 0 ml returns to the code', async () => {
    const { api } = await renderVirtualCard();

    startPour(api.read, getShownToken())(0);

    expect(await screen.findByText('Nothing poured, nothing charged')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Your QR code')).toBeOnTheScreen();
  });
});

test('an open session shows the drinks left', async () => {
  const api = createFakeApi();
  findById(api.read(cardsStore), CARD_IDS.virtual).drinkAllowance = {
    limitDrinkCount: 4,
    extensionDrinkCount: 0,
    usedDrinkCount: 2.1,
    leftDrinkCount: 1.9,
  };

  await renderVirtualCard(api);

  expect(screen.getByText('Drinks left today: 1.9 of 4')).toBeOnTheScreen();
});
