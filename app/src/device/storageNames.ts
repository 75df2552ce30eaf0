import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** AsyncStorage cannot list its databases, but documents that each has a folder here. */
export async function listStorageNames(): Promise<string[]> {
  const parent =
    Platform.OS === 'android'
      ? DocumentDirectoryPath
      : `${LibraryDirectoryPath}/Application Support`;
  const folder = `${parent}/async-storage/databases`;
  return (await exists(folder)) ? readdir(folder) : [];
}
