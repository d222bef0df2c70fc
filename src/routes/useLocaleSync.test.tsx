import { createFakeApi } from '../../dev/fakeApi';
import { findById } from '../../dev/fakeApi/errors';
import { USER_IDS, usersStore } from '../../dev/fakeApi/state/identity';
import { createFakeDevice } from '../../dev/fakeDevice';
import { renderApp } from '../../dev/testing/renderApp';

test("the device's language is saved to the profile without opening Settings", async () => {
  const { api } = await renderApp({ device: createFakeDevice({ languageCodes: ['ro'] }) });

  expect(api.getRequests('patch', '/me')).toMatchObject([{ body: { locale: 'ro' } }]);
});

test('a profile that has the language is not updated', async () => {
  const api = createFakeApi();
  findById(api.read(usersStore), USER_IDS.customer).locale = 'ro';

  await renderApp({ api, language: 'ro' });

  expect(api.getRequests('patch', '/me')).toEqual([]);
});
