import {AUTH_PATHS, OAUTH_CLIENT_ID, PHONE_REDIRECT} from '@field/core/protocol/signIn';
import type {SignInPage} from '@field/offline/session/ports';
import {authorize} from 'react-native-app-auth';

/** AppAuth has no code for backing out: Android says "cancelled", and iOS gives its error -3. */
const isCancellation = (error: unknown) =>
  error instanceof Error && /cancel|error -3\b/i.test(error.message);

/** Opens the page in the system's browser. AppAuth makes the PKCE pair and checks `state`. */
export const signInPage: SignInPage = {
  async open(serverUrl) {
    try {
      const {authorizationCode, codeVerifier = ''} = await authorize({
        clientId: OAUTH_CLIENT_ID,
        redirectUrl: PHONE_REDIRECT,
        scopes: ['field'],
        serviceConfiguration: {
          authorizationEndpoint: serverUrl + AUTH_PATHS.page,
          tokenEndpoint: serverUrl + AUTH_PATHS.token,
        },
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
    }
  },
  takeReturned: () => undefined,
};
