import type {PhotoShape} from '@field/core/values/photoBudgets';
import type {PickedFile, PickOutcome} from './files.types';

/** The words of the phone's crop screen. A browser crops to the center without asking. */
export interface CropLabels {
  title: string;
  choose: string;
  cancel: string;
}

/** Picks from the gallery, and gives a JPEG within its shape's budget. */
export type PickPhoto = (shape: PhotoShape, labels: CropLabels) => Promise<PickOutcome>;

/** Turns a photo from the camera or storage into such a JPEG. The original is used up. */
export type ShrinkPhoto = (
  original: PickedFile,
  shape: PhotoShape,
  labels: CropLabels,
) => Promise<PickOutcome>;
