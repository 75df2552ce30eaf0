import {i18n} from '@field/core/locales/translator';
import {AUTH_PATHS, OAUTH_CLIENT_ID, PHONE_REDIRECT} from '@field/core/protocol/signIn';
import type {SignInPage} from '@field/offline/session/ports';
import {randomHex} from '@field/offline/vault/sealedFiles';
import {Linking} from 'react-native';
import {authorize} from 'react-native-app-auth';
import {z} from 'zod';
import {randomBytes} from './random';
import {openStorage} from './storage';

const PENDING = 'pendingSignIn';
const pendingSchema = z.object({serverUrl: z.string(), state: z.string()});
const storage = () => openStorage('session');

/** AppAuth has no code for backing out: Android says "cancelled", and iOS gives its error -3. */
const isCancellation = (error: unknown) =>
  error instanceof Error && /cancel|error -3\b/i.test(error.message);

/** Opens the page in the system's browser. AppAuth makes the PKCE pair and checks `state`. */
export const signInPage: SignInPage = {
  async open(serverUrl) {
    const state = randomHex({randomBytes});
    await storage()
      .setItem(PENDING, JSON.stringify({serverUrl, state}))
      .catch(() => {});
    try {
      const {authorizationCode, codeVerifier = ''} = await authorize({
        clientId: OAUTH_CLIENT_ID,
        redirectUrl: PHONE_REDIRECT,
        scopes: ['field'],
        serviceConfiguration: {
          authorizationEndpoint: serverUrl + AUTH_PATHS.page,
          tokenEndpoint: serverUrl + AUTH_PATHS.token,
        },
        additionalParameters: {state, ui_locales: i18n.language},
        skipCodeExchange: true,
        useNonce: false,
        // The page sets no cookie, and this spares the user iOS's question about sharing them.
        iosPrefersEphemeralSession: true,
        dangerouslyAllowInsecureHttpRequests: serverUrl.startsWith('http:'),
      });
      return {code: authorizationCode, codeVerifier, redirectUri: PHONE_REDIRECT};
    } catch (error) {
      if (isCancellation(error)) return undefined;
      throw error;
    } finally {
      await storage()
        .removeItem(PENDING)
        .catch(() => {});
    }
  },

  /** Android may end the app while the page is open. MainActivity then passes the answer on. */
  async takeReturned() {
    const url = await Linking.getInitialURL();
    if (!url?.startsWith(`${PHONE_REDIRECT}?`)) return undefined;
    const query = new URLSearchParams(url.slice(PHONE_REDIRECT.length + 1));
    const [code, codeVerifier] = [query.get('code'), query.get('code_verifier')];
    const pending = pendingSchema.safeParse(
      JSON.parse((await storage().getItem(PENDING)) ?? '{}'),
    ).data;
    if (!code || !codeVerifier || pending?.state !== query.get('state')) return undefined;
    await storage().removeItem(PENDING);
    return {code, codeVerifier, redirectUri: PHONE_REDIRECT, serverUrl: pending.serverUrl};
  },
};
