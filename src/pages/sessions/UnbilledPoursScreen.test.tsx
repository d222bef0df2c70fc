import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { CARD_IDS } from '../../../dev/fakeApi/state/cards';
import { sessionsStore } from '../../../dev/fakeApi/state/sessions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const renderUnbilledPours = (api = createFakeApi()) =>
  renderApp({ api, user: 'operator', route: 'UnbilledPours' });

async function pressUnbilledPour() {
  fireEvent.press(screen.getByRole('button', { name: /40 ml/ }));
  await advanceTime(1);
}

test('an unbilled pour leads to its card', async () => {
  const app = await renderUnbilledPours();

  await pressUnbilledPour();

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: { cardId: CARD_IDS.walkIn },
  });
});

test('a pour whose card has changed holder leads to its session instead', async () => {
  const api = createFakeApi();
  for (const pour of api.read(sessionsStore).pours) pour.hasHolderChanged = true;
  const app = await renderUnbilledPours(api);

  await pressUnbilledPour();

  expect(app.getRouteName()).toBe('SessionDetail');
});

test('without unbilled pours the screen says so', async () => {
  const api = createFakeApi();
  api.read(sessionsStore).pours = [];

  await renderUnbilledPours(api);

  expect(screen.getByText('Every pour was billed in full')).toBeOnTheScreen();
});
