import {mustUpdate, officersWhoMustUpdate} from '@field/core/protocol/phones';
import {sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {NEW_PASSWORD_PATH} from '@field/server/auth/page';
import {signInForm} from '@field/server/testing/signInForm';
import {TEST_PASSWORD} from '@field/server/testing/testServer';
import {branchForEachTest, saved} from '../lending/branch';
import {signedInPhone} from './support/phone';

const branch = branchForEachTest();

const asAdmin = (path: string, body?: object) =>
  branch.server.call(branch.server.admin, 'POST', path, body);
const manage = (action: string, body?: object) =>
  asAdmin(`/officers/${branch.server.officer.id}${action}`, body);
const phones = async () =>
  (await branch.server.call(branch.server.admin, 'GET', '/phones')).body.phones;
const tryPassword = (password: string, username = 'ravi') =>
  signInForm(branch.server.url).submit({username, password});

async function syncedPhone(username = 'ravi') {
  const {url, clock} = branch.server;
  clock.now += 1000;
  const phone = await signedInPhone(url, username, () => clock.now);
  await phone.syncer.sync();
  return phone;
}

describe("an officer's phones", () => {
  test('each is listed once, with its version, last sync and unsent work', async () => {
    const {store, syncer, session} = await syncedPhone();
    await session.signOut();
    await session.signIn();
    await store.save([sheetDrafts.put(branch.officer.draft())]);
    await syncer.sync();
    expect(await phones()).toMatchObject([
      {
        officerId: branch.server.officer.id,
        appVersion: '0.2.0',
        status: 'signedIn',
        lastSyncAt: branch.server.clock.now,
        unsent: {unsentSheets: 1, unsentCash: 340},
      },
    ]);
  });

  test('one is signed out alone, also after a reset', async () => {
    const [kept, lost] = [await syncedPhone(), await syncedPhone()];
    await manage('/reset-password');
    await manage(`/phones/${(await phones())[0].id}/sign-out`);
    for (const {syncer} of [kept, lost]) await syncer.sync();
    expect([kept, lost].map(({session}) => session.state.status)).toEqual([
      'needsSignIn',
      'revoked',
    ]);
    expect(await phones()).toMatchObject([
      {status: 'lost', lockedAt: branch.server.clock.now},
      {status: 'needsSignIn'},
    ]);
    expect((await manage('/phones/no-such-phone/sign-out')).status).toBe(404);
  });

  test('one on 0.1.0 must update, until it has synced with a later version', async () => {
    const {call, url} = branch.server;
    const {authorization} = await tryPassword(TEST_PASSWORD);
    const {sessionToken: token} = (await call(undefined, 'POST', '/auth/token', authorization))
      .body;
    await call({token}, 'GET', '/sync/pull');
    expect((await phones()).map(mustUpdate)).toEqual([true]);
    const headers = {authorization: `Bearer ${token}`, 'x-app-version': '0.2.0'};
    await (await fetch(`${url}/sync/pull`, {headers})).text();
    expect((await phones()).map(mustUpdate)).toEqual([false]);
  });

  test('an ended session of 0.1.0 stops counting once its officer has signed in again', async () => {
    const {authorization} = await tryPassword(TEST_PASSWORD);
    await branch.server.call(undefined, 'POST', '/auth/token', authorization);
    branch.passDays(8);
    expect([...officersWhoMustUpdate(await phones())]).toEqual([branch.server.officer.id]);
    await syncedPhone();
    expect([...officersWhoMustUpdate(await phones())]).toEqual([]);
  });
});

describe('passwords', () => {
  const change = {currentPassword: TEST_PASSWORD, newPassword: 'one of her own '};

  test('an officer changes her own through a lost reply, and only her other phones must sign in', async () => {
    const [here, other] = [await syncedPhone(), await syncedPhone()];
    branch.server.switches.repliesToLose = 1;
    await expect(here.session.api.post('/account/password', change)).rejects.toThrow();
    await here.session.api.post('/account/password', change);
    for (const {syncer} of [here, other]) await syncer.sync();
    expect([here, other].map(({syncer}) => syncer.status.trouble)).toEqual([undefined, 'signIn']);
    expect((await tryPassword(TEST_PASSWORD)).status).toBe(400);
    expect((await tryPassword('one of her own')).status).toBe(303);
  });

  test('a deactivated officer cannot use a one-time password, even on a page already open', async () => {
    const {oneTimePassword} = (await manage('/reset-password')).body;
    const [, ticket] = /name="ticket" value="(\w+)"/.exec(
      (await tryPassword(oneTimePassword)).html,
    );
    await manage('/deactivate');
    const typed = {ticket, newPassword: 'one of her own', repeatPassword: 'one of her own'};
    const refused = {status: 403, html: expect.stringContaining('Account not enabled')};
    expect(await signInForm(branch.server.url).submit(typed, NEW_PASSWORD_PATH)).toMatchObject(
      refused,
    );
    expect(await tryPassword(oneTimePassword)).toMatchObject(refused);
    await manage('/reactivate');
    expect((await tryPassword(oneTimePassword)).status).toBe(200);
  });

  test('"New officer" repeated after a lost reply gives one account, and a password', async () => {
    const uma = {name: 'Uma', username: 'uma'};
    branch.server.switches.repliesToLose = 1;
    await expect(asAdmin('/officers', uma)).rejects.toThrow();
    const {oneTimePassword} = (await asAdmin('/officers', uma)).body;
    expect((await tryPassword(oneTimePassword, 'uma')).html).toContain('Choose your password');
    await branch.admin.sync();
    expect(branch.admin.store.book.all('officer').filter(({name}) => name === 'Uma')).toHaveLength(
      1,
    );

    const stranger = await branch.server.addOtherBranch();
    expect((await branch.server.call(stranger, 'POST', '/officers', uma)).status).toBe(409);
    expect((await asAdmin('/officers', {...uma, name: 'Uma Rao'})).status).toBe(409);
    branch.passDays(1);
    expect((await asAdmin('/officers', uma)).status).toBe(409);
  });
});

describe('editing an officer', () => {
  const giveRole = ({id}, role: string) => asAdmin(`/officers/${id}`, {role});

  test('a new name reaches her phone at its next sync', async () => {
    const {syncer, session} = await syncedPhone();
    await manage('', {name: ' Ravi  Kumar '});
    await syncer.sync();
    expect(session.state.profile).toMatchObject({name: 'Ravi Kumar', role: 'officer'});
  });

  test('a branch always keeps an active administrator', async () => {
    const {admin, officer} = branch.server;
    await giveRole(officer, 'admin');
    await manage('/deactivate');
    expect((await giveRole(admin, 'officer')).body.code).toBe('lastAdministrator');
    await manage('/reactivate');
    const replies = await Promise.all([
      giveRole(officer, 'officer'),
      branch.server.call(officer, 'POST', `/officers/${admin.id}`, {role: 'officer'}),
    ]);
    expect(replies.map(({status}) => status).sort()).toEqual([200, 403]);
  });

  test('her phone follows her role, and cash that she took as administrator goes to review', async () => {
    const {syncer, session, store} = await syncedPhone('meera');
    const shown = () => [session.state.profile.role, store.confirmedBook.all('client').length];
    await giveRole(branch.server.colleague, 'admin');
    await syncer.sync();
    expect(shown()).toEqual(['admin', 4]);

    await store.save([sheetDrafts.put(branch.admin.draft())]);
    await saved(submitSheet(store, branch.admin.draft()));
    await giveRole(branch.server.colleague, 'officer');
    await syncer.sync();
    expect(shown()).toEqual(['officer', 0]);
    expect(await branch.decide('applied')).toMatchObject({
      kind: 'leftBehind',
      outline: {cash: 340},
    });
  });
});
