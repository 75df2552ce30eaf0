import {createContext, type ReactNode, useContext, useEffect, useMemo} from 'react';
import {Uploader} from '@field/offline/uploads/uploader';
import {openFiles} from '../../device/files';
import type {FileFolder} from '../../device/files.types';
import {useWorkspace} from '../context/workspace';
import {reportError} from '../reportError';
import {createDownloads, type Downloads} from './downloads';

type Files = {folder: FileFolder; uploader: Uploader; downloads: Downloads};

const FilesContext = createContext<Files | undefined>(undefined);

export function useFiles(): Files {
  const files = useContext(FilesContext);
  if (!files) throw new Error('Files need a signed-in officer.');
  return files;
}

/** Opens the officer's private folder, and uploads from it for as long as she is signed in. */
export function FilesService({children}: {children: ReactNode}) {
  const {name, store, syncer, api} = useWorkspace();
  const files = useMemo(() => {
    const folder = openFiles(name);
    const uploader = new Uploader({store, syncer, api, folder, onUnexpected: reportError});
    return {folder, uploader, downloads: createDownloads(store, api, folder)};
  }, [name, store, syncer, api]);
  useEffect(() => files.uploader.start(), [files]);
  useEffect(() => files.downloads.keepTidy(reportError), [files]);
  return <FilesContext value={files}>{children}</FilesContext>;
}
