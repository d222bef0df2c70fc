import { createFakeApi } from '../fakeApi';
import { findById } from '../fakeApi/errors';
import { cardsStore, type FakeCard } from '../fakeApi/state/cards';
import { renderApp } from './renderApp';

/** Opens a card as an operator. The returned `card` is the fake API's live record. */
export async function renderCardDetail(cardId: string, values: Partial<FakeCard> = {}) {
  const api = createFakeApi();
  const card = Object.assign(findById(api.read(cardsStore), cardId), values);
  const app = await renderApp({ api, user: 'operator', route: 'CardDetail', params: { cardId } });
  return { ...app, card };
}
