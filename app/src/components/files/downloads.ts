import type {Document} from '@field/core/clients/document';
import {documentOrHeldFile, filesInReview} from '@field/core/review/heldChanges';
import {mimeOfContent} from '@field/core/values/files';
import {LinkError} from '@field/offline/http/linkError';
import type {Store} from '@field/offline/store/store';
import {DOWNLOAD_PREFIX, fetchDocument, type TransferApi} from '@field/offline/uploads/transfer';
import {uploadTable} from '@field/offline/uploads/uploads';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {fileName} from '../../device/fileNames';
import type {FileFolder} from '../../device/files.types';

const downloadName = ({fileKey, mime}: Document) => fileName(DOWNLOAD_PREFIX + fileKey, mime);

export type Downloads = ReturnType<typeof createDownloads>;

/** Finds a document's file on the phone, or downloads it once and keeps it. */
export function createDownloads(store: Store, api: TransferApi, folder: FileFolder) {
  const isDownloaded = async (record: Document) =>
    (await folder.size(downloadName(record))) === record.sizeBytes;

  async function findLocal(id: string): Promise<string | undefined> {
    const own = store.localTables.get(uploadTable, id)?.file.name;
    if (own && (await folder.size(own))) return own;
    const record = documentOrHeldFile(store.book, id);
    return record && (await isDownloaded(record)) ? downloadName(record) : undefined;
  }

  // One at a time, to leave a thin link to sync. One that has scrolled out of view is skipped.
  const download = limitAsync(async (id: string, isWanted: () => boolean) => {
    const record = documentOrHeldFile(store.book, id);
    if (!record || !isWanted()) return undefined;
    const name = downloadName(record);
    if (await isDownloaded(record)) return name;
    await fetchDocument(api, folder, record.fileKey, name);
    // A captive portal answers 200 too.
    const bytes = await folder.read(name);
    if (bytes?.length === record.sizeBytes && mimeOfContent(bytes) === record.mime) return name;
    await folder.remove(name);
    throw new LinkError('unreachable');
  }, 1);

  /** The file's name in the folder. */
  const obtain = async (id: string, isWanted: () => boolean) =>
    (await findLocal(id)) ?? download(id, isWanted);

  async function removeStrays() {
    const names = (await folder.list()).filter(name => name.startsWith(DOWNLOAD_PREFIX));
    if (names.length === 0) return;
    const wanted = new Set(
      [...store.book.all('document'), ...filesInReview(store.book)].map(downloadName),
    );
    for (const name of names) if (!wanted.has(name)) await folder.remove(name);
  }

  /** A download leaves the phone with its record. Returns the way to stop. */
  function keepTidy(onError: (error: unknown) => void) {
    const countFiles = () => store.book.all('document').length + filesInReview(store.book).length;
    let count = countFiles();
    removeStrays().catch(onError);
    return store.subscribe(() => {
      const before = count;
      count = countFiles();
      if (count < before) removeStrays().catch(onError);
    });
  }

  return {obtain, keepTidy};
}
