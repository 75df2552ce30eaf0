import {DOCUMENT_KINDS, documentNameOf} from '@field/core/clients/document';
import {z} from 'zod';
import {problemParamsSchema} from '@field/core/problems/problem';
import {deletion, revision} from '../store/edits';
import {defineLocalTable, type LocalWrite} from '../store/localTables';
import type {StoreWrite, Store} from '../store/store';

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const keptFileSchema = z.object({
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** What it was called in storage, if it came from there. */
  originalName: z.string().optional(),
});

/** A checked file in the officer's private folder. It is plain data, so a draft can hold it. */
export type KeptFile = z.output<typeof keptFileSchema>;

/** `id` becomes the document's, so `photoDocId` and `scanDocId` can name it at once. */
export type UploadTarget = {
  id: string;
  clientId: string;
  kind: DocumentKind;
  name?: string;
  at?: number;
};

const uploadSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  name: z.string().optional(),
  /** When the officer added it. */
  at: z.number().optional(),
  file: keptFileSchema,
  /** `withdrawn`: the officer deleted it, but the server may have it already. */
  state: z.enum(['local', 'uploaded', 'failed', 'withdrawn']),
  /** With `failed`: the server's reason, if it gave one. */
  refusal: z
    .object({
      code: z.string().optional(),
      params: problemParamsSchema.optional(),
      message: z.string(),
    })
    .optional(),
  /** When it left the state `local`, and the server's epoch then. */
  settledAt: z.number().optional(),
  epoch: z.string().optional(),
  /** Its record has reached the phone, and now speaks for it. */
  isPulled: z.boolean().optional(),
});

export type Upload = z.output<typeof uploadSchema>;

export const uploadTable = defineLocalTable('uploads', uploadSchema);

export const isUnsent = ({state}: Upload) => state === 'local' || state === 'failed';

export const canRetry = ({state, refusal}: Upload) =>
  state === 'failed' && refusal?.code !== 'fileLost';

/** Put this in the `store.save` that refers to the file, so that both are saved or neither. */
export const queueUpload = (
  file: KeptFile,
  {id, clientId, kind, at, name = documentNameOf(file.originalName)}: UploadTarget,
): LocalWrite => uploadTable.put({id, clientId, kind, name, at, file, state: 'local'});

/** What `store.save` needs to delete a document, whether or not it was uploaded. */
export function documentRemoval({book, localTables, now}: Store, id: string): StoreWrite[] {
  const upload = localTables.get(uploadTable, id);
  const withdrawal = upload
    ? [uploadTable.put({...upload, state: 'withdrawn', settledAt: now()})]
    : [];
  if (book.get('document', id) || !upload) return [deletion('document', id), ...withdrawal];
  const {clientId} = upload;
  const isPhoto = book.get('client', clientId)?.photoDocId === id;
  const scanned = book.find('identifier', 'clientId', clientId).filter(it => it.scanDocId === id);
  return [
    ...(isPhoto ? [revision('client', clientId, {photoDocId: null})] : []),
    ...scanned.map(identifier => revision('identifier', identifier.id, {scanDocId: null})),
    ...withdrawal,
  ];
}

export type ClientDocument = UploadTarget & {
  mime: string;
  sizeBytes: number;
  officerId?: string;
  /** Absent once the record has been pulled. */
  upload?: Upload;
};

export const asDocument = (upload: Upload, officerId: string): ClientDocument => ({
  ...upload.file,
  ...upload,
  name: upload.name,
  officerId,
  upload,
});

/** A client's documents, with those still on their way, the latest first. */
export function documentsOf({book, localTables, owner}: Store, clientId: string): ClientDocument[] {
  const isDismissed = (id: string) =>
    book.find('reviewItem', 'status', 'dismissed').some(({outline}) => outline?.documentId === id);
  const isWithdrawn = (id: string) => localTables.get(uploadTable, id)?.state === 'withdrawn';
  const onTheirWay = localTables
    .all(uploadTable)
    .filter(({id, ...upload}) => upload.clientId === clientId && !book.peek('document', id))
    .filter(upload => !upload.isPulled && !isDismissed(upload.id))
    .map(upload => asDocument(upload, owner.id));
  return [...onTheirWay, ...book.find('document', 'clientId', clientId)]
    .filter(({id}) => !isWithdrawn(id))
    .sort((a, b) => (b.at ?? 0) - (a.at ?? 0));
}
