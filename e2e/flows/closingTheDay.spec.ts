import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createStaff, createTap, createVenue, type TestVenue } from '../support/venue';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Takes 20% off around the clock, and moves the business day's start far from the present. */
async function prepareNight({ id, manager }: TestVenue) {
  await manager.api.patch(`/venues/${id}`, {
    businessDayStartHour: (new Date().getUTCHours() + 12) % 24,
  });
  await manager.api.post(`/venues/${id}/happy-hours`, {
    name: 'All night',
    discountPercent: 20,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '00:00',
    endTime: '00:00',
  });
}

async function loadCard(page: Page, amount: string, paymentMethod: string) {
  await pressButton(page, 'Load');
  await chooseOption(page, amount);
  await chooseOption(page, paymentMethod);
  await pressButton(page, `Load ${amount}.00 RON`);
  await expect(page.getByText(`${paymentMethod} · by Radu Stan`)).toBeVisible();
}

test("a walk-in guest's night matches the report to the minor unit", async ({ openApp }) => {
  test.slow();
  const venue = await createVenue();
  const [tap, operator] = await Promise.all([
    createTap(venue),
    createStaff(venue),
    prepareNight(venue),
  ]);
  const managerPage = await openApp({ user: venue.manager, venueId: venue.id });
  const operatorPage = await openApp({ user: operator, venueId: venue.id });

  await test.step('the manager limits guests to two drinks', async () => {
    await managerPage.getByRole('tab', { name: 'Manage' }).click();
    await pressButton(managerPage, 'Venue settings');
    await managerPage.getByRole('switch', { name: 'Limit drinks' }).click();
    await managerPage.getByLabel('Drinks per guest').fill('2');
    await pressButton(managerPage, 'Save');
    await expect(managerPage.getByText('Settings saved')).toBeVisible();
  });

  const cardNumber = await test.step('the operator issues a card', async () => {
    await pressButton(operatorPage, /Issue your first card/);
    const response = operatorPage.waitForResponse(
      (candidate) => candidate.url().endsWith('/cards') && candidate.request().method() === 'POST',
    );
    await pressButton(operatorPage, /^Issue cards?$/);
    await pressButton(operatorPage, 'Open card');
    const { items }: { items: [{ number: string }] } = await (await response).json();
    return items[0].number;
  });

  await test.step("the operator checks the guest's age and loads the card", async () => {
    await pressButton(operatorPage, /Age check needed/);
    await chooseOption(operatorPage, 'Passport');
    await operatorPage.getByLabel('Year of birth').fill('1994');
    await pressButton(operatorPage, 'Approve');
    await loadCard(operatorPage, '50', 'Bank card');
    await loadCard(operatorPage, '20', 'On the house');
  });

  await test.step('the guest pours at the happy-hour price until the limit', async () => {
    expect(await tap.pour(cardNumber, 333)).toMatchObject({ costMinor: 1012 });
    const authorisation = await tap.authorise(cardNumber);
    expect(authorisation).toMatchObject({ pricePer100mlMinor: 304, maxVolumeMl: 300 });
    expect(await tap.report(authorisation, 300)).toMatchObject({ balanceMinor: 5076 });
    expect(await tap.authorise(cardNumber)).toMatchObject({ code: 'drink_limit_reached' });
  });

  await test.step('the operator takes the card back and pays out in cash', async () => {
    await expect(operatorPage.getByText('Drink limit reached')).toBeVisible({ timeout: 20_000 });
    await pressButton(operatorPage, /^More actions/);
    await pressButton(operatorPage, /^Return card/);
    await chooseOption(operatorPage, 'Cash');
    await pressButton(operatorPage, 'Pay out 50.00 RON and reset');
    await expect(operatorPage.getByText('Card returned. Pay out 50.00 RON')).toBeVisible();
  });

  await test.step('the report adds up', async () => {
    await pressButton(managerPage, 'Reports');
    for (const term of [
      'Opening balance: 0.00',
      'Loads: +70.00',
      'Pours: −19.24',
      'Refunds: −50.00',
      'Adjustments: −0.76',
      'Closing balance: 0.00',
    ]) {
      await expect(managerPage.getByLabel(term)).toBeVisible();
    }
    await expect(
      managerPage.getByRole('button', { name: /Radu Stan.* Cash −50\.00/ }),
    ).toBeVisible();
  });

  await test.step('the export lists every transaction', async () => {
    await pressButton(managerPage, 'Export CSV');
    const download = managerPage.waitForEvent('download');
    await pressButton(managerPage, 'Share file');
    const [, ...rows] = (await readFile(await (await download).path(), 'utf8'))
      .trim()
      .split('\r\n');
    expect(rows.map((row) => row.split(',').slice(2, 4).join(' '))).toEqual([
      'Load 50.00',
      'Load 20.00',
      'Pour -10.12',
      'Pour -9.12',
      'Refund -50.00',
      'Adjustment -0.76',
    ]);
  });
});
