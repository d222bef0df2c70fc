import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { CARD_IDS, createTransaction, transactionsStore } from '../../../dev/fakeApi/state/cards';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PATH = '/venues/{venue_id}/reports/summary';

function renderReports() {
  const api = createFakeApi();
  const byManager = { cardId: CARD_IDS.walkIn, byUserId: USER_IDS.manager, byUserName: 'Ioana' };
  api.read(transactionsStore).push(
    createTransaction({
      ...byManager,
      type: 'refund',
      amountMinor: -1500,
      paymentMethod: 'cash',
    }),
    createTransaction({ ...byManager, type: 'adjust', amountMinor: 200 }),
  );
  return renderApp({ api, user: 'manager', route: 'Reports' });
}

async function choosePeriod(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Today' }));
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime(500);
}

async function openExportSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
  await screen.findByText('Export transactions');
}

test('the equation is a column of signed amounts', async () => {
  await renderReports();

  for (const label of [
    'Opening balance: 39.54',
    'Loads: +111.40',
    'Pours: −26.54',
    'Refunds: −15.00',
    'Adjustments: +2.00',
    /^Closing balance: 111\.40/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the till shows cash net of refunds', async () => {
  await renderReports();

  expect(screen.getByText('In 111.40 · out 15.00')).toBeOnTheScreen();
  expect(screen.getByText('96.40')).toBeOnTheScreen();
});

test('an operator opens to their own till', async () => {
  await renderReports();

  fireEvent.press(screen.getByRole('button', { name: /Ioana/ }));

  expect(await screen.findByText('In 0.00 · out 15.00')).toBeOnTheScreen();
});

test('after midnight, today is still the business day that began the morning before', async () => {
  jest.setSystemTime(new Date('2027-01-09T01:30:00+02:00'));

  const { api } = await renderReports();

  expect(api.getRequests('get', PATH)[0]?.query).toEqual({ from: '2027-01-08', to: '2027-01-08' });
});

test('the previous-day button shows yesterday', async () => {
  await renderReports();

  fireEvent.press(screen.getByRole('button', { name: 'Previous day' }));

  expect(await screen.findByLabelText('Pours: −15.20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('there is no next day after today', async () => {
  await renderReports();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a range is charted by day in the chosen metric', async () => {
  await renderReports();
  await choosePeriod('Last 7 days');

  fireEvent.press(await screen.findByRole('tab', { name: 'Litres' }));

  const name = /^By day: .*Thu 7 Jan: 400.ml; Fri 8 Jan: 580.ml$/;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('a long range is charted by month', async () => {
  jest.setSystemTime(new Date('2027-03-08T21:42:00+02:00'));
  await renderReports();

  await choosePeriod('This year');

  const name = 'By month: January 2027: 0.00; February 2027: 0.00; March 2027: 41.74';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a period without transactions says so', async () => {
  await renderReports();

  await choosePeriod('Last month');

  expect(await screen.findByText('Nothing was loaded or poured')).toBeOnTheScreen();
});

test('the export shares the period in the chosen format', async () => {
  const { device } = await renderReports();
  await openExportSheet();

  fireEvent.press(screen.getByRole('radio', { name: /Romanian/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Share file' }));

  await waitFor(() => expect(device.controls.sharedFiles).toHaveLength(1));
  expect(device.controls.sharedFiles[0]).toMatchObject({
    fileName: 'halba-2027-01-08-2027-01-08.csv',
    url: expect.stringMatching(/transactions\.csv\?from=2027-01-08&to=2027-01-08&locale=ro$/),
  });
});

test('a failed download is shown in the sheet', async () => {
  const { device } = await renderReports();
  jest.spyOn(device.files, 'shareDownload').mockRejectedValue(new Error('Connection reset'));
  await openExportSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Share file' }));

  expect(await screen.findByText("Couldn't download the file. Try again.")).toBeOnTheScreen();
});

test('the export is disabled offline', async () => {
  const app = await renderReports();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
