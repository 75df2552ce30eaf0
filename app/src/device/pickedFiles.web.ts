import type {PickedFile} from './files.types';

const blobs = new Map<string, Blob>();

export function pickedFileOf(blob: Blob, name: string): PickedFile {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return {uri, name, mime: blob.type, sizeBytes: blob.size};
}

export function blobOfPicked(file: PickedFile): Blob {
  const blob = blobs.get(file.uri);
  if (!blob) {
    throw new Error('This picked file was already kept or discarded.');
  }
  return blob;
}

export const firstBytesOf = async (file: PickedFile, count: number): Promise<Uint8Array> =>
  new Uint8Array(await blobOfPicked(file).slice(0, count).arrayBuffer());

export const bytesOfPicked = async (file: PickedFile) =>
  new Uint8Array(await blobOfPicked(file).arrayBuffer());

export async function discardPicked(file: PickedFile): Promise<void> {
  blobs.delete(file.uri);
  URL.revokeObjectURL(file.uri);
}

/** Opens the browser's file dialog, which it allows only soon after a tap. */
export function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}
