import {CachesDirectoryPath, DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {memoryVaultPorts} from '@field/offline/testing/memoryVault';
import {Vault} from '@field/offline/vault/vault';
import {existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {AppState, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {cryptoPort} from './crypto';
import {openFileBytes} from './fileBytes';
import {fileName, randomFileName} from './fileNames';
import {openFiles} from './files';
import {STALL_MS, uploadStallMs} from './superviseTransfer';
import {removeTemporaryFiles} from './temporaryFiles';

let mockOnRequest: (request: any) => void;
jest.mock('react-native-blob-util', () => ({
  wrap: (path: string) => `wrapped:${path}`,
  android: {actionViewIntent: jest.fn()},
  config: (config: object) => ({
    fetch(_method: string, _url: string, headers: object, parts: object[]) {
      const request: any = {...config, headers, parts};
      const task = new Promise((resolve, reject) => {
        request.fail = reject;
        request.cancel = jest.fn(() => reject(new Error('canceled')));
        request.answer = (status: number, text = '') =>
          resolve({info: () => ({status}), text: () => text});
      });
      const progress = (listener: unknown) => {
        request.report = listener;
        mockOnRequest(request);
      };
      return Object.assign(task, {progress, uploadProgress: progress, cancel: request.cancel});
    },
  }),
}));

const REQUEST = {url: 'https://branch.test/documents', headers: {Authorization: 'Bearer t'}};
const UPLOAD = {...REQUEST, fields: {id: 'd1'}};
const nextRequest = () => new Promise<any>(resolve => (mockOnRequest = resolve));

let owners = 0;
async function folderWith(content: string | Uint8Array) {
  const ports = {...memoryVaultPorts(), crypto: cryptoPort, files: openFileBytes(`o${++owners}`)};
  const files = openFiles((await Vault.open(ports, {unwrap: jest.fn()})).files);
  const name = randomFileName('image/jpeg');
  await files.write(name, Uint8Array.from(Buffer.from(content)));
  return {files, name};
}

beforeEach(() => jest.useFakeTimers());

test('a kept file is outside the cache, sealed, under a generated name, for one officer', async () => {
  const {files, name} = await folderWith(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
  expect(name).toMatch(/^[0-9a-f]{32}\.jpg$/);
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  expect(await files.list()).toEqual([name]);
  expect(await files.size(name)).toBe(4);
  expect(await files.uriOf(name)).toBe('data:image/jpeg;base64,/9j/4A==');
  const folder = `${DocumentDirectoryPath}/files/o${owners}`;
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/^[0-9a-f]{32}$/)]);
  expect(readFileSync(`${folder}/${readdirSync(folder)[0]}`, 'hex')).not.toContain('ffd8ffe0');
  expect(await openFileBytes('../another').list()).toEqual([]);
});

test('a removed file is missing everywhere, and can be removed again', async () => {
  const {files, name} = await folderWith('photo');
  await files.remove(name);
  await files.remove(name);
  expect(await files.size(name)).toBeUndefined();
  expect(await files.uriOf(name)).toBeUndefined();
  expect(await openFileBytes(`o${owners}`).list()).toEqual([]);
  expect(await files.upload(name, UPLOAD)).toEqual({kind: 'missing'});
  expect(await files.openPdf(name)).toBe('missing');
});

test.each(['..', '../x.jpg', 'a/b', ''])('the name "%s" never becomes a path', async name => {
  await expect(openFileBytes('asha').remove(name)).rejects.toThrow('never by a path');
  expect(fileName(`${name}1`, 'text/html')).toMatch(/^[\w-]+\.bin$/);
});

test('an empty file is not uploaded', async () => {
  const {files, name} = await folderWith('');
  expect(await files.upload(name, UPLOAD)).toEqual({kind: 'missing'});
});

describe('an upload', () => {
  async function start(extra = {}, content = 'photo') {
    const {files, name} = await folderWith(content);
    const sent = nextRequest();
    const outcome = files.upload(name, {...UPLOAD, ...extra});
    return {name, outcome, request: await sent};
  }

  test('sends its fields before the file, and passes on a refusal', async () => {
    const {name, outcome, request} = await start();
    const copy = request.parts[1].data.replace('wrapped:', '');
    expect(readFileSync(copy, 'utf8')).toBe('photo');
    request.answer(413, 'too large');
    expect(await outcome).toEqual({kind: 'answered', status: 413, body: 'too large'});
    expect(existsSync(copy)).toBe(false);
    expect(request).toMatchObject({followRedirect: false, headers: REQUEST.headers});
    expect(request.parts).toEqual([
      {name: 'id', data: 'd1'},
      {
        name: 'file',
        filename: name,
        type: 'image/jpeg',
        data: expect.stringMatching(/^wrapped:\//),
      },
    ]);
  });

  test('goes on while it is slow, and is cancelled once it is silent', async () => {
    const onProgress = jest.fn();
    const {outcome, request} = await start({onProgress});
    for (const sent of [1, 2, 3]) {
      jest.advanceTimersByTime(STALL_MS - 1);
      request.report(sent, 4);
    }
    expect(request.cancel).not.toHaveBeenCalled();
    jest.advanceTimersByTime(uploadStallMs('photo'.length));
    expect(await outcome).toEqual({kind: 'stalled'});
    expect(request.cancel).toHaveBeenCalled();
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
  });

  test('outlasts a proxy that takes 250 kB at once, and passes it on at 20 kbit/s', async () => {
    const {outcome, request} = await start({}, 'x'.repeat(250_000));
    request.report(250_000, 250_000);
    jest.advanceTimersByTime(100_000);
    request.answer(200);
    expect(await outcome).toMatchObject({kind: 'answered'});
    expect(request.timeout).toBeGreaterThan(100_000);
  });

  test('stops when its signal aborts', async () => {
    const controller = new AbortController();
    const {outcome, request} = await start({signal: controller.signal});
    controller.abort();
    expect(await outcome).toEqual({kind: 'cancelled'});
    expect(request.cancel).toHaveBeenCalled();
  });

  test('reports a lost connection', async () => {
    const {outcome, request} = await start();
    request.fail(new Error('Unable to resolve host'));
    expect(await outcome).toEqual({kind: 'unreachable'});
  });
});

test.each([
  ['a 200 replaces the file', (request: any) => request.answer(200), 'received'.length],
  ['an error page is not stored', (request: any) => request.answer(403), 'old'.length],
  ['half a file is not stored', (request: any) => request.fail(new Error('reset')), 'old'.length],
])('in a download, %s', async (_title, end, size) => {
  const {files, name} = await folderWith('old');
  const sent = nextRequest();
  const outcome = files.download(name, REQUEST);
  const request = await sent;
  writeFileSync(request.path, 'received');
  end(request);
  await outcome;
  expect(await files.size(name)).toBe(size);
  expect(existsSync(request.path)).toBe(false);
});

test('a PDF is plain only until the viewer has failed or the app is back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {files, name} = await folderWith('%PDF-');
  const view = jest.mocked(BlobUtil.android.actionViewIntent);
  view.mockResolvedValueOnce(true).mockRejectedValueOnce({code: 'ENOAPP'});
  expect([await files.openPdf(name), await files.openPdf(name)]).toEqual(['opened', 'noViewer']);
  expect(view.mock.calls.map(([path]) => existsSync(path))).toEqual([true, false]);
  jest.mocked(AppState.addEventListener).mock.calls[0][1]('active');
  await jest.runAllTimersAsync();
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('a launch removes the photos that a kill left in the cache', async () => {
  mkdirSync(`${CachesDirectoryPath}/app/camera`, {recursive: true});
  const paths = ['ckcap1.jpg', 'app/card.pdf', 'app/camera/1.jpg', 'app/Cache.db'].map(
    path => `${CachesDirectoryPath}/${path}`,
  );
  for (const path of paths) writeFileSync(path, 'left');
  await removeTemporaryFiles();
  expect(paths.map(existsSync)).toEqual([false, false, false, true]);
});
