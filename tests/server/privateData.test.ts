import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {
  ADD_BRANCH,
  failure,
  newDeployment,
  RELEASED_BACKUP,
  scratchFolder,
} from './support/deployment';

// Made by `age-keygen` for these tests alone.
const KEY = {
  public: 'age1dvre45ehzslwkn6k9nsnlkface43h3lsk9344fhfumav9ax0l3rqdfq7sc',
  secret: 'AGE-SECRET-KEY-1PDLLC28L6PRPL29KU8HKVLJX40325D393LDENS9SGCNZ9EAU5YYQ3YFFWG',
};
const SPARE = {
  public: 'age1ud7wr55mycfr2jau05h8gzk52g0z6m6ml84hwgn7mecctfy54anqxd26ca',
  secret: 'AGE-SECRET-KEY-1WKYFJSHZC8ZPVX0Y5W4YJL32D4UDPA4FCEH7M8Y3D9FWZLJJN3LQHY576F',
};

function fileOf(content: string | Uint8Array) {
  const path = join(scratchFolder(), 'file');
  writeFileSync(path, content);
  return path;
}

const identityOf = (key: typeof KEY) => fileOf(`# public key: ${key.public}\r\n${key.secret}\r\n`);

async function backedUp(options: string) {
  const [live, folder] = [await newDeployment(), scratchFolder()];
  await live.printed(`restore ${RELEASED_BACKUP} --identity ${identityOf(KEY)}`);
  expect(await live.run(`backup ${options} ${folder}`)).toMatchObject({code: 0, err: ''});
  return {live, folder, path: join(folder, readdirSync(folder)[0])};
}

test('an encrypted backup is an age file, and either of its keys restores it', async () => {
  const {live, folder, path} = await backedUp(`--to ${KEY.public} --to ${SPARE.public}`);
  expect(path).toMatch(/\.backup\.age$/);
  expect(readFileSync(path, 'latin1')).toMatch(/^age-encryption.org\/v1\n-> X25519 /);
  for (const key of [KEY, SPARE]) {
    const copy = await newDeployment();
    expect(await copy.printed(`restore ${folder} --identity ${identityOf(key)}`)).toMatch(
      /1 files/,
    );
    expect(await copy.rows('identifier')).toEqual(await live.rows('identifier'));
  }
});

test('a wrong or missing key, and a damaged file, are each named and leave nothing', async () => {
  const {live, folder, path} = await backedUp(`--to ${KEY.public}`);
  for (const key of [KEY.secret, KEY.public.slice(0, -1), '']) {
    const outcome = await live.run(`backup --to=${key} ${folder}`);
    expect(outcome).toEqual(failure(/age public key/));
    expect(outcome.err).not.toContain(KEY.secret);
  }
  expect(readdirSync(folder)).toHaveLength(1);

  const [sound, empty] = [readFileSync(path), await newDeployment()];
  const withKey = `--identity ${identityOf(KEY)}`;
  for (const [args, cause] of [
    [path, /is encrypted.*--identity/],
    [`${path} --identity ${identityOf(SPARE)}`, /another key/],
    [`${path} --identity ${fileOf(KEY.public)}`, /not an age identity/],
    [`${fileOf(sound.subarray(0, -1))} ${withKey}`, /damaged/],
    [`${fileOf(sound.subarray(0, 60))} ${withKey}`, /damaged/],
  ] as const) {
    expect(await empty.run(`restore ${args}`)).toEqual(failure(cause));
  }
  expect(existsSync(empty.data)).toBe(false);
});

test('only its owner can read the data, also in a folder made by hand or by 0.1.0', async () => {
  const {data, printed, start} = await newDeployment({embedded: true});
  const modes = () =>
    readdirSync(data).map(name => statSync(join(data, name)).mode.toString(8).slice(-3));
  mkdirSync(data, {mode: 0o755});
  await printed(ADD_BRANCH);
  expect(modes()).toEqual(['600']);

  chmodSync(join(data, 'field.sqlite'), 0o644);
  await start();
  expect(modes()).toEqual(['600', '600', '600']);
});
