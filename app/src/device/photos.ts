import {CachesDirectoryPath, ExternalDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import ImagePicker, {type Image} from 'react-native-image-crop-picker';
import {randomFileName} from './fileNames';
import type {PickOutcome} from './files.types';
import {
  JPEG_QUALITY,
  LONGEST_SIDE,
  type CropLabels,
  type PhotoShape,
  type PickPhoto,
  type ShrinkPhoto,
} from './photos.types';
import {discardPicked, pathOfUri, pickedFileAt, removePath} from './pickedFiles';

const JPEG = 'image/jpeg';
const REFUSALS = new Map<unknown, 'cancelled' | 'denied'>([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
]);

function cropSize(shape: PhotoShape) {
  const side = LONGEST_SIDE[shape];
  if (shape === 'portrait') {
    return {width: side, height: side};
  }
  // Android stretches a free crop to a given size. iOS fits it inside, and defaults to 200 pixels.
  return Platform.OS === 'android' ? {} : {width: side * 0.75, height: side};
}

function cropOptions(shape: PhotoShape, labels: CropLabels) {
  return {
    ...cropSize(shape),
    mediaType: 'photo' as const,
    cropping: true,
    freeStyleCropEnabled: shape === 'scan',
    forceJpg: true,
    compressImageMaxWidth: LONGEST_SIDE[shape],
    compressImageMaxHeight: LONGEST_SIDE[shape],
    compressImageQuality: JPEG_QUALITY,
    cropperToolbarTitle: labels.title,
    cropperChooseText: labels.choose,
    cropperCancelText: labels.cancel,
  };
}

/** The library leaves copies behind, on Android where other apps may be able to read them. */
async function removeLeftovers() {
  await Promise.allSettled([
    ImagePicker.clean(),
    Platform.OS === 'android' && removePath(`${ExternalDirectoryPath}/Pictures`),
  ]);
}

async function outcomeOf(cropping: Promise<Image>): Promise<PickOutcome> {
  try {
    const image = await cropping;
    const name = randomFileName(JPEG);
    const path = `${CachesDirectoryPath}/${name}`;
    await moveFile(pathOfUri(image.path), path);
    await removeLeftovers();
    return {kind: 'picked', file: await pickedFileAt(path, image.filename ?? name, JPEG)};
  } catch (error) {
    return {kind: REFUSALS.get((error as {code?: string}).code) ?? 'unreadable'};
  }
}

export const pickPhoto: PickPhoto = (shape, labels) =>
  outcomeOf(ImagePicker.openPicker(cropOptions(shape, labels)));

export const shrinkPhoto: ShrinkPhoto = async (original, shape, labels) => {
  const path = Platform.OS === 'android' ? original.uri : pathOfUri(original.uri);
  const outcome = await outcomeOf(ImagePicker.openCropper({...cropOptions(shape, labels), path}));
  if (outcome.kind === 'denied' || outcome.kind === 'unreadable') {
    // Low memory, or storage refused on Android 10 and older: a large photo beats none.
    return {kind: 'picked', file: original};
  }
  await discardPicked(original);
  return outcome;
};
