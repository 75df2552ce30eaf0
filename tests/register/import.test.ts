import {SETTINGS_ID} from '@field/core/branch/branchSettings';
import {dueToday} from '@field/core/lending/dues';
import {importRegister} from '@field/server/register/importRegister';
import {startTestServer, type TestServer} from '@field/server/testing/testServer';
import {AS_KEPT, branchOf, CLEAN, type TestBranch, TOTALS} from './branch';

const TODAY = '2027-03-10';
const NOTHING = {centers: 0, groups: 0, clients: 0, loans: 0, outstanding: 0, savings: 0};
const [HEADER, PHULWA] = CLEAN.split('\n');

let server: TestServer;
let branch: TestBranch;

beforeEach(async () => {
  server = await startTestServer();
  branch = await branchOf(server);
});
afterEach(() => server.close());

const placesOf = ({problems}) => problems.map(({row, column}) => [row, column]);
const withColumns = (headers: string, cells: string, row = PHULWA) =>
  `${HEADER},${headers}\n${row},${cells}`;

test('a preview writes nothing, and the import gives the next sheet its dues without any cash', async () => {
  const preview = await branch.preview(AS_KEPT);
  expect(preview.totals).toMatchObject({...TOTALS, loansInArrears: 1, arrears: 1240});
  expect(preview.centers).toMatchObject([
    {name: 'Silao Bazar', clients: 3, outstanding: 41_230, savings: 1560},
    {name: 'Giriyak', clients: 1, outstanding: 70_928, savings: 90},
  ]);
  expect(preview.notes).toEqual([
    'Columns left out: Sl.',
    'Left out as a title or remark: row 1.',
    'Left out as a total: rows 7, 12.',
    'Left out as a repeated header: row 9.',
    "A one-word name takes the husband's or father's as its last name: row 6.",
  ]);
  expect((await branch.book()).all('center')).toEqual([]);

  expect(await branch.import(AS_KEPT)).toMatchObject({isWritten: true, totals: preview.totals});
  const book = await branch.book();
  expect(book.find('client', 'status', 'active')).toHaveLength(4);
  const [center] = book.find('center', 'name', 'Silao Bazar');
  expect(dueToday(book, center.id, TODAY)).toBe(310 + 3 * 620);
  const collected = await server.call(
    server.admin,
    'GET',
    `/reports/collections?from=${TODAY}&to=${TODAY}`,
  );
  expect(collected.body.totals).toEqual([]);
  const {body} = await server.call(server.officer, 'GET', '/sync/pull');
  expect(body.records.filter(({entity}) => entity === 'client')).toHaveLength(3);
});

test('the same register adds nothing again, in whatever form, and even at the same moment', async () => {
  const both = await Promise.all([branch.import(AS_KEPT), branch.import(AS_KEPT)]);
  expect(both[0].totals.clients + both[1].totals.clients).toBe(4);
  const withoutNumbers = CLEAN.replace(/^007[124]/gm, '');
  for (const again of [CLEAN, withoutNumbers, CLEAN.replace('13330', '13020')]) {
    expect(await branch.import(again)).toMatchObject({totals: NOTHING, problems: []});
  }
  expect((await branch.book()).all('loanAccount')).toHaveLength(4);
});

test('an import that is stopped half way leaves whole members, and the next adds the rest', async () => {
  const rows = Array.from({length: 250}, (_, index) =>
    PHULWA.replace('0071', `N${index}`).replace('ZZC2200714', ''),
  );
  const file = [HEADER, ...rows].join('\n');
  const request = {
    caller: server.admin,
    bytes: Buffer.from(file),
    choices: {},
    now: server.clock.now,
    isDryRun: false,
  };
  const stopped = importRegister(server.database.db, request, stage => {
    if (stage === 'Importing') throw new Error('Stopped');
  });
  await expect(stopped).rejects.toThrow('Stopped');
  const before = (await branch.book()).all('client').length;
  expect(before).toBeGreaterThan(0);
  expect(before).toBeLessThan(250);

  const rest = 250 - before;
  expect((await branch.import(file)).totals).toMatchObject({
    centers: 0,
    clients: rest,
    loans: rest,
    savings: rest * 310,
  });
  expect((await branch.book()).all('ledgerLine')).toHaveLength(500);
});

test('bad rows stop the import unless they are skipped, and their file can be mended', async () => {
  const faulty = AS_KEPT.replace('27/09/1993', '27/09/2013').replace('"5,200.00"', '#REF!');
  const refused = await branch.import(faulty);
  expect(placesOf(refused)).toEqual([
    [5, 'DOB'],
    [10, null],
    [11, 'Principal O/S'],
  ]);
  expect(refused.problems[0].error).toMatch('This makes the age 13');
  expect((await branch.book()).all('client')).toEqual([]);

  expect((await branch.import(faulty, {skipBadRows: true})).totals).toMatchObject({
    centers: 1,
    clients: 2,
  });
  expect((await branch.book()).all('center')).toHaveLength(1);
  expect((await branch.preview(await branch.problemFile(faulty, 'xlsx'))).badRows).toBe(3);
  const problems = String(await branch.problemFile(faulty, 'csv'));
  expect(problems).toMatch('Row 11, Principal O/S: The cell shows #REF!');
  const mended = problems.replace('2013-09-27', '1993-09-27').replace(',#REF!', ',5200');
  expect(await branch.import(mended)).toMatchObject({totals: {clients: 2, loans: 3}, problems: []});
  expect((await branch.import(CLEAN)).totals).toMatchObject(NOTHING);
});

test('a later file adds the loans of members who are there, and refuses a number that is taken', async () => {
  await branch.import(`${HEADER}\n${PHULWA.replace(/Weekly 52.*/, ',,,,,')}`);
  expect((await branch.import(`${HEADER}\n${PHULWA}`)).totals).toMatchObject({
    clients: 0,
    loans: 1,
    savings: 310,
  });
  const namesake = await branch.import(`${HEADER}\n${PHULWA.replace('1981', '1995')}`);
  expect(namesake.problems).toEqual([
    {row: 2, column: 'Member no.', error: expect.stringMatching('belongs to Phulwa Devi')},
  ]);
  const otherDay = CLEAN.replace(/(0072.*)Wednesday/, '$1Monday');
  expect(placesOf(await branch.preview(otherDay))).toEqual([[3, 'Meeting day']]);
});

test('age is judged on the day of joining, and a loan keeps an installment that fits', async () => {
  const elder = PHULWA.replace('1981', '1949');
  expect(placesOf(await branch.preview(`${HEADER}\n${elder}`))).toEqual([[2, 'Date of birth']]);
  expect(placesOf(await branch.preview(withColumns('Installment', '400')))).toEqual([
    [2, 'Installment'],
  ]);
  expect(placesOf(await branch.preview(withColumns('Status', 'Closed')))).toEqual([[2, 'Status']]);
  await branch.import(
    withColumns('Joined on,Installment,Total interest', '2015-05-01,290,2000', elder),
  );
  expect((await branch.book()).all('loanAccount')).toMatchObject([
    {installment: 290, outstanding: 13_330},
  ]);
});

test('a branch that masks Aadhaar numbers stores no whole one', async () => {
  await branch.push(server.admin, {
    entity: 'branchSettings',
    recordId: SETTINGS_ID,
    payload: {masksAadhaar: true},
  });
  await branch.import(withColumns('Aadhaar', '2341 2341 2346', PHULWA.replace('ZZC2200714', '')));
  expect(
    (await branch.book())
      .all('identifier')
      .map(({value}) => value)
      .sort(),
  ).toEqual(['0071', 'XXXXXXXX2346']);
  const history = await server.database.db.selectFrom('change').selectAll().execute();
  expect(JSON.stringify(history)).not.toMatch('234123412346');
});

test('names that the branch does not know are matched by the administrator', async () => {
  const file = CLEAN.replaceAll('meera', 'M. Singh').replaceAll('Weekly 52', 'IGL');
  const {officers, products, problems} = await branch.preview(file);
  expect([officers, products]).toEqual([
    [{name: 'ravi', id: server.officer.id}, {name: 'M. Singh'}],
    [{name: 'IGL'}],
  ]);
  expect(problems[0].error).toMatch('"IGL" is not');
  const choices = {
    officers: [{name: 'M. Singh', id: server.colleague.id}],
    products: [{name: 'IGL', id: branch.productId}],
  };
  expect((await branch.import(file, choices)).totals).toMatchObject(TOTALS);
});

test('a merged duplicate is neither exported nor imported again', async () => {
  const duplicate = PHULWA.replace('0071', '0099')
    .replace('ZZC2200714', '')
    .replace(/Weekly 52.*/, ',,,,,');
  const file = [HEADER, PHULWA, duplicate].join('\n');
  await branch.import(file);
  const book = await branch.book();
  const [[kept], [merged]] = ['0071', '0099'].map(number =>
    book.find('client', 'memberNumber', number),
  );
  await branch.push(server.admin, {
    op: 'update',
    entity: 'client',
    recordId: merged.id,
    baseVersion: merged.version,
    payload: {mergedIntoId: kept.id},
  });
  expect(await branch.import(file)).toMatchObject({totals: NOTHING, problems: []});
  expect(await branch.exportedRows('kind=register')).toHaveLength(1);
});

test('a report is worded in the language that is asked for', async () => {
  const file = AS_KEPT.replace('1981', '1781');
  const {notes, problems} = await branch.preview(file, {language: 'sw'});
  expect(notes).toContain('Safu zilizoachwa: Sl.');
  expect(problems[0].error).toMatch(/^Mwaka 1781 hauwezi/);
});
