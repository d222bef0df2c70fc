import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { USER_IDS } from '../../../dev/fakeApi/state/identity';
import { sessionsStore } from '../../../dev/fakeApi/state/sessions';
import { getTimestampMinutesAgo } from '../../../dev/fakeApi/store';
import { renderApp } from '../../../dev/testing/renderApp';

/** The operator tasted 60 ml today, and the manager 100 ml two days ago. */
function renderServicePours() {
  const api = createFakeApi();
  const { pours } = api.read(sessionsStore);
  const tasting = pours.find(({ servicePurpose }) => servicePurpose)!;
  pours.push({
    ...tasting,
    id: 'pour-manager',
    holderId: USER_IDS.manager,
    holderName: 'Ioana Marin',
    volumeMl: 100,
    at: getTimestampMinutesAgo(48 * 60),
  });
  return renderApp({ api, user: 'manager', route: 'ServicePours' });
}

test('the totals cover everyone in the last 7 days', async () => {
  await renderServicePours();

  expect(screen.getByLabelText('Tasting: 160 ml')).toBeOnTheScreen();
});

test('choosing a person narrows the totals and the pours to theirs', async () => {
  await renderServicePours();

  fireEvent.press(screen.getByRole('button', { name: /Ioana Marin/ }));

  expect(await screen.findByText('Wednesday, 6 January')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tasting: 100 ml')).toBeOnTheScreen();
  expect(screen.queryByText('Radu Stan')).toBeNull();
});

test('choosing today leaves out earlier pours', async () => {
  await renderServicePours();

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(await screen.findByLabelText('Tasting: 60 ml')).toBeOnTheScreen();
});
