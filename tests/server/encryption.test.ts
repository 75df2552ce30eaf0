import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import type {IncomingMessage} from 'node:http';
import {get} from 'node:https';
import {join} from 'node:path';
import {AUTH_PATHS} from '@field/core/protocol/signIn';
import {signInForm} from '@field/server/testing/signInForm';
import {startTestServer, TEST_PASSWORD} from '@field/server/testing/testServer';
import {newDeployment, scratchFolder} from './support/deployment';

function issueCertificate(cwd: string) {
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', request.split(' '), {cwd, stdio: 'ignore'});
  return readFileSync(join(cwd, 'cert.pem'));
}

async function getTrusting(ca: Buffer, url: string): Promise<IncomingMessage> {
  const [reply] = await once(get(url, {ca, agent: false}), 'response');
  return reply.resume();
}

test('with a certificate it speaks only TLS, and takes a renewed one on SIGHUP', async () => {
  const folder = scratchFolder();
  const first = issueCertificate(folder);
  const {start} = await newDeployment();
  const tls = `--tls-cert ${join(folder, 'cert.pem')} --tls-key ${join(folder, 'key.pem')}`;
  const {url, child, output} = await start(`serve --host 127.0.0.1 ${tls}`);
  const {headers} = await getTrusting(first, url + AUTH_PATHS.page);
  expect(headers['strict-transport-security']).toBe('max-age=31536000');
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();

  const renewed = issueCertificate(folder);
  child.kill('SIGHUP');
  while (!output.err.includes('read again')) await once(child.stderr!, 'data');
  expect((await getTrusting(renewed, `${url}/health`)).statusCode).toBe(204);
});

test("without one it is on loopback with no HSTS, and pages may reach Sentry's origin", async () => {
  const {start} = await newDeployment();
  const {url} = await start('serve', {env: {FIELD_SENTRY_DSN: 'https://key@sentry.example/7'}});
  expect(new URL(url).hostname).toBe('127.0.0.1');
  const {headers} = await fetch(url + AUTH_PATHS.page, {headers: {'x-forwarded-proto': 'https'}});
  expect(headers.has('strict-transport-security')).toBe(false);
  expect(headers.get('content-security-policy')).toContain(' https://sentry.example;');
});

test('behind a proxy it answers only what the proxy received over TLS', async () => {
  const {start} = await newDeployment();
  const {url} = await start('serve --behind-proxy');
  const statusOf = async (path: string, headers = {}) =>
    (await fetch(url + path, {headers})).status;
  expect(await statusOf('/health')).toBe(204);
  expect(await statusOf('/openapi.json')).toBe(503);
  expect(await statusOf('/openapi.json', {'x-forwarded-proto': 'https'})).toBe(200);
});

test("a browser signs in through the proxy's address, and nobody else can pose as it", async () => {
  const server = await startTestServer({proxies: 'loopback'});
  const headers = {'x-forwarded-proto': 'https', host: 'field.example'};
  const redirectUri = 'https://field.example/';
  const {link, codeVerifier} = signInForm(server.url, redirectUri);
  const post = (url: string, body: object, remoteAddress?: string) =>
    server.app.inject({method: 'POST', url, headers, body, remoteAddress});

  const form = {...link, username: 'ravi', password: TEST_PASSWORD};
  const direct = await post(AUTH_PATHS.page, form, '203.0.113.9');
  const page = await post(AUTH_PATHS.page, form);
  const code = new URL(page.headers.location as string).searchParams.get('code');
  const grant = await post(AUTH_PATHS.token, {code, codeVerifier, redirectUri});
  await server.close();
  expect(direct.json().code).toBe('notEncrypted');
  expect(page.headers['strict-transport-security']).toBeDefined();
  expect(grant.cookies).toMatchObject([{secure: true, httpOnly: true, sameSite: 'Strict'}]);
});
