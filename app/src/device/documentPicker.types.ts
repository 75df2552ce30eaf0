import type {PickOutcome} from './files.types';

export const DOCUMENT_MIMES = ['image/jpeg', 'image/png', 'application/pdf'];

/** Picks an image or a PDF as it is. A file over `maxBytes` is refused before it is copied. */
export type PickDocument = (maxBytes: number) => Promise<PickOutcome>;
