import type {PickOutcome} from './files.types';
import {
  JPEG_QUALITY,
  LONGEST_SIDE,
  type PhotoShape,
  type PickPhoto,
  type ShrinkPhoto,
} from './photos.types';
import {blobOfPicked, chooseFile, discardPicked, pickedFileOf} from './pickedFiles.web';

async function shrink(source: Blob, name: string, shape: PhotoShape): Promise<PickOutcome> {
  const image = await createImageBitmap(source).catch(() => undefined);
  if (!image) {
    return {kind: 'unreadable'};
  }
  const square = Math.min(image.width, image.height);
  const {width, height} = shape === 'portrait' ? {width: square, height: square} : image;
  const scale = Math.min(1, LONGEST_SIDE[shape] / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d');
  if (!context) {
    return {kind: 'unreadable'};
  }
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  const [left, top] = [(image.width - width) / 2, (image.height - height) / 2];
  context.drawImage(image, left, top, width, height, 0, 0, canvas.width, canvas.height);
  image.close();
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  return {kind: 'picked', file: pickedFileOf(jpeg, name)};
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
