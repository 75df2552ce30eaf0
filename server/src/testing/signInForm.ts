import {
  AUTH_PATHS,
  type Authorization,
  OAUTH_CLIENT_ID,
  PHONE_REDIRECT,
} from '@field/core/protocol/signIn';
import {newSecret, sha256} from '../auth/secrets';

/** Fills in the sign-in page as a browser would. */
export function signInForm(url: string, redirectUri = PHONE_REDIRECT) {
  const codeVerifier = newSecret() + newSecret();
  const link = {
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: redirectUri,
    state: newSecret(),
    code_challenge: sha256(codeVerifier),
    code_challenge_method: 'S256',
  };
  async function submit(fields: Record<string, string>, path: string = AUTH_PATHS.page) {
    const body = new URLSearchParams({...link, ...fields});
    const reply = await fetch(url + path, {method: 'POST', body, redirect: 'manual'});
    const location = reply.headers.get('location');
    const code = location && new URL(location).searchParams.get('code');
    const authorization: Authorization | undefined = code
      ? {code, codeVerifier, redirectUri}
      : undefined;
    return {status: reply.status, html: await reply.text(), location, authorization};
  }
  return {link, codeVerifier, submit};
}
