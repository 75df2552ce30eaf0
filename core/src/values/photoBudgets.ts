/** A portrait is square. A card and a page keep their proportions. */
export type PhotoShape = 'portrait' | 'card' | 'page';

/** A count of pixels, and not a longest side, so that a long receipt stays readable. */
type Step = {pixels: number; quality: number};

const step = (width: number, height: number, quality: number) => ({
  pixels: width * height,
  quality,
});

/** The first step that fits is taken. The last is the least that can be read, and is taken anyway. */
export const PHOTO_BUDGETS: Record<PhotoShape, {bytes: number; steps: [Step, ...Step[]]}> = {
  portrait: {
    bytes: 30_000,
    steps: [step(512, 512, 0.7), step(480, 480, 0.55), step(384, 384, 0.5), step(256, 256, 0.5)],
  },
  card: {
    bytes: 120_000,
    steps: [
      step(1600, 1200, 0.5),
      step(1440, 1080, 0.4),
      step(1280, 960, 0.4),
      step(1200, 900, 0.35),
      step(1120, 840, 0.3),
    ],
  },
  page: {
    bytes: 400_000,
    steps: [step(2400, 1800, 0.6), step(2200, 1650, 0.5), step(2000, 1500, 0.4)],
  },
};

export type Size = {width: number; height: number};

/** Asks for the `source` part of an upright picture, as a JPEG of the `target` size. */
export type Encoding = {source: Size & {x: number; y: number}; target: Size; quality: number};

function encodingOf(shape: PhotoShape, whole: Size, {pixels, quality}: Step): Encoding {
  const square = Math.min(whole.width, whole.height);
  const {width, height} = shape === 'portrait' ? {width: square, height: square} : whole;
  const [x, y] = [Math.floor((whole.width - width) / 2), Math.floor((whole.height - height) / 2)];
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return {
    source: {x, y, width, height},
    target: {width: scaled(width), height: scaled(height)},
    quality,
  };
}

type Encoder<Photo> = {
  encode(encoding: Encoding): Promise<Photo>;
  discard(photo: Photo): Promise<void>;
};

/** Each try starts from the original, and each that is too large is discarded. */
export async function fitToBudget<Photo extends {sizeBytes: number}>(
  shape: PhotoShape,
  size: Size,
  {encode, discard}: Encoder<Photo>,
): Promise<Photo> {
  const {bytes, steps} = PHOTO_BUDGETS[shape];
  let photo = await encode(encodingOf(shape, size, steps[0]));
  for (const smaller of steps.slice(1)) {
    if (photo.sizeBytes <= bytes) break;
    await discard(photo);
    photo = await encode(encodingOf(shape, size, smaller));
  }
  return photo;
}
