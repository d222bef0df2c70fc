import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderApp } from '../../../dev/testing/renderApp';

async function issueBatch(countText: string, user: 'operator' | 'manager' = 'operator') {
  const app = await renderApp({ user, route: 'IssueCards' });
  fireEvent.changeText(screen.getByLabelText('Number of cards'), countText);
  await pressButtons('Issue cards');
  return app;
}

test('a single card shows its number and opens', async () => {
  const app = await renderApp({ user: 'operator', route: 'IssueCards' });
  await pressButtons('Issue card');
  await screen.findByText(/^7000 0000 0000 \d{4}$/);

  await pressButtons('Open card');

  await screen.findByText('No transactions yet');
  expect(app.getRouteName()).toBe('CardDetail');
});

test('a batch is shared with one label for each card', async () => {
  const { device } = await issueBatch('3');

  await pressButtons('Labels as PDF');

  await waitFor(() => expect(device.controls.sharedFiles).toHaveLength(1));
  expect(device.controls.sharedFiles[0]?.content?.match(/<svg/g)).toHaveLength(3);
});

test('more than 500 cards are refused at the field', async () => {
  await issueBatch('501');

  expect(await screen.findByText('Enter a value between 1 and 500')).toBeOnTheScreen();
});

test('a failed share keeps the batch on the screen', async () => {
  const { device } = await issueBatch('3');
  jest.spyOn(device.files, 'shareText').mockRejectedValue(new Error('The disk is full'));

  await pressButtons('Numbers as CSV');

  expect(await screen.findByText("Couldn't share the file. Try again.")).toBeOnTheScreen();
  expect(screen.getByText('3 cards are ready')).toBeOnTheScreen();
});

test('an operator is not offered earlier batches', async () => {
  await renderApp({ user: 'operator', route: 'IssueCards' });

  expect(screen.queryByText('Print again')).toBeNull();
});

test('a manager exports an earlier batch again', async () => {
  const { device, navigation } = await issueBatch('3', 'manager');
  await screen.findByText('3 cards are ready');
  act(() => navigation.navigate('CardBatches'));

  await pressButtons(/3 cards/, 'Numbers as CSV');

  await waitFor(() => expect(device.controls.sharedFiles).toHaveLength(1));
  expect(device.controls.sharedFiles[0]?.content?.match(/7000-/g)).toHaveLength(3);
});
