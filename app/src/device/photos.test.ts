import {
  CachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import {existsSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {Image, Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {pickPhoto, shrinkPhoto} from './photos';
import {discardPicked, pathOfUri, pickedFileAt} from './pickedFiles';
import {removeTemporaryFiles} from './temporaryFiles';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({cropImage: jest.fn()}));

const editor = jest.mocked(ImageEditor.cropImage);
const picker = jest.mocked(ImagePicker);
const LABELS = {title: 'Crop', choose: 'Use', cancel: 'Cancel'};
const PICTURES = `${ExternalDirectoryPath}/Pictures`;

async function crop(): Promise<any> {
  const folder = Platform.OS === 'android' ? PICTURES : TemporaryDirectoryPath;
  mkdirSync(folder, {recursive: true});
  writeFileSync(`${folder}/uncompressed.jpg`, 'a leftover');
  writeFileSync(`${folder}/result.jpg`, 'cropped');
  return {path: `file://${folder}/result.jpg`};
}

function capture() {
  writeFileSync(`${CachesDirectoryPath}/capture.jpg`, 'a very large photo');
  return pickedFileAt(`${CachesDirectoryPath}/capture.jpg`, 'capture.jpg', 'image/jpeg');
}

/** Gives a tenth of a byte for each pixel. */
async function edit(_uri: string, {displaySize: {width, height}}: any): Promise<any> {
  const path = `${CachesDirectoryPath}/edited ${width}.jpg`;
  writeFileSync(path, Buffer.alloc((width * height) / 10));
  return {path};
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 3000, height: 4000} as never);
  picker.openPicker.mockImplementation(crop);
  picker.openCropper.mockImplementation(crop);
  editor.mockImplementation(edit);
});

async function expectNothingLeftBut(file: any) {
  await discardPicked(file);
  expect([readdirSync(CachesDirectoryPath), existsSync(PICTURES)]).toEqual([[], false]);
}

test('a portrait is a square JPEG within its budget, with no copy left anywhere', async () => {
  const {file}: any = await pickPhoto('portrait', LABELS);
  expect(picker.openPicker.mock.lastCall![0]).toMatchObject({width: 960, height: 960});
  expect(file).toMatchObject({mime: 'image/jpeg', sizeBytes: 26_214});
  await expectNothingLeftBut(file);
});

test.each([
  ['android', undefined],
  ['ios', 2400],
] as const)('a card on %s is not stretched, and steps down to fit', async (platform, height) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {file}: any = await shrinkPhoto(await capture(), 'card', LABELS);
  const [options] = picker.openCropper.mock.lastCall!;
  expect([options.height, options.compressImageMaxHeight]).toEqual([height, 2400]);
  expect(file.sizeBytes).toBe(108_000);
  await expectNothingLeftBut(file);
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled', 1],
  ['E_NO_LIBRARY_PERMISSION', 'denied', 0],
  ['E_LOW_MEMORY_ERROR', 'unreadable', 1],
])('%s from the gallery is "%s"', async (code, kind, cleanings) => {
  picker.clean.mockClear();
  picker.openPicker.mockRejectedValue({code});
  expect(await pickPhoto('card', LABELS)).toEqual({kind});
  expect(picker.clean).toHaveBeenCalledTimes(cleanings);
});

test('a photo is shrunk without the cropper too, from within its edges', async () => {
  picker.openCropper.mockRejectedValue({code: 'E_NO_LIBRARY_PERMISSION'});
  const {file}: any = await shrinkPhoto(await capture(), 'portrait', LABELS);
  expect(editor.mock.lastCall![1]).toMatchObject({
    offset: {x: 10, y: 510},
    size: {width: 2980, height: 2980},
    displaySize: {width: 512, height: 512},
  });
  await expectNothingLeftBut(file);
});

test('a captured photo survives a phone that can neither crop nor shrink it', async () => {
  picker.openCropper.mockRejectedValue({code: 'E_LOW_MEMORY_ERROR'});
  editor.mockImplementationOnce(edit).mockRejectedValue(new Error('Cannot decode bitmap'));
  const original = await capture();
  expect(await shrinkPhoto(original, 'card', LABELS)).toEqual({kind: 'picked', file: original});
  expect(existsSync(pathOfUri(original.uri))).toBe(true);
  await expectNothingLeftBut(original);
});

test.each(['android', 'ios'] as const)(
  'on %s, a crop that a kill left goes at launch',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const {path} = await crop();
    await removeTemporaryFiles();
    expect(existsSync(pathOfUri(path))).toBe(false);
  },
);
