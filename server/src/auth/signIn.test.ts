import {SESSION_MS} from '@field/core/protocol/signIn';
import {signInForm} from '../testing/signInForm';
import {startTestServer, TEST_PASSWORD, type TestServer} from '../testing/testServer';
import {addAccount} from './accounts';
import {NEW_PASSWORD_PATH} from './page';
import {hashPassword} from './passwords';
import {SESSION_TOKEN_MS} from './sessions';
import {ATTEMPT_LIMITS, THROTTLE_MINUTES} from './throttle';

let server: TestServer;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

const submit = (username: string, password = TEST_PASSWORD) =>
  signInForm(server.url).submit({username, password});
const exchange = (body: unknown) => server.call(undefined, 'POST', '/auth/token', body);
const signIn = async (username = 'ravi', password?: string) =>
  exchange((await submit(username, password)).authorization);
const refresh = (refreshToken: string) =>
  server.call(undefined, 'POST', '/auth/refresh', {refreshToken});
const pull = (token: string) => server.call({token}, 'GET', '/sync/pull');
const manage = (action: string, id = server.officer.id, admin = server.admin) =>
  server.call(admin, 'POST', `/officers/${id}/${action}`);

describe('the sign-in page', () => {
  test('takes a username as a phone types it, and the session brings her profile', async () => {
    const {body} = await signIn(' RAVI ');
    expect(body.profile).toEqual({
      id: server.officer.id,
      name: 'Ravi',
      role: 'officer',
      branchId: server.branch.id,
      centerIds: [],
      branch: server.branch,
    });
    expect((await pull(body.sessionToken)).status).toBe(200);
    const {db} = server.database;
    const stored = [
      await db.selectFrom('session').selectAll().execute(),
      await db.selectFrom('sessionToken').selectAll().execute(),
    ];
    expect(JSON.stringify(stored)).not.toMatch(
      new RegExp(`${body.sessionToken}|${body.refreshToken}`),
    );
  });

  test('keeps the username after a wrong password, and treats an unknown one alike', async () => {
    const form = signInForm(server.url);
    const known = await form.submit({username: 'ravi', password: 'wrong'});
    const unknown = await form.submit({username: '"><b>', password: 'wrong'});
    expect(known.html).toMatch(/Wrong username or password.*value="ravi"/s);
    expect(unknown).toEqual({
      ...known,
      html: known.html.replace('"ravi"', '"&quot;&gt;&lt;b&gt;"'),
    });
  });

  test.each([
    [{}, 200],
    [{redirect_uri: 'https://elsewhere.example/'}, 400],
    [{code_challenge_method: 'plain'}, 400],
    [{client_id: 'other'}, 400],
  ])('answers the link %j with %i', async (change, status) => {
    const form = signInForm(server.url);
    const page = await fetch(
      `${server.url}/auth/authorize?${new URLSearchParams({...form.link, ...change})}`,
    );
    expect(page.status).toBe(status);
    expect(page.headers.get('content-security-policy')).toContain(
      "form-action 'self' org.loanofficerfield.app:",
    );
    const posted = await form.submit({...change, username: 'ravi', password: TEST_PASSWORD});
    expect(posted.status).toBe(status === 200 ? 303 : 400);
  });

  test.each([
    [{ui_locales: 'hi'}, 'sw', 'hi', 'यूज़रनेम'],
    [{}, 'fr-FR,sw-KE;q=0.8,en;q=0.5', 'sw', 'Jina la mtumiaji'],
    [{ui_locales: '"><b>'}, 'fr', 'en', 'Username'],
  ])('with %j and a browser in %s, is in %s', async (asked, accepted, language, label) => {
    const query = new URLSearchParams({...signInForm(server.url).link, ...asked});
    const headers = {'accept-language': accepted};
    const page = await (await fetch(`${server.url}/auth/authorize?${query}`, {headers})).text();
    expect(page).toContain(`<html lang="${language}">`);
    expect(page).toContain(label);
  });

  test('throttles guesses at one account, parallel ones too, for a while', async () => {
    const guesses = await Promise.all(
      Array.from({length: ATTEMPT_LIMITS.pair + 5}, () => submit('ravi', 'x')),
    );
    expect(guesses.filter(({status}) => status === 400).length).toBeLessThanOrEqual(
      ATTEMPT_LIMITS.pair,
    );
    for (let count = 0; count < ATTEMPT_LIMITS.pair; count++) await submit('ravi', 'x');
    expect((await submit('Ravi')).status).toBe(429);
    expect((await submit('meera')).status).toBe(303);
    server.clock.now += THROTTLE_MINUTES * 60_000;
    expect((await submit('ravi')).status).toBe(303);
  });

  test('has a one-time password changed before it gives a code', async () => {
    const {oneTimePassword} = (
      await server.call(server.admin, 'POST', '/officers', {name: 'Asha', username: 'Asha'})
    ).body;
    const form = signInForm(server.url);
    let page = await form.submit({username: 'asha', password: oneTimePassword});
    const choose = async (newPassword: string, repeatPassword = newPassword) => {
      const ticket = /name="ticket" value="(\w+)"/.exec(page.html)![1]!;
      page = await form.submit({ticket, newPassword, repeatPassword}, NEW_PASSWORD_PATH);
      return /role="alert">(.*?)</.exec(page.html)?.[1];
    };
    expect(await choose('short')).toMatch(/8 to 200/);
    expect(await choose('my own words', 'other words')).toMatch(/differ/);
    expect(await choose(oneTimePassword)).toMatch(/other than/);
    await choose('my own words');
    expect((await exchange(page.authorization)).body.profile.name).toBe('Asha');
    expect((await submit('asha', oneTimePassword)).status).toBe(400);
    expect((await signIn('asha', 'my own words ')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('a code works once, soon, and only with its verifier', async () => {
    const [first, second, third] = await Promise.all(
      [1, 2, 3].map(async () => (await submit('ravi')).authorization),
    );
    expect((await exchange({...first, codeVerifier: second!.codeVerifier})).body.code).toBe(
      'badCode',
    );
    expect([(await exchange(second)).status, (await exchange(second)).status]).toEqual([200, 400]);
    server.clock.now += 11 * 60_000;
    expect((await exchange(third)).status).toBe(400);
  });

  test('an account with no officer profile gets 403', async () => {
    const passwordHash = await hashPassword(TEST_PASSWORD);
    await addAccount(
      server.database.db,
      {id: 'no-profile', branchId: null},
      {username: 'new', passwordHash},
    );
    expect(await signIn('new')).toMatchObject({
      status: 403,
      body: {error: 'Account not enabled, contact your branch'},
    });
  });

  test('a refresh survives a lost reply, and a stale token ends the session', async () => {
    const first = (await signIn()).body;
    server.clock.now += SESSION_TOKEN_MS;
    expect((await pull(first.sessionToken)).status).toBe(401);
    server.switches.repliesToLose = 1;
    await expect(refresh(first.refreshToken)).rejects.toThrow();
    const second = (await refresh(first.refreshToken)).body;
    const third = (await refresh(second.refreshToken)).body;
    expect((await pull(third.sessionToken)).status).toBe(200);
    expect((await refresh(first.refreshToken)).status).toBe(401);
    expect((await pull(third.sessionToken)).status).toBe(401);
  });

  test('a session ends seven days after it was last issued', async () => {
    const {refreshToken} = (await signIn()).body;
    server.clock.now += SESSION_MS;
    const renewed = await refresh(refreshToken);
    server.clock.now += SESSION_MS + 1;
    expect([renewed.status, (await refresh(renewed.body.refreshToken)).status]).toEqual([200, 401]);
  });

  test('a browser gets its refresh token only in a cookie, until it signs out', async () => {
    const {authorization} = await signInForm(server.url, `${server.url}/`).submit({
      username: 'ravi',
      password: TEST_PASSWORD,
    });
    const {body, headers} = await exchange(authorization);
    const cookie = headers.get('set-cookie')!;
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    const post = (url: string) =>
      server.app.inject({method: 'POST', url, body: {}, headers: {cookie: cookie.split(';')[0]}});
    expect(Object.keys({...body, ...(await post('/auth/refresh')).json()}).sort()).toEqual([
      'phoneId',
      'profile',
      'serverTime',
      'sessionToken',
      'sessionTokenExpiresAt',
    ]);
    await post('/auth/sign-out');
    expect([
      (await post('/auth/refresh')).statusCode,
      (await pull(body.sessionToken)).status,
    ]).toEqual([401, 401]);
  });
});

describe('an administrator', () => {
  test('lists her own branch with its last syncs', async () => {
    await server.addOtherBranch();
    await pull(server.officer.token);
    const {officers} = (await server.call(server.admin, 'GET', '/officers')).body;
    expect(officers.map((one: any) => [one.username, one.lastSyncAt])).toEqual([
      ['meera', undefined],
      ['priya', undefined],
      ['ravi', server.clock.now],
    ]);
  });

  test('is told of a taken or malformed username, and no officer is added', async () => {
    const add = async (username: string) =>
      (await server.call(server.admin, 'POST', '/officers', {name: 'Ravi', username})).body.code;
    expect([await add('RAVI'), await add('ravi kumar')]).toEqual(['usernameTaken', 'notAUsername']);
    expect(await server.database.db.selectFrom('officer').select('id').execute()).toHaveLength(3);
  });

  test('deactivates an officer, whose phone may then only refresh and push', async () => {
    const {refreshToken} = (await signIn()).body;
    expect((await manage('deactivate', server.admin.id)).body.code).toBe('ownAccount');
    await manage('deactivate');
    const token = (await refresh(refreshToken)).body.sessionToken;
    expect((await server.call({token}, 'POST', '/sync/push', {changes: []})).status).toBe(200);
    expect(await pull(token)).toMatchObject({status: 403, body: {code: 'deactivated'}});
    expect((await signIn()).status).toBe(403);
    await manage('reactivate');
    expect((await signIn()).status).toBe(200);
  });

  test('signs out a lost phone, which is told so on every call', async () => {
    const {sessionToken: token, refreshToken} = (await signIn()).body;
    await manage('sign-out');
    await manage('reset-password');
    const replies = [
      await pull(token),
      await server.call({token}, 'POST', '/sync/push', {changes: []}),
      await refresh(refreshToken),
    ];
    expect(replies).toMatchObject(Array(3).fill({status: 401, body: {code: 'signedOut'}}));
  });

  test('resets a password, which ends what the old one opened', async () => {
    const {refreshToken} = (await signIn()).body;
    const {oneTimePassword} = (await manage('reset-password')).body;
    expect([(await refresh(refreshToken)).status, (await submit('ravi')).status]).toEqual([
      401, 400,
    ]);
    expect((await submit('ravi', oneTimePassword)).html).toContain('Choose your password');
  });

  test.each(['deactivate', 'reactivate', 'reset-password', 'sign-out'])(
    'alone may %s, in her own branch',
    async action => {
      expect((await manage(action, server.officer.id, server.colleague)).status).toBe(403);
      expect((await manage(action, server.officer.id, await server.addOtherBranch())).status).toBe(
        404,
      );
    },
  );
});
