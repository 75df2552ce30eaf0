import type {FileBytes} from '@field/offline/vault/ports';

/** A temporary file from the camera or a picker. Keep it or discard it: it may not last. */
export interface PickedFile {
  /** Can be shown in an `Image` until the file is kept or discarded. */
  uri: string;
  /** As its owner called it. For messages only, never for a path. */
  name: string;
  /** As claimed by its source, so check the first bytes. */
  mime: string;
  sizeBytes: number;
}

export type PickOutcome =
  | {kind: 'picked'; file: PickedFile}
  | {kind: 'tooLarge'; name: string}
  | {kind: 'cancelled' | 'denied' | 'unreadable'};

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadRequest extends TransferRequest {
  /** Sent ahead of the file, which is the part named `file`. */
  fields: Record<string, string>;
}

/** `answered` carries any HTTP status, refusals included. Its body is empty for a download. */
export type TransferOutcome =
  | {kind: 'answered'; status: number; body: string}
  | {kind: 'unreachable' | 'stalled' | 'cancelled'};

/** One officer's sealed files, and the ways in and out. */
export interface FileFolder extends FileBytes {
  /** For an `Image`, from memory. Never store it. */
  uriOf(name: string): Promise<string | undefined>;
  /** A multipart POST. `missing` means that the file is gone or empty. */
  upload(name: string, request: UploadRequest): Promise<TransferOutcome | {kind: 'missing'}>;
  /** Stores the file only when the answer is a complete 200. Get its name from `fileName`. */
  download(name: string, request: TransferRequest): Promise<TransferOutcome>;
  /** Hands the file to the system's viewer. A browser saves it. */
  openPdf(name: string): Promise<'opened' | 'noViewer' | 'missing'>;
}
