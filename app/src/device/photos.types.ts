import type {PickedFile, PickOutcome} from './files.types';

/** A portrait is square; a scan keeps its proportions. */
export type PhotoShape = 'portrait' | 'scan';

/** The longest side in pixels: a face stays recognizable, and a card's print readable. */
export const LONGEST_SIDE: Record<PhotoShape, number> = {portrait: 640, scan: 1600};
export const JPEG_QUALITY = 0.75;

/** The words of the phone's crop screen. A browser crops to the center without asking. */
export interface CropLabels {
  title: string;
  choose: string;
  cancel: string;
}

/** Picks from the gallery, and gives a small JPEG. */
export type PickPhoto = (shape: PhotoShape, labels: CropLabels) => Promise<PickOutcome>;

/** Turns a photo from the camera into a small JPEG. The original is used up. */
export type ShrinkPhoto = (
  original: PickedFile,
  shape: PhotoShape,
  labels: CropLabels,
) => Promise<PickOutcome>;
