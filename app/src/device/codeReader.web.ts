import decodeQR from 'qr/decode.js';
import type {ReadCodeFromPicture} from './codeReader.types';
import {chooseFile} from './pickedFiles.web';

const LONGEST_SIDE = 3000;
const PICTURE_SEARCH_MS = 1500;
const FRAME_SEARCH_MS = 60;

function codeIn(source: CanvasImageSource, width: number, height: number, timeLimit: number) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d');
  if (!context) return undefined;
  // A transparent background would be read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  try {
    return decodeQR(pixels, {effort: Infinity, timeLimit});
  } catch {
    return undefined;
  }
}

export const codeInFrame = (video: HTMLVideoElement): string | undefined =>
  video.readyState < video.HAVE_CURRENT_DATA
    ? undefined
    : codeIn(video, video.videoWidth, video.videoHeight, FRAME_SEARCH_MS);

export const readCodeFromPicture: ReadCodeFromPicture | undefined = async () => {
  const file = await chooseFile('image/*');
  if (!file) return {kind: 'cancelled'};
  const image = await createImageBitmap(file).catch(() => undefined);
  const code = image && codeIn(image, image.width, image.height, PICTURE_SEARCH_MS);
  image?.close();
  return code ? {kind: 'read', code} : {kind: 'noCode'};
};
