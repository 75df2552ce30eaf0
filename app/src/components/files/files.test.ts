import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {emptyBook} from '@field/core/entities';
import ImageEditor from '@react-native-community/image-editor';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {readdirSync, writeFileSync} from 'node:fs';
import {Image} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import {openFileBytes} from '../../device/fileBytes';
import {openFiles} from '../../device/files';
import {toast} from '../toast/toast';
import {createDownloads} from './downloads';
import {keepChosenFile} from './keepPicked';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({config: jest.fn()}));
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn(), clean: jest.fn()}));
jest.mock('@react-native-community/image-editor', () => ({cropImage: jest.fn()}));
jest.mock('../toast/toast', () => ({toast: {error: jest.fn()}}));

const MB = 1024 * 1024;
const fileOf = (start: string, size: number) => Buffer.concat([Buffer.from(start, 'latin1')], size);
const jpeg = (size: number) => fileOf('\xff\xd8\xff', size);
const withPlace = (size: number) => fileOf('\xff\xd8\xff\xe1\0\x0cExif\0\0Gaya\xff', size + 14);

let owners = 0;
let folder: ReturnType<typeof openFiles>;
beforeEach(() => void (folder = openFiles(openFileBytes(`officer${owners++}`))));
afterEach(() => expect(readdirSync(CachesDirectoryPath)).toEqual([]));

function choose(content: Buffer, shape: any = 'card') {
  jest.mocked(pick).mockResolvedValue([{name: 'card.jpg', type: 'image/jpeg'}] as any);
  jest.mocked(keepLocalCopy).mockImplementation(async ({files: [{fileName}]}): Promise<any> => {
    writeFileSync(`${CachesDirectoryPath}/${fileName}`, content);
    return [{status: 'success', localUri: `file://${CachesDirectoryPath}/${fileName}`}];
  });
  jest.mocked(ImagePicker.openCropper).mockImplementation(async (): Promise<any> => {
    writeFileSync(`${CachesDirectoryPath}/cropped.jpg`, jpeg(MB));
    return {path: `file://${CachesDirectoryPath}/cropped.jpg`};
  });
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 2400, height: 1800} as never);
  jest.mocked(ImageEditor.cropImage).mockImplementation(async (): Promise<any> => {
    writeFileSync(`${CachesDirectoryPath}/edited.jpg`, withPlace(200));
    return {path: `${CachesDirectoryPath}/edited.jpg`};
  });
  return keepChosenFile(folder, shape, {title: 'Crop', choose: 'Use', cancel: 'Cancel'});
}

test.each([5, 12])('a photo of %d MB from storage is shrunk', async size => {
  expect(await choose(jpeg(size * MB))).toMatchObject({sizeBytes: 200, originalName: 'card.jpg'});
});

test.each([
  ['portrait', 31_000, 200],
  ['card', 110_000, 110_000],
  ['card', 121_000, 200],
  ['page', 390_000, 390_000],
])('a %s of %d bytes is kept with %d, and without its place', async (shape, size, sizeBytes) => {
  const kept = await choose(withPlace(size), shape);
  expect(kept).toMatchObject({sizeBytes});
  expect(jpeg(sizeBytes).equals((await folder.read(kept!.name))!)).toBe(true);
});

test('a full disk is reported', async () => {
  jest.spyOn(folder, 'write').mockRejectedValue(new Error('No space left'));
  expect(await choose(jpeg(900))).toBeUndefined();
  expect(toast.error).toHaveBeenLastCalledWith(expect.stringMatching(/save/));
});

test.each([
  ['\x89PNG\r\n', 900, 'image/png', /\.png$/],
  ['%PDF-', MB, 'application/pdf', /\.pdf$/],
])('%j named .jpg is kept whole, as what it is', async (start, sizeBytes, mime, extension) => {
  const name = expect.stringMatching(extension);
  expect(await choose(fileOf(start, sizeBytes))).toMatchObject({name, mime, sizeBytes});
});

test.each([
  ['%PDF-', 11 * MB, /larger than 10 MB/],
  ['<html>', 6, /damaged/],
  ['', 0, /empty/],
])('%j of %d bytes is refused, and nothing is kept', async (start, size, reason) => {
  expect([await choose(fileOf(start, size)), await folder.list()]).toEqual([undefined, []]);
  expect(toast.error).toHaveBeenLastCalledWith(expect.stringMatching(reason));
});

describe('behind a captive portal', () => {
  function obtain(reply: Buffer) {
    const book = emptyBook();
    book.put('document', {id: 'scan', version: 1, fileKey: 'k', mime: 'image/jpeg', sizeBytes: 50});
    jest.mocked(BlobUtil.config).mockImplementation(({path}): any => ({
      fetch() {
        writeFileSync(path!, reply);
        return Object.assign(Promise.resolve({info: () => ({status: 200})}), {progress() {}});
      },
    }));
    const store: any = {book, localTables: {get() {}}};
    const api: any = {serverUrl: 'https://branch.test', withToken: call => call('token')};
    return createDownloads(store, api, folder).obtain('scan', () => true);
  }

  test.each([50, 900])(
    'a page of %d bytes is an error, and the document comes later',
    async size => {
      await expect(obtain(fileOf('<html>', size))).rejects.toMatchObject({kind: 'unreachable'});
      expect(await folder.list()).toEqual([]);
      expect(Buffer.from((await folder.read((await obtain(jpeg(50)))!))!)).toEqual(jpeg(50));
    },
  );

  test('a page that an earlier release kept is replaced', async () => {
    await folder.write('download-k.jpg', new Uint8Array(fileOf('<html>', 900)));
    expect(await folder.size((await obtain(jpeg(50)))!)).toBe(50);
  });
});
