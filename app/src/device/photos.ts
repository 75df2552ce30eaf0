import {CachesDirectoryPath, ExternalDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import type {PhotoShape} from '@field/core/values/photoBudgets';
import {Platform} from 'react-native';
import ImagePicker, {type Image} from 'react-native-image-crop-picker';
import {randomFileName} from './fileNames';
import type {PickOutcome} from './files.types';
import {fitPhoto} from './photoEncoder';
import type {CropLabels, PickPhoto, ShrinkPhoto} from './photos.types';
import {discardPicked, pathOfUri, pickedFileAt, removePath} from './pickedFiles';

const JPEG = 'image/jpeg';
const REFUSALS = new Map<unknown, 'cancelled' | 'denied'>([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
]);

/** Well above the budgets' first steps, so that only the last encoding loses detail. */
const CROPPED_SIDE: Record<PhotoShape, number> = {portrait: 960, card: 2400, page: 3200};
const CROPPED_QUALITY = 0.9;

function cropSize(shape: PhotoShape) {
  const side = CROPPED_SIDE[shape];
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
    freeStyleCropEnabled: shape !== 'portrait',
    forceJpg: true,
    compressImageMaxWidth: CROPPED_SIDE[shape],
    compressImageMaxHeight: CROPPED_SIDE[shape],
    compressImageQuality: CROPPED_QUALITY,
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
    const kind = REFUSALS.get((error as {code?: string}).code) ?? 'unreadable';
    // Cleaning would ask again for the permission that was just refused.
    if (kind !== 'denied') await removeLeftovers();
    return {kind};
  }
}

const fitted = async (outcome: PickOutcome, shape: PhotoShape): Promise<PickOutcome> =>
  outcome.kind === 'picked' ? {...outcome, file: await fitPhoto(outcome.file, shape)} : outcome;

export const pickPhoto: PickPhoto = async (shape, labels) =>
  fitted(await outcomeOf(ImagePicker.openPicker(cropOptions(shape, labels))), shape);

export const shrinkPhoto: ShrinkPhoto = async (original, shape, labels) => {
  const path = Platform.OS === 'android' ? original.uri : pathOfUri(original.uri);
  const outcome = await outcomeOf(ImagePicker.openCropper({...cropOptions(shape, labels), path}));
  if (outcome.kind === 'denied' || outcome.kind === 'unreadable') {
    // Low memory, or storage refused on Android 10 and older: an uncropped photo beats none.
    return fitted({kind: 'picked', file: original}, shape);
  }
  await discardPicked(original);
  return fitted(outcome, shape);
};
