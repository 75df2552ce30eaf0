import {exists, read, readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {cryptoPort} from './crypto';
import type {PickedFile} from './files.types';

export function pathOfUri(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Measures the file itself, because pickers may report no size or a wrong one. */
export async function pickedFileAt(uri: string, name: string, mime: string): Promise<PickedFile> {
  const path = pathOfUri(uri);
  const {size} = await stat(path);
  return {uri: `file://${encodeURI(path)}`, name, mime, sizeBytes: size};
}

/** Fewer than `count` when the file is shorter. */
export async function firstBytesOf(
  {uri, sizeBytes}: PickedFile,
  count: number,
): Promise<Uint8Array> {
  const length = Math.min(count, sizeBytes);
  if (length === 0) return new Uint8Array();
  return cryptoPort.toBytes(await read(pathOfUri(uri), length, 0, 'base64'), 'base64');
}

export const readBytes = async (path: string) =>
  cryptoPort.toBytes(await readFile(path, 'base64'), 'base64');

export const bytesOfPicked = ({uri}: PickedFile) => readBytes(pathOfUri(uri));

/** Deletes a picked file that will not be kept. */
export async function discardPicked(file: PickedFile): Promise<void> {
  await removePath(pathOfUri(file.uri)).catch(() => undefined);
}
