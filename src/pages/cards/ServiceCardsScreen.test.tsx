import { fireEvent, screen } from '@testing-library/react-native';

import { cardsStore } from '../../../dev/fakeApi/state/cards';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';

test('a manager issues a cleaning card to a staff member', async () => {
  const { api } = await renderApp({ user: 'manager', route: 'ServiceCards' });
  await pressButtons('Issue a service card', /Staff member/);
  fireEvent.press(await screen.findByRole('radio', { name: /Radu Stan/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Cleaning' }));

  await pressButtons('Issue card');

  await screen.findByText('Your card is ready');
  expect(api.read(cardsStore)[0]).toMatchObject({
    serviceUserId: USER_IDS.operator,
    servicePurpose: 'cleaning',
  });
});

test('a service card needs a staff member', async () => {
  await renderApp({ user: 'manager', route: 'ServiceCards' });

  await pressButtons('Issue a service card', 'Issue card');

  expect(await screen.findByText('Choose an option')).toBeOnTheScreen();
});
