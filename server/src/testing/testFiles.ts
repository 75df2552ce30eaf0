import {AwsClient} from 'aws4fetch';
import {newSecret} from '../auth/secrets';
import type {FileStore} from '../files/fileStore';
import {s3FileStore, type S3Settings} from '../files/s3FileStore';

/** Creates an empty bucket at `TEST_S3_URL`, if that is set. Its user and password are the keys. */
export async function createTestBucket(): Promise<S3Settings | undefined> {
  if (!process.env.TEST_S3_URL) return undefined;
  const {origin, username, password} = new URL(process.env.TEST_S3_URL);
  const keys = {accessKeyId: username, secretAccessKey: password};
  const url = `${origin}/test-${newSecret()}`;
  const reply = await new AwsClient({...keys, service: 's3'}).fetch(url, {method: 'PUT'});
  if (!reply.ok) throw new Error(`No bucket was made: ${await reply.text()}`);
  return {url, ...keys};
}

function memoryFileStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    get: async key => files.get(key),
    remove: async key => void files.delete(key),
    list: async () => [...files.keys()],
  };
}

/** An empty file store: in memory, or in a bucket. */
export async function openTestFiles(): Promise<FileStore> {
  const bucket = await createTestBucket();
  return bucket ? s3FileStore(bucket) : memoryFileStore();
}
