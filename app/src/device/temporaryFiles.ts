import {
  CachesDirectoryPath,
  ExternalDirectoryPath,
  readdir,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {mimeOfName, randomFileName} from './fileNames';
import {removePath} from './pickedFiles';

/** The camera and the document picker write into folders of their own, at most this deep. */
const MAX_DEPTH = 2;
const TEMPORARY = /\.(jpe?g|png|webp|pdf)$|^[0-9a-f]{32}\.bin$/i;

/** Holds the file that was last handed to another app. */
export const SHARED_FOLDER = `${CachesDirectoryPath}/shared`;

/** A new path with the extension of `name`. What is left there is removed at the next launch. */
export const temporaryPath = (name: string) =>
  `${CachesDirectoryPath}/${randomFileName(mimeOfName(name))}`;

export function withTemporaryPath<Result>(name: string, work: (path: string) => Promise<Result>) {
  const path = temporaryPath(name);
  return work(path).finally(() => removePath(path).catch(() => {}));
}

async function clearFolder(folder: string, depth = 0): Promise<void> {
  await Promise.allSettled(
    (await readdir(folder)).map(async name => {
      const path = `${folder}/${name}`;
      if (TEMPORARY.test(name) || path === SHARED_FOLDER) await removePath(path);
      else if (depth < MAX_DEPTH && (await stat(path)).isDirectory())
        await clearFolder(path, depth + 1);
    }),
  );
}

/** Removes the plain photos and documents that a kill, a viewer or sharing has left. */
export async function removeTemporaryFiles(): Promise<void> {
  await clearFolder(CachesDirectoryPath);
  // The cropper writes outside the cache.
  await clearFolder(Platform.OS === 'android' ? ExternalDirectoryPath : TemporaryDirectoryPath);
}
