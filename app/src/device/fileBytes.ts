import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {Bytes, FileBytes} from '@field/offline/vault/ports';
import {cryptoPort} from './crypto';
import {checkedFileName, pathSegment} from './fileNames';
import {readBytes, removePath} from './pickedFiles';
import {withTemporaryPath} from './temporaryFiles';

export const writeBytes = (path: string, bytes: Bytes) =>
  writeFile(path, cryptoPort.toText(bytes.buffer, 'base64'), 'base64');

/** `owner` is any text that tells one server's officer from another. */
export function openFileBytes(owner: string): FileBytes {
  const folder = `${DocumentDirectoryPath}/files/${pathSegment(owner)}`;
  const pathOf = (name: string) => `${folder}/${checkedFileName(name)}`;
  const has = (name: string) => exists(pathOf(name));

  return {
    list: async () => ((await exists(folder)) ? readdir(folder) : []),
    size: async name => ((await has(name)) ? (await stat(pathOf(name))).size : undefined),
    read: async name => ((await has(name)) ? readBytes(pathOf(name)) : undefined),
    remove: async name => removePath(pathOf(name)),
    write: (name, bytes) =>
      withTemporaryPath(name, async partial => {
        await writeBytes(partial, bytes);
        await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
        // iOS refuses to move onto an existing file.
        await removePath(pathOf(name));
        await moveFile(partial, pathOf(name));
      }),
  };
}
