import {i18n} from '@field/core/locales/translator';
import {AUTH_PATHS, OAUTH_CLIENT_ID} from '@field/core/protocol/signIn';
import type {SignInPage} from '@field/offline/session/ports';
import {fromByteArray} from 'base64-js';
import {z} from 'zod';
import {randomBytes} from './random';

const PENDING = 'pendingSignIn';
const pendingSchema = z.object({codeVerifier: z.string(), state: z.string()});

const base64url = (bytes: Uint8Array) =>
  fromByteArray(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/[=]/g, '');

const redirectUri = () => `${window.location.origin}/`;

/** Leaves for the page in the same tab. The verifier waits in that tab's sessionStorage. */
export const signInPage: SignInPage = {
  async open(serverUrl) {
    const codeVerifier = base64url(randomBytes(32));
    const state = base64url(randomBytes(16));
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
    sessionStorage.setItem(PENDING, JSON.stringify({codeVerifier, state}));
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: redirectUri(),
      state,
      code_challenge: base64url(new Uint8Array(digest)),
      code_challenge_method: 'S256',
      ui_locales: i18n.language,
    });
    window.location.assign(`${serverUrl}${AUTH_PATHS.page}?${query}`);
    return undefined;
  },

  takeReturned() {
    const query = new URLSearchParams(window.location.search);
    const code = query.get('code');
    if (!code) return undefined;
    window.history.replaceState(null, '', window.location.pathname);
    const pending = pendingSchema.safeParse(
      JSON.parse(sessionStorage.getItem(PENDING) ?? '{}'),
    ).data;
    sessionStorage.removeItem(PENDING);
    return pending?.state === query.get('state')
      ? {code, codeVerifier: pending.codeVerifier, redirectUri: redirectUri()}
      : undefined;
  },
};
