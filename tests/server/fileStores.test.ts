import {createHash} from 'node:crypto';
import {diskFileStore} from '@field/server/files/diskFileStore';
import {s3FileStore} from '@field/server/files/s3FileStore';
import {createTestBucket, openTestFiles} from '@field/server/testing/testFiles';
import {chunk} from 'es-toolkit/array/chunk';
import {failure, newDeployment, scratchFolder} from './support/deployment';

const keyOf = (number: number) => createHash('sha256').update(String(number)).digest('hex');

test.each([
  ['the disk', async () => diskFileStore(scratchFolder())],
  ['the store under test', openTestFiles],
])('%s keeps, lists and removes files', async (_name, open) => {
  const files = await open();
  const bytes = Buffer.alloc(10 * 1024 * 1024, 'photo');
  expect([await files.get(keyOf(1)), await files.list()]).toEqual([undefined, []]);
  await files.put(keyOf(1), bytes);
  expect(bytes.equals((await files.get(keyOf(1)))!)).toBe(true);
  expect(await files.list()).toEqual([keyOf(1)]);
  await files.remove(keyOf(1));
  await files.remove(keyOf(1));
  expect(await files.get(keyOf(1))).toBeUndefined();
});

(process.env.TEST_S3_URL ? describe : describe.skip)('a bucket', () => {
  test('is listed past its first page', async () => {
    const files = s3FileStore((await createTestBucket())!);
    const keys = Array.from({length: 1020}, (_, number) => keyOf(number));
    for (const some of chunk(keys, 20)) {
      await Promise.all(some.map(key => files.put(key, Buffer.from(key))));
    }
    expect((await files.list()).sort()).toEqual(keys.sort());
  });

  test('with a wrong name or key stops the server from starting', async () => {
    const {run, bucket} = await newDeployment();
    for (const env of [{S3_URL: `${bucket!.url}-typo`}, {S3_SECRET_ACCESS_KEY: 'typo'}]) {
      expect(await run('serve --port 0', {env})).toEqual(failure(/S3_URL cannot be used.* 40/));
    }
  });
});
