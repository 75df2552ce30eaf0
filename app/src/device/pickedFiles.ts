import {exists, stat, unlink} from '@dr.pogodin/react-native-fs';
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

/** Deletes a picked file that will not be kept. */
export async function discardPicked(file: PickedFile): Promise<void> {
  await removePath(pathOfUri(file.uri)).catch(() => undefined);
}
