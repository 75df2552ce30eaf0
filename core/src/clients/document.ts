import {z} from 'zod';
import type {Book} from '../records/book';
import {ofClient} from '../ownership';
import {type Entity, forBothRoles} from '../records/entity';
import {idField, instantField, labelField, type Stored, TEXT_LIMITS} from '../records/fields';
import {mergeOrigin} from './merge';

export const DOCUMENT_KINDS = ['photo', 'idScan', 'agreement', 'other'] as const;

export const documentSchema = z.object({
  clientId: idField,
  kind: z.enum(DOCUMENT_KINDS),
  name: labelField.optional(),
  fileKey: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploadState: z.literal('uploaded').default('uploaded'),
});

/** Who added it, and when. */
const derived = mergeOrigin.extend({officerId: idField.optional(), at: instantField.optional()});

export type Document = Stored<typeof documentSchema, typeof derived>;

/** A file's name, without its extension, as a document's. */
export const documentNameOf = (fileName = '') =>
  labelField.safeParse(fileName.replace(/\.\w{3,4}$/, '').slice(0, TEXT_LIMITS.name)).data;

/** The fields of other records that name a document. */
export const DOCUMENT_FIELDS = ['photoDocId', 'scanDocId'];

export function detachDocument({id, clientId}: Document, book: Book) {
  if (book.get('client', clientId)?.photoDocId === id) {
    book.patch('client', clientId, {photoDocId: undefined});
  }
  for (const scanned of book.find('identifier', 'clientId', clientId)) {
    if (scanned.scanDocId === id) book.patch('identifier', scanned.id, {scanDocId: undefined});
  }
}

/** An upload creates the record, so that it never names a file that the server lacks. */
export const clientDocument: Entity<Document> = {
  schema: documentSchema,
  derived,
  parent: ofClient,
  rights: forBothRoles<Document>({delete: true}),
  references: {clientId: 'client'},
  effects({record}, {book, actor, at}) {
    if (record.deleted) detachDocument(record, book);
    else book.patch('document', record.id, {officerId: actor.id, at});
  },
};
