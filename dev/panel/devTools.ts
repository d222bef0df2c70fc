import type { TokenPair } from '../../src/api/types';
import type { AvailableCode } from '../fakeDevice/state';

export interface SimulatedTap {
  venueName: string;
  stationId: string;
  tapNumber: number;
  productName: string;
}

/** What the dev panel and the fake scanner need, from the real server's tools or the fake API. */
export interface DevTools {
  logins: { label: string; email: string }[];
  signIn: (email: string) => Promise<TokenPair>;
  listCodes: () => Promise<AvailableCode[]>;
  listTaps: () => Promise<SimulatedTap[]>;
  /** Resolves once the pour is reported, with the message of the refusal if there is one. */
  pour: (tap: SimulatedTap, code: string, volumeMl: number) => Promise<string | undefined>;
}
