import type { Page, Route } from '@playwright/test';

import { getUrl } from '../../dev/runner/stack';
import { stack } from '../support/stack';

export interface DataState {
  name: string;
  beforeLoad?: (page: Page) => Promise<unknown>;
  afterLoad?: (page: Page) => Promise<unknown>;
}

/** Intercepts what a screen loads. The profile passes, because navigation depends on it. */
function interceptData(handler: (route: Route) => unknown) {
  return (page: Page) =>
    page.route((url) => url.origin === getUrl(stack, 'api') && url.pathname !== '/me', handler);
}

async function respondWithEmptyList(route: Route) {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
  const body = await response.json();
  await route.fulfill({
    response,
    json: body.items ? { ...body, items: [], nextCursor: null } : body,
  });
}

function respondWithError(route: Route) {
  const isRomanian = route.request().headers()['accept-language'] === 'ro';
  const message = isRomanian
    ? 'A apărut o problemă la noi. Încearcă din nou.'
    : 'Something went wrong on our side. Try again.';
  return route.fulfill({
    status: 500,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { code: 'internal_error', message },
  });
}

export const CONTENT_STATES: DataState[] = [
  { name: 'content' },
  {
    name: 'large-text',
    beforeLoad: (page) =>
      page.addInitScript(() => localStorage.setItem('halba.dev.fontScale', '2')),
  },
];

export const OTHER_DATA_STATES: DataState[] = [
  { name: 'loading', beforeLoad: interceptData(() => undefined) },
  { name: 'empty', beforeLoad: interceptData(respondWithEmptyList) },
  { name: 'error', beforeLoad: interceptData(respondWithError) },
  { name: 'offline', afterLoad: (page) => page.context().setOffline(true) },
];
