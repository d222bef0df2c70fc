import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { auditEntriesStore, createAuditEntry } from '../../../dev/fakeApi/state/venueSettings';
import { renderApp } from '../../../dev/testing/renderApp';
import type { AuditChange, AuditEntry } from '../../services/audit';

function renderEntries(entries: Partial<AuditEntry>[]) {
  const api = createFakeApi();
  api.read(auditEntriesStore).splice(0, Infinity, ...entries.map(createAuditEntry));
  return renderApp({ api, user: 'manager', route: 'AuditLog' });
}

test.each([
  ['en', 'Ioana Marin changed the product Someș Pils', 'Price per 100 ml: 3.50 RON → 3.80 RON'],
  ['ro', 'Ioana Marin a modificat produsul Someș Pils', 'Preț pe 100 ml: 3,50 RON → 3,80 RON'],
] as const)('a price change reads as a sentence in %s', async (language, sentence, change) => {
  await renderApp({ user: 'manager', route: 'AuditLog', language });

  expect(await screen.findByText(sentence)).toBeOnTheScreen();
  expect(screen.getByText(change)).toBeOnTheScreen();
});

test.each<[string, AuditChange]>([
  ['Level: 21 L → 800 ml', { field: 'remainingMl', oldValue: 21_000, newValue: 800 }],
  ['Keg: Toamna', { field: 'keg', oldValue: 'Toamna', newValue: 'Toamna' }],
  ['Drink limit: none → 4', { field: 'drinkLimit', oldValue: null, newValue: 4 }],
  ['Digital menu: yes → no', { field: 'hasDigitalMenu', oldValue: true, newValue: false }],
  ['Days: Fri → Mon, Sun', { field: 'weekdays', oldValue: [5], newValue: [1, 7] }],
  ['Ends: 19:00 → 01:30', { field: 'endTime', oldValue: '19:00:00', newValue: '01:30:00' }],
  ['Products: all → 2 products', { field: 'productIds', oldValue: null, newValue: ['a', 'b'] }],
  ['Name: gold → {{field}}', { field: 'name', oldValue: 'gold', newValue: '{{field}}' }],
  ['logoUrl: none → x', { field: 'logoUrl', oldValue: null, newValue: 'x' }],
])('a change reads "%s"', async (text, change) => {
  await renderEntries([{ changes: [change] }]);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a created record shows no old value', async () => {
  const changes = [{ field: 'tapCount', oldValue: null, newValue: 12 }];

  await renderEntries([{ action: 'station_created', subjectLabel: 'Terrace', changes }]);

  expect(await screen.findByText('Taps: 12')).toBeOnTheScreen();
});

test('erased accounts are not named', async () => {
  await renderEntries([{ action: 'role_changed', byName: null }]);

  expect(
    await screen.findByText('Someone changed the role of an unnamed person'),
  ).toBeOnTheScreen();
});

test('a category without entries offers to clear the filter', async () => {
  await renderApp({ user: 'manager', route: 'AuditLog' });
  fireEvent.press(screen.getByRole('button', { name: 'All changes' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'People' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText(/changed the product/)).toBeOnTheScreen();
});

test('an empty log says what will appear in it', async () => {
  await renderEntries([]);

  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
