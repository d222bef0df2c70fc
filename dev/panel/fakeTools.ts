import type { FakeApi } from '../fakeApi';
import { Refusal, requireFound } from '../fakeApi/errors';
import { cardsStore } from '../fakeApi/state/cards';
import { cardTokensStore, startPour } from '../fakeApi/state/cardTokens';
import { issueTokens, usersStore } from '../fakeApi/state/identity';
import { PILS } from '../fakeApi/state/sessions';
import type { AvailableCode } from '../fakeDevice/state';
import TEST_LOGINS from '../testLogins.json';
import type { DevTools } from './devTools';

const POUR_DURATION_MS = 3000;

/** The dev panel's tools on the in-memory API, whose one tap takes only a phone's code. */
export function createFakeTools({ read }: FakeApi): DevTools {
  const findUser = (email: string) => read(usersStore).find((user) => user.email === email);

  function listPhoneCodes(): AvailableCode[] {
    return read(usersStore).flatMap(({ id, displayName }) =>
      read(cardTokensStore)
        .filter(({ userId, state }) => userId === id && state.status === 'valid')
        .slice(-1)
        .map(({ token }) => ({ label: `${displayName} · phone`, type: 'qr', value: token })),
    );
  }

  function listCardCodes(): AvailableCode[] {
    return read(cardsStore).flatMap(({ number, numberLast4 }) =>
      number ? [{ label: `Card ·· ${numberLast4}`, type: 'qr', value: number }] : [],
    );
  }

  return {
    logins: Object.values(TEST_LOGINS).filter(({ email }) => findUser(email)),
    signIn: async (email) => issueTokens(read, requireFound(findUser(email)).id),
    listCodes: async () => [...listPhoneCodes(), ...listCardCodes()],
    listTaps: async () => [
      { venueName: 'Hala 9', stationId: 'station', tapNumber: 4, productName: PILS.name },
    ],
    async pour(_tap, code, volumeMl) {
      try {
        const reportPour = startPour(read, code);
        await new Promise((resolve) => setTimeout(resolve, POUR_DURATION_MS));
        reportPour(volumeMl);
        return undefined;
      } catch (error) {
        if (error instanceof Refusal) return error.body.message;
        throw error;
      }
    },
  };
}
