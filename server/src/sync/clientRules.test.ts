import {DAY_MS} from '@field/core/values/dates';
import {clientWork} from '../testing/clientWork';
import {startTestServer, type TestServer, type TestUser} from '../testing/testServer';

let server: TestServer;
let work: ReturnType<typeof clientWork>;
let ravi: TestUser;
let centerId: string;
let asha: Awaited<ReturnType<typeof work.onboard>>;

beforeEach(async () => {
  server = await startTestServer();
  work = clientWork(server);
  ravi = server.officer;
  centerId = await work.addCenter('Rampur East', ravi);
  asha = await work.onboard(ravi, centerId, 'K1234567');
});
afterEach(() => server.close());

const changeAsha = (fields: object, user = ravi) =>
  work.change(user, 'client', asha.clientId, {...fields});
const readAsha = () => work.read('client', asha.clientId);

describe('personal data', () => {
  test.each([
    [{dateOfBirth: '2010-01-01'}, 'ageOutOfRange'],
    [{dateOfBirth: '1950-01-01'}, 'ageOutOfRange'],
    [{dateOfBirth: '1990-02-30'}, 'notADate'],
    [{firstName: ' '}, 'required'],
    [{lastName: '123'}, 'needsLetter'],
    [{lastName: 'x'.repeat(101)}, 'tooLong'],
    [{phone: '12'}, 'notAPhone'],
  ])('%j is refused', async (fields, code) => {
    expect(await changeAsha(fields)).toBe(code);
    expect((await readAsha()).version).toBe(1);
  });

  test('a client who has since turned 76 can still be edited', async () => {
    expect(await changeAsha({dateOfBirth: '1951-03-11'})).toBe('ok');
    server.clock.now += 2 * DAY_MS;
    expect(await changeAsha({dateOfBirth: '1951-03-11', phone: '8123456789'})).toBe('ok');
  });

  test('markup and right-to-left text are stored as they are', async () => {
    await changeAsha({firstName: '<b>Asha</b>', lastName: 'فاطمة'});
    expect(await readAsha()).toMatchObject({displayName: '<b>Asha</b> فاطمة'});
  });
});

describe('status', () => {
  const closing = {status: 'closed', closeReason: 'Moved away'};

  test('closing takes a reason, which reopening clears', async () => {
    expect(await changeAsha({status: 'active'})).toBe('ok');
    expect(await changeAsha({status: 'pending'})).toBe('statusOrder');
    expect(await changeAsha({status: 'closed'})).toBe('closeNeedsReason');
    expect(await changeAsha(closing)).toBe('ok');
    expect(await changeAsha({closeReason: null})).toBe('closeNeedsReason');
    expect(await changeAsha({status: 'active'})).toBe('ok');
    expect(await readAsha()).not.toHaveProperty('closeReason');
  });

  test('an open loan, then savings, stand in the way of closing', async () => {
    const {admin} = server;
    const {clientId} = asha;
    await changeAsha({status: 'active'});
    const limits = {minAmount: 100, maxAmount: 5000, minTerm: 1, maxTerm: 12};
    const product = {name: 'Starter', annualRatePct: 24, frequency: 'monthly', ...limits};
    const productId = await work.add(admin, work.create('loanProduct', product));
    const loan = work.create('loanAccount', {clientId, productId, principal: 1200, termCount: 12});
    await work.add(ravi, loan);
    const savingsAccountId = await work.add(ravi, work.create('savingsAccount', {clientId}));
    const line = {
      clientId,
      savingsAccountId,
      savingsAmount: 20,
      date: '2027-03-10',
      reason: 'Cash',
    };
    await work.add(admin, work.create('ledgerLine', {...line, kind: 'payment'}));

    expect(await changeAsha(closing)).toBe('loanOpen');
    await work.change(admin, 'loanAccount', loan.recordId, {status: 'rejected'});
    expect(await changeAsha(closing)).toBe('savingsRemain');
    await work.add(admin, work.create('ledgerLine', {...line, kind: 'withdrawal'}));
    expect(await changeAsha(closing)).toBe('ok');
  });

  test('she cannot be reopened in a center that has closed', async () => {
    await changeAsha(closing);
    await work.change(server.admin, 'center', centerId, {closed: true});
    expect(await changeAsha({status: 'active'})).toBe('centerClosed');
  });
});

describe('moving', () => {
  test('an officer moves between her own centers, an administrator between any', async () => {
    const own = await work.addCenter('Belaganj', ravi);
    const colleagues = await work.addCenter('Tekari', server.colleague);
    expect(await changeAsha({centerId: colleagues})).toBe('notFound');
    expect(await changeAsha({centerId: own})).toBe('ok');
    expect(await changeAsha({centerId: colleagues}, server.colleague)).toBe('notFound');
    expect(await changeAsha({centerId: colleagues}, server.admin)).toBe('ok');
    expect(await readAsha()).toMatchObject({centerId: colleagues});
  });

  test('she leaves her group and its leadership behind', async () => {
    const groupId = await work.add(ravi, work.create('group', {centerId, name: 'Lotus'}));
    await changeAsha({groupId});
    await work.change(ravi, 'group', groupId, {leaderClientId: asha.clientId});
    await changeAsha({centerId: await work.addCenter('Belaganj', ravi)});
    expect(await readAsha()).not.toHaveProperty('groupId');
    expect(await work.read('group', groupId)).not.toHaveProperty('leaderClientId');
    expect(await changeAsha({groupId})).toBe('groupOfOtherCenter');
  });
});

describe('identifiers', () => {
  const card = (clientId: string, value: string, more = {}) =>
    work.create('identifier', {clientId, type: 'passport', value, ...more});

  test('of two phones that race for a number, one wins and learns nothing of the other', async () => {
    const {colleague} = server;
    const gita = await work.onboard(
      colleague,
      await work.addCenter('Tekari', colleague),
      'L7654321',
    );
    const pushes = await Promise.all([
      work.push(ravi, card(asha.clientId, 'M5550123')),
      work.push(colleague, card(gita.clientId, ' m-५५५ 0123')),
    ]);
    expect(pushes.map(push => push.outcome).sort()).toEqual(['duplicateIdentifier', 'ok']);
    const lost = pushes.find(push => push.outcome !== 'ok')!.results[0];
    expect(lost.status).toBe('conflict');
    expect(lost).not.toHaveProperty('record');
    expect(await work.find('identifier', 'value', 'M5550123')).toHaveLength(1);
  });

  test('a number is unique within its type, or its label', async () => {
    const outcomeOf = async (more: object) =>
      (await work.push(ravi, card(asha.clientId, 'K1234567', more))).outcome;
    expect(await outcomeOf({type: 'voterId'})).toBe('ok');
    expect(await outcomeOf({type: 'other'})).toBe('needsLabel');
    expect(await outcomeOf({type: 'other', label: 'Ration card'})).toBe('ok');
    expect(await outcomeOf({type: 'other', label: 'RATION-CARD'})).toBe('duplicateIdentifier');
    expect(await outcomeOf({type: 'other', label: 'Job card'})).toBe('ok');
  });

  test('a deleted or corrected number is free again', async () => {
    const gita = await work.onboard(ravi, centerId, 'L7654321');
    const take = () => work.change(ravi, 'identifier', gita.identifierId, {value: 'K1234567'});
    expect(await take()).toBe('duplicateIdentifier');
    await work.add(ravi, card(asha.clientId, 'M5550123'));
    expect(await work.change(ravi, 'identifier', asha.identifierId)).toBe('ok');
    expect(await take()).toBe('ok');
    expect((await work.push(ravi, card(asha.clientId, 'L7654321'))).outcome).toBe('ok');
  });

  test('two phones that each delete one of two leave her with one', async () => {
    const second = await work.add(ravi, card(asha.clientId, 'M5550123'));
    const outcomes = await Promise.all([
      work.change(ravi, 'identifier', asha.identifierId),
      work.change(server.admin, 'identifier', second),
    ]);
    expect(outcomes.sort()).toEqual(['needsIdentifier', 'ok']);
    expect(await work.find('identifier', 'clientId', asha.clientId)).toHaveLength(1);
  });

  test('a failing national ID is marked unverified, whatever the request says', async () => {
    const failing = card(asha.clientId, '9999 4105 7059', {type: 'nationalId', unverified: false});
    expect(await work.read('identifier', await work.add(ravi, failing))).toMatchObject({
      unverified: true,
    });
  });

  test('it cannot be handed to another client', async () => {
    const {clientId} = await work.onboard(ravi, centerId, 'L7654321');
    expect(await work.change(ravi, 'identifier', asha.identifierId, {clientId})).toBe('forbidden');
  });
});

describe('addresses', () => {
  const place = (village: string, more = {}) =>
    work.create('address', {
      ...{clientId: asha.clientId, type: 'business', village, district: 'Gaya'},
      ...more,
    });
  const primaries = async () =>
    (await work.find('address', 'clientId', asha.clientId))
      .filter((address: any) => address.isPrimary)
      .map((address: any) => address.village);

  test('crossed primaries leave exactly one: the later', async () => {
    const stall = await work.read('address', await work.add(ravi, place('Belaganj')));
    const field = await work.read('address', await work.add(ravi, place('Tekari')));
    expect(await primaries()).toEqual(['Rampur']);
    await work.push(ravi, work.edit(stall, {isPrimary: true}));
    await work.push(server.admin, work.edit(field, {isPrimary: true}));
    expect(await primaries()).toEqual(['Tekari']);
  });

  test('two primaries in one request leave one', async () => {
    await work.add(ravi, place('Belaganj', {isPrimary: true}), place('Tekari', {isPrimary: true}));
    expect(await primaries()).toEqual(['Tekari']);
  });

  test('the primary goes only with a successor, and the last address never', async () => {
    expect(await work.change(ravi, 'address', asha.homeId)).toBe('needsAddress');
    const stall = await work.read('address', await work.add(ravi, place('Belaganj')));
    const unmark = {isPrimary: false};
    expect(await work.change(ravi, 'address', asha.homeId, unmark)).toBe('needsPrimaryAddress');
    expect(await work.change(ravi, 'address', asha.homeId)).toBe('needsPrimaryAddress');
    const home = await work.read('address', asha.homeId);
    const handOver = await work.push(ravi, work.edit(stall, {isPrimary: true}), work.edit(home));
    expect([handOver.outcome, await primaries()]).toEqual(['ok', ['Belaganj']]);
  });

  test('one phone cannot delete the address that another has just made primary', async () => {
    const stall = await work.read('address', await work.add(ravi, place('Belaganj')));
    await work.push(ravi, work.edit(stall, {isPrimary: true}));
    expect((await work.push(server.admin, work.edit(stall))).outcome).toBe('version');
    expect(await primaries()).toEqual(['Belaganj']);
  });

  test.each([
    [{lat: 24.7}, 'halfAPin'],
    [{lat: 91, lng: 85}, 'offTheGlobe'],
    [{village: ''}, 'required'],
  ])('%j is refused', async (fields, code) => {
    expect(await work.change(ravi, 'address', asha.homeId, fields)).toBe(code);
  });
});
