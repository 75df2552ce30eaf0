import {SETTINGS_ID} from '@field/core/branch/branchSettings';
import {clientWork} from '../testing/clientWork';
import {startTestServer, type TestServer} from '../testing/testServer';

let server: TestServer;
let work: ReturnType<typeof clientWork>;
let [mine, theirs] = ['', ''];

beforeEach(async () => {
  server = await startTestServer();
  work = clientWork(server);
  const onboard = async (user, passport: string) =>
    (await work.onboard(user, await work.addCenter(user.name, user), passport)).clientId;
  [mine, theirs] = [
    await onboard(server.officer, 'K1234567'),
    await onboard(server.colleague, 'K7654321'),
  ];
});
afterEach(() => server.close());

test('a member number is unique across centers, and its refusal does not name the holder', async () => {
  expect(await work.change(server.colleague, 'client', theirs, {memberNumber: 'M-12'})).toBe('ok');
  const {outcome, results} = await work.push(
    server.officer,
    work.edit(await work.read('client', mine), {memberNumber: 'm12'}),
  );
  expect(outcome).toBe('memberNumberTaken');
  expect(JSON.stringify(results)).not.toContain(theirs);
});

test('a masking branch keeps a whole number neither in the record nor in its history', async () => {
  await work.add(server.admin, {
    ...work.create('branchSettings', {masksAadhaar: true}),
    recordId: SETTINGS_ID,
  });
  for (const clientId of [mine, theirs]) {
    await work.add(
      server.admin,
      work.create('identifier', {clientId, type: 'nationalId', value: '999941057058'}),
    );
  }
  for (const table of ['identifier', 'change'] as const) {
    const rows = JSON.stringify(await server.database.db.selectFrom(table).selectAll().execute());
    expect(rows).toContain('XXXXXXXX7058');
    expect(rows).not.toContain('99994105');
  }
});
