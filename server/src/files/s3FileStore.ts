import {AwsClient} from 'aws4fetch';
import {FILE_KEY, type FileStore} from './fileStore';

export type S3Settings = {
  /** The bucket's own address, with its name in the host or in the path. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region?: string;
};

const TIMEOUT_MS = 60_000;

const textsOf = (xml: string, tag: string) =>
  [...xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g'))].map(([, text = '']) => text);

export function s3FileStore({url, region = 'us-east-1', ...keys}: S3Settings): FileStore {
  const client = new AwsClient({...keys, region, service: 's3', retries: 2});
  const bucket = url.replace(/\/+$/, '');

  /** Gives nothing for a missing file. A missing bucket is a fault, though it is a 404 too. */
  async function send(method: string, path: string, body?: Uint8Array) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const reply = await client.fetch(`${bucket}/${path}`, {method, body, signal});
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const [code = ''] = textsOf(bytes.toString(), 'Code');
    if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw Object.assign(new Error(`The object store answered ${reply.status} ${code}`), {code});
  }

  function checked(key: string) {
    if (!FILE_KEY.test(key)) throw new RangeError('Not a file key.');
    return key;
  }

  return {
    put: async (key, bytes) => void (await send('PUT', checked(key), bytes)),
    get: async key => send('GET', checked(key)),
    remove: async key => void (await send('DELETE', checked(key))),
    async list() {
      const found: string[] = [];
      const query = new URLSearchParams({'list-type': '2'});
      for (;;) {
        const page = String(await send('GET', `?${query}`));
        found.push(...textsOf(page, 'Key').filter(name => FILE_KEY.test(name)));
        const [next] = textsOf(page, 'NextContinuationToken');
        if (!next) return found;
        query.set('continuation-token', next);
      }
    },
  };
}
