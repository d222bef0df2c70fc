import type { Page } from '@playwright/test';

import type { Scene, SceneContext } from '../screenshots/scene';
import { createTap, createVenue } from '../support/venue';

type Keg = { id: string; remainingMl: number; tap: { id: string; stationId: string } };

async function listItems({ api, venueId }: SceneContext, path: string) {
  return (await api.get(`/venues/${venueId}/${path}`)).data.items;
}

async function findLowestKeg(context: SceneContext) {
  const kegs: Keg[] = await listItems(context, 'kegs?group=on_tap');
  return kegs
    .filter((keg) => keg.remainingMl > 0)
    .sort((a, b) => a.remainingMl - b.remainingMl)[0]!;
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).click();
  };
}

/** A manager whose venue has 60 taps and 40-character names. */
async function createCrowdedVenue() {
  const venue = await createVenue();
  const name = 'Imperială de Sărbătoare cu Vișine Negre';
  const { product } = await createTap(venue, { name, color: 'red', pricePer100mlMinor: 100_000 });
  const { api } = venue.manager;
  const { data: station } = await api.post(`/venues/${venue.id}/stations`, {
    name: 'Peretele mare de la terasa dinspre parc',
    tapCount: 60,
    firstTapNumber: 97,
  });
  for (const tap of station.taps.slice(0, 5)) {
    await api.post(`/taps/${tap.id}/replace-keg`, {
      currentKegId: null,
      finishCurrentKeg: false,
      newKeg: { productId: product.id, sizeMl: 19_500 },
    });
  }
  return venue.manager;
}

const login = 'manager';
const kegScene = {
  login,
  route: 'KegDetail',
  getParams: async (context: SceneContext) => ({ kegId: (await findLowestKeg(context)).id }),
} as const;
const stationScene = {
  login,
  route: 'StationDetail',
  getParams: async (context: SceneContext) => ({
    stationId: (await findLowestKeg(context)).tap.stationId,
  }),
} as const;
const tapScene = {
  ...stationScene,
  hasDataStates: false,
  async getParams(context: SceneContext) {
    const { tap } = await findLowestKeg(context);
    return { stationId: tap.stationId, tapId: tap.id };
  },
};
const productScene = {
  login,
  route: 'ProductForm',
  getParams: async (context: SceneContext) => ({
    productId: (await listItems(context, 'products'))[0].id,
  }),
} as const;

async function fillStationForm(page: Page) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Terrace');
  await page.getByRole('textbox', { name: 'Number of taps' }).fill('6');
}

export const scenes: Scene[] = [
  { name: 'products-list', login, route: 'Products' },
  { name: 'products-new', login, route: 'ProductForm', hasDataStates: false },
  { name: 'products-edit', ...productScene },

  {
    name: 'products-archived',
    login,
    route: 'Products',
    interact: (page) => page.getByRole('tab', { name: 'Archived' }).click(),
  },
  {
    name: 'products-archive-sheet',
    login: async () => (await createVenue()).manager,
    route: 'ProductForm',
    async getParams({ api, venueId }) {
      const product = {
        name: 'Dovleac',
        style: 'Pumpkin ale',
        abv: 6,
        pricePer100mlMinor: 540,
        alcoholic: true,
      };
      return { productId: (await api.post(`/venues/${venueId}/products`, product)).data.id };
    },
    interact: pressButtons('Archive product'),
  },
  { name: 'kegs-on-tap', login, route: 'Kegs' },
  {
    name: 'kegs-stock',
    login,
    route: 'Kegs',
    interact: (page) => page.getByRole('tab', { name: 'In stock' }).click(),
  },
  {
    name: 'kegs-finished-list',
    login,
    route: 'Kegs',
    interact: (page) => page.getByRole('tab', { name: 'Finished' }).click(),
  },
  { name: 'kegs-new', login, route: 'KegForm' },
  { name: 'kegs-detail', ...kegScene },
  {
    name: 'kegs-finished',
    ...kegScene,
    hasDataStates: false,
    getParams: async (context) => ({
      kegId: (await listItems(context, 'kegs?group=finished'))[0].id,
    }),
  },
  { name: 'kegs-assign-sheet', ...kegScene, interact: pressButtons('Move') },
  { name: 'kegs-unassign-sheet', ...kegScene, interact: pressButtons('Take off') },
  { name: 'kegs-correction-sheet', ...kegScene, interact: pressButtons('Correct level') },
  { name: 'kegs-empty-sheet', ...kegScene, interact: pressButtons('Mark empty') },

  { name: 'stations-list', login, route: 'Stations' },
  { name: 'stations-new', login, route: 'StationForm', interact: fillStationForm },
  {
    name: 'stations-key',
    login: async () => (await createVenue()).manager,
    route: 'StationForm',
    interact: (page) => fillStationForm(page).then(() => pressButtons('Add station')(page)),
  },
  { name: 'stations-detail', ...stationScene },
  { name: 'stations-tap-sheet', ...tapScene },
  { name: 'stations-replace-sheet', ...tapScene, interact: pressButtons('Replace keg') },
  { name: 'stations-menu', ...stationScene, interact: pressButtons('More actions') },
  {
    name: 'stations-rename-sheet',
    ...stationScene,
    interact: pressButtons('More actions', 'Rename'),
  },
  {
    name: 'stations-add-taps-sheet',
    ...stationScene,
    interact: pressButtons('More actions', 'Add taps'),
  },
  {
    name: 'stations-rotate-sheet',
    ...stationScene,
    interact: pressButtons('More actions', 'Replace key'),
  },
  {
    name: 'stations-new-key-sheet',
    login: createCrowdedVenue,
    route: 'Stations',
    interact: pressButtons(/Main wall/, 'More actions', 'Replace key', 'Create a new key'),
  },
  {
    name: 'stations-retire-sheet',
    ...stationScene,
    interact: pressButtons('More actions', 'Retire station'),
  },
  {
    name: 'stations-60-taps-list',
    login: createCrowdedVenue,
    route: 'Stations',
    hasDataStates: false,
  },
  {
    name: 'stations-60-taps',
    login: createCrowdedVenue,
    route: 'Stations',
    interact: pressButtons(/Peretele mare/),
  },

  { name: 'happyHours-list', login, route: 'HappyHours' },
  {
    name: 'happyHours-delete-sheet',
    login,
    route: 'HappyHours',
    interact: pressButtons('Delete After work'),
  },
  {
    name: 'happyHours-edit',
    login,
    route: 'HappyHourForm',
    getParams: async (context) => ({
      happyHourId: (await listItems(context, 'happy-hours'))[0].id,
    }),
  },
  {
    name: 'happyHours-products',
    login,
    route: 'HappyHourForm',
    async interact(page) {
      await page.getByRole('radio', { name: 'Chosen products' }).click();
      await page.getByRole('checkbox', { name: 'Someș Pils' }).click();
    },
  },
];
