import {CachesDirectoryPath, ExternalDirectoryPath} from '@dr.pogodin/react-native-fs';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {Platform} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {pickPhoto, shrinkPhoto} from './photos';
import {pathOfUri, pickedFileAt} from './pickedFiles';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const LABELS = {title: 'Crop', choose: 'Use', cancel: 'Cancel'};
const PICTURES = `${ExternalDirectoryPath}/Pictures`;

async function crop(): Promise<any> {
  mkdirSync(PICTURES, {recursive: true});
  writeFileSync(`${PICTURES}/uncompressed.jpg`, 'a leftover');
  writeFileSync(`${PICTURES}/result.jpg`, 'small');
  return {path: `file://${PICTURES}/result.jpg`};
}

function capture() {
  writeFileSync(`${CachesDirectoryPath}/capture.jpg`, 'a very large photo');
  return pickedFileAt(`${CachesDirectoryPath}/capture.jpg`, 'capture.jpg', 'image/jpeg');
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

test('a portrait is a small square JPEG, with no copy left in shared storage', async () => {
  picker.openPicker.mockImplementation(crop);
  const {file}: any = await pickPhoto('portrait', LABELS);
  expect(picker.openPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({width: 640, height: 640, forceJpg: true, compressImageQuality: 0.75}),
  );
  expect(file).toMatchObject({mime: 'image/jpeg', sizeBytes: 5});
  expect(readFileSync(pathOfUri(file.uri), 'utf8')).toBe('small');
  expect(existsSync(PICTURES)).toBe(false);
});

test.each([
  ['android', undefined],
  ['ios', 1600],
] as const)('a scan on %s is neither stretched nor tiny', async (platform, height) => {
  jest.replaceProperty(Platform, 'OS', platform);
  picker.openCropper.mockImplementation(crop);
  const original = await capture();
  expect(await shrinkPhoto(original, 'scan', LABELS)).toMatchObject({file: {sizeBytes: 5}});
  const [options] = picker.openCropper.mock.lastCall!;
  expect([options.height, options.compressImageMaxHeight]).toEqual([height, 1600]);
  expect(existsSync(pathOfUri(original.uri))).toBe(false);
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_LOW_MEMORY_ERROR', 'unreadable'],
])('%s from the gallery is "%s"', async (code, kind) => {
  picker.openPicker.mockRejectedValue({code});
  expect(await pickPhoto('scan', LABELS)).toEqual({kind});
});

test('a captured photo survives a cropper that runs out of memory', async () => {
  picker.openCropper.mockRejectedValue({code: 'E_LOW_MEMORY_ERROR'});
  const original = await capture();
  expect(await shrinkPhoto(original, 'scan', LABELS)).toEqual({kind: 'picked', file: original});
  expect(existsSync(pathOfUri(original.uri))).toBe(true);
});
