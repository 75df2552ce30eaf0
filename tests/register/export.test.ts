import {readSpreadsheet} from '@field/server/spreadsheet/readSpreadsheet';
import {startTestServer, type TestServer} from '@field/server/testing/testServer';
import {AS_KEPT, branchOf, type TestBranch} from './branch';

const TODAY = '2027-03-10';

let server: TestServer;
let branch: TestBranch;

beforeAll(async () => {
  server = await startTestServer();
  branch = await branchOf(server);
  await branch.import(AS_KEPT, {asOf: '2027-03-09'});
  const book = await branch.book();
  const push = (...changes: object[]) => branch.push(server.admin, ...changes);
  const update = (entity, recordId, baseVersion, payload) =>
    push({op: 'update', entity, recordId, baseVersion, payload});

  const schedule = {meetingWeekday: 4, meetingWeekOfMonth: -1, meetingTime: '08:00'};
  const centerId = await push({
    entity: 'center',
    payload: {name: '1-2', officerId: server.officer.id, ...schedule},
  });
  const clientId = 'client-onboarded';
  const birth = {dateOfBirth: '1951-06-01', birthDateEstimated: true};
  await push(
    {
      entity: 'client',
      recordId: clientId,
      payload: {firstName: '=SUM(A1)', lastName: 'Zoë, "Z"', gender: 'other', centerId, ...birth},
    },
    {
      entity: 'identifier',
      payload: {clientId, type: 'other', label: 'Ration card', value: '00123456789012345678'},
    },
    {entity: 'identifier', payload: {clientId, type: 'nationalId', value: '234123412346'}},
    {
      entity: 'address',
      payload: {clientId, type: 'home', line: '@well', village: 'Silao', district: 'Nalanda'},
    },
  );
  await update('client', clientId, 1, {status: 'active'});
  const loanId = await push({
    entity: 'loanAccount',
    payload: {clientId, productId: branch.productId, principal: 5000, termCount: 13},
  });
  await update('loanAccount', loanId, 1, {status: 'approved'});
  await update('loanAccount', loanId, 2, {status: 'disbursed', disbursedOn: TODAY});

  const [{id}] = book.find('client', 'firstName', 'Phulwa');
  const loan = {loanAccountId: book.find('loanAccount', 'clientId', id)[0].id, loanAmount: 310};
  const savings = {
    savingsAccountId: book.find('savingsAccount', 'clientId', id)[0].id,
    savingsAmount: 20,
  };
  await push({
    entity: 'ledgerLine',
    payload: {
      clientId: id,
      kind: 'payment',
      date: TODAY,
      reason: 'At the branch',
      ...loan,
      ...savings,
    },
  });
});
afterAll(() => server.close());

test('ID numbers are masked unless they are asked for, and a masked register is refused', async () => {
  const masked = await branch.exported('format=csv');
  expect(String(masked)).not.toMatch(/ZZC2200714|234123412346|00123456789/);
  const {problems} = await branch.preview(masked);
  expect(problems[0].error).toMatch('Part of this number is hidden');
});

test("users' text stays text, and IDs keep every digit", async () => {
  const [row] = await branch.exportedRows('wholeIds=true');
  expect(row).toMatchObject({
    'First name': "'=SUM(A1)",
    Address: "'@well",
    Center: "'1-2",
    'National ID': "'234123412346",
  });
  const [{rows}] = await readSpreadsheet(await branch.exported('wholeIds=true'));
  expect(rows[1].cells).toEqual(
    expect.arrayContaining(['=SUM(A1)', '234123412346', 5000, {date: '1951-06-01'}]),
  );
});

test('the ledger of a period has principal, interest, fee and savings apart', async () => {
  const figuresOf = row =>
    ['Kind', 'Principal', 'Interest', 'Fee', 'Savings', 'Money in or out']
      .map(key => row[key])
      .join();
  const today = await branch.exportedRows(`kind=ledger&from=${TODAY}`);
  expect(today.map(figuresOf).sort()).toEqual([
    'Disbursement,-5000,-300,50,0,-4950',
    'Payment,250,60,0,20,330',
  ]);
  const before = await branch.exportedRows('kind=ledger&to=2027-03-09');
  expect(
    before
      .filter(row => row.Name === 'Phulwa Devi')
      .map(figuresOf)
      .sort(),
  ).toEqual(['Opening balance,0,0,0,310,0', 'Opening balance,2250,540,0,0,0']);
});

test('arrears list the late loans', async () => {
  expect(await branch.exportedRows('kind=arrears')).toMatchObject([
    {Name: 'Anjum Ara', Arrears: '1240', 'Days late': '14', 'Principal outstanding': '22500'},
  ]);
});

test('every header of the template is matched', async () => {
  const {columns, problems} = await branch.preview(await branch.exported('kind=template'));
  expect(new Set(columns.map(({column}) => column).filter(Boolean)).size).toBe(37);
  expect(problems).toMatchObject([{error: expect.stringMatching('no members')}]);
});

test.each(['csv', 'xlsx'])(
  'a register exported as %s makes the same branch a year later',
  async format => {
    server.clock.now = Date.UTC(2028, 2, 10);
    const admin = await server.addOtherBranch(`Admin${format}`);
    const other = await branchOf(server, admin);
    const officers = ['ravi', 'meera'].map(name => ({name, id: admin.id}));
    const {problems} = await other.import(await branch.exported(`wholeIds=true&format=${format}`), {
      officers,
    });
    expect(problems).toEqual([]);
    for (const query of ['wholeIds=true', 'kind=arrears']) {
      const rowsOf = async (each: TestBranch) =>
        (await each.exportedRows(query)).map(({Officer, ...row}) => row);
      expect(await rowsOf(other)).toEqual(await rowsOf(branch));
    }
  },
);
