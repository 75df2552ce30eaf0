import type {ReadCodeFromPicture} from './codeReader.types';

/** The phone's scanner reads only the live camera. */
export const readCodeFromPicture: ReadCodeFromPicture | undefined = undefined;
