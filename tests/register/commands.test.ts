import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ADD_BRANCH, failure, newDeployment} from '../server/support/deployment';

const REGISTER = `Card,Name,Sex,Age,Village,Center,Time,Staff,Recovery day,Savings
17,Gita Devi,F,30,Silao,Silao,10:00,Didi,Wed,40
18,Sita Devi,F,17,Silao,Silao,10:00,Didi,Wed,50`;

const folder = mkdtempSync(join(tmpdir(), 'register-'));
afterAll(() => rmSync(folder, {recursive: true}));

test('an operator imports a register and exports it', async () => {
  const {run, printed} = await newDeployment({embedded: true});
  await printed(ADD_BRANCH);
  await run('user add --branch gaya --role admin --name Priya priya', {
    input: 'long enough\n',
  });
  const [source, target] = [join(folder, 'in.csv'), join(folder, 'out.csv')];
  writeFileSync(source, REGISTER);
  const line = `import --as priya --map Card=MemberNo --set District=Nalanda --officer Didi=priya --json ${source}`;
  const problems = [{row: 3, column: 'Age', error: expect.stringMatching('must be 18 to 75')}];

  expect(await run(`${line}.old`)).toEqual(failure(/in\.csv\.old does not exist/));
  const refused = await run(line);
  expect([refused.code, JSON.parse(refused.out)]).toEqual([
    1,
    {clients: 0, loans: 0, outstanding: 0, savings: 0, problems},
  ]);
  const taken = await run(`${line} --skip-bad-rows`);
  expect([taken.code, JSON.parse(taken.out)]).toEqual([
    0,
    {clients: 1, loans: 0, outstanding: 0, savings: 40, problems},
  ]);
  expect(taken.err).toMatch('Run "backup" soon');

  expect(await run(`export --as priya register ${target}.pdf`)).toEqual(failure(/\.xlsx or \.csv/));
  await run(`export --as priya register ${target}`);
  expect(readFileSync(target, 'utf8')).toMatch('\r\n17,Gita,Devi,');
});
