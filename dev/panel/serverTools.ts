import { create } from 'axios';

import { http } from '../../src/api/http';
import TEST_LOGINS from '../testLogins.json';
import type { DevTools } from './devTools';

/** Connects to the tools server of `npm run dev`, and reports to it each card token of this app. */
export function createServerTools(toolsUrl: string): DevTools {
  const tools = create({ baseURL: toolsUrl });

  http.interceptors.response.use((response) => {
    if (response.config.url === '/me/card-token') {
      tools.post('/codes', { token: response.data.token }).catch(console.warn);
    }
    return response;
  });

  return {
    logins: Object.values(TEST_LOGINS),
    signIn: async (email) => (await tools.post('/sign-in', { email })).data,
    listCodes: async () => (await tools.get('/codes')).data,
    listTaps: async () => (await tools.get('/taps')).data,
    async pour({ stationId, tapNumber }, code, volumeMl) {
      const body = { stationId, tapNumber, code, volumeMl };
      return (await tools.post('/pours', body, { validateStatus: null })).data.message;
    },
  };
}
