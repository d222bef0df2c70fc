import type {
  SocialProviderConfig,
  SocialSignIn,
  SocialSignInResult,
} from '../../src/device/types';
import { type FakeDeviceControls, IS_BROWSER } from './state';

const POPUP_POLL_INTERVAL_MS = 200;

async function createCodeChallenge(codeVerifier: string) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Resolves to the issuer's message for `state`, or to `null` when the popup is closed. */
function waitForResponse(popup: Window, state: string): Promise<{ code?: string } | null> {
  return new Promise((resolve) => {
    const timer = setInterval(() => popup.closed && finishWaiting(null), POPUP_POLL_INTERVAL_MS);
    function handleMessage({ source, data }: MessageEvent) {
      if (source === popup && data?.state === state) finishWaiting(data);
    }
    function finishWaiting(response: { code?: string } | null) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(response);
    }
    window.addEventListener('message', handleMessage);
  });
}

/**
 * Runs the code flow with PKCE in a popup. A browser cannot follow the server's redirect to the
 * app's scheme, so the local issuer answers with `response_mode=web_message`.
 */
async function authorizeInPopup(config: SocialProviderConfig): Promise<SocialSignInResult> {
  const state = crypto.randomUUID();
  const nonce = crypto.randomUUID();
  const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
  const query = new URLSearchParams({
    client_id: config.clientId,
    redirect_uri: config.redirectUri,
    response_type: 'code',
    response_mode: 'web_message',
    scope: 'openid email profile',
    code_challenge: await createCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    state,
    nonce,
  });
  const popup = window.open(`${config.authorizationEndpoint}?${query}`, '_blank', 'popup');
  if (!popup) throw new Error('The browser blocked the authorization popup');
  const code = (await waitForResponse(popup, state))?.code;
  if (!code) return { status: 'cancelled' };
  return {
    status: 'authorized',
    credential: { provider: config.provider, code, codeVerifier, nonce },
  };
}

export function createFakeSocialSignIn(controls: FakeDeviceControls): SocialSignIn {
  return {
    get supportedProviders() {
      return controls.options.socialProviders;
    },
    async authorize(config) {
      const result = controls.options.socialSignInResult;
      if (result instanceof Error) throw result;
      return result ?? (IS_BROWSER ? authorizeInPopup(config) : { status: 'cancelled' });
    },
  };
}
