import {type Encoding, fitToBudget, type PhotoShape} from '@field/core/values/photoBudgets';
import type {PickOutcome} from './files.types';
import type {PickPhoto, ShrinkPhoto} from './photos.types';
import {blobOfPicked, chooseFile, discardPicked, pickedFileOf} from './pickedFiles.web';

function jpegOf(image: ImageBitmap, {source, target, quality}: Encoding): Promise<Blob> {
  const canvas = new OffscreenCanvas(target.width, target.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, target.width, target.height);
  context.imageSmoothingQuality = 'high';
  const {x, y, width, height} = source;
  context.drawImage(image, x, y, width, height, 0, 0, target.width, target.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality});
}

async function shrink(original: Blob, name: string, shape: PhotoShape): Promise<PickOutcome> {
  try {
    const image = await createImageBitmap(original);
    const file = await fitToBudget(shape, image, {
      encode: async encoding => pickedFileOf(await jpegOf(image, encoding), name),
      discard: discardPicked,
    }).finally(() => image.close());
    return {kind: 'picked', file};
  } catch {
    return {kind: 'unreadable'};
  }
}

export const pickPhoto: PickPhoto = async shape => {
  const file = await chooseFile('image/*');
  return file ? shrink(file, file.name, shape) : {kind: 'cancelled'};
};

export const shrinkPhoto: ShrinkPhoto = async (original, shape) => {
  const outcome = await shrink(blobOfPicked(original), original.name, shape);
  await discardPicked(original);
  return outcome;
};
