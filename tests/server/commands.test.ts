import {signInForm} from '@field/server/testing/signInForm';
import {call} from './support/calls';
import {ADD_BRANCH, failure, newDeployment} from './support/deployment';

test('an operator goes from nothing to a serving branch', async () => {
  const {run, printed, start} = await newDeployment({embedded: true});
  const branch = await run(ADD_BRANCH);
  expect(branch.out).toMatch(/^[\w-]+\n$/);
  expect(branch.err).toMatch(/Run "backup" soon/);
  expect(await run(ADD_BRANCH)).toEqual(failure(/already a branch named/));
  expect(await printed('branch list')).toMatch(new RegExp(`^${branch.out.trim()}\t.+$`));
  const addUser = `user add --branch ${branch.out.trim()} --role admin --name Priya Priya`;
  expect(await run(addUser, {input: 'short\n'})).toEqual(failure(/8 to 200/));
  const id = await printed(addUser, {input: 'long enough\n'});

  const {url, stop} = await start();
  const {body} = await call(url, {token: await printed('token PRIYA')}, 'GET', '/officers');
  expect(body).toMatchObject({officers: [{id, role: 'admin'}]});
  const signIn = await signInForm(url).submit({username: 'priya', password: 'long enough'});
  expect(signIn.status).toBe(303);
  expect(await run(addUser, {input: 'long enough\n'})).toEqual(failure(/is taken/));
  const oneTime = await printed('user reset-password priya');
  const password = ` ${oneTime.toUpperCase().replace('-', ' ').replace('-', '')}`;
  const afterReset = await signInForm(url).submit({username: 'priya', password});
  expect(afterReset.html).toContain('Choose your password');
  expect(await run(`serve --port ${new URL(url).port}`)).toEqual(failure(/is in use/));
  expect(await run('demo --port 0')).toEqual(failure(/holds real data/));
  expect((await stop()).code).toBe(0);
});

test('the demo makes its sample once, and serve refuses its folder', async () => {
  const {run, printed, start} = await newDeployment();
  await (await start('demo --clients 5')).stop();
  const token = await printed('token ravi');
  const {url, output, stop} = await start('demo');
  expect((await call(url, {token}, 'GET', '/sync/pull')).status).toBe(200);
  const [, password, username] = /password (\S+) as:\s+(\w+)/.exec(output.out)!;
  expect((await signInForm(url).submit({username, password})).status).toBe(303);
  await stop();
  expect(await run('serve --port 0')).toEqual(failure(/demo's folder/));
});

test.each([
  [`${ADD_BRANCH} --country India`, /two-letter/, {}],
  [`${ADD_BRANCH} --currency RUPEE`, /three-letter/, {}],
  [`${ADD_BRANCH} --time-zone IST`, /IANA/, {}],
  ['token ravi', /holds no data/, {}],
  ['serve --host 0.0.0.0', /needs encryption/, {}],
  ['serve --tls-cert cert.pem', /together/, {}],
  ['serve --tls-cert package.json --tls-key package.json', /cannot be used/, {}],
  ['serve', /needs S3_ACCESS_KEY_ID/, {S3_URL: 'bucket'}],
  ['serve', /FIELD_SENTRY_DSN/, {FIELD_SENTRY_DSN: 'nonsense'}],
])('%s is refused with %s', async (args, cause, env) => {
  const {run} = await newDeployment({embedded: true});
  expect(await run(args, {env})).toEqual(failure(cause));
});
