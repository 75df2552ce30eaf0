import {z} from 'zod';
import type {Book} from '../records/book';
import {ofClient} from '../ownership';
import {type Entity, forBothRoles} from '../records/entity';
import {idField, type Stored} from '../records/fields';

export const DOCUMENT_KINDS = ['photo', 'idScan', 'agreement', 'other'] as const;

export const documentSchema = z.object({
  clientId: idField,
  kind: z.enum(DOCUMENT_KINDS),
  fileKey: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploadState: z.literal('uploaded').default('uploaded'),
});

export type Document = Stored<typeof documentSchema>;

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
  parent: ofClient,
  rights: forBothRoles<Document>({delete: true}),
  references: {clientId: 'client'},
  effects({record}, {book}) {
    if (record.deleted) detachDocument(record, book);
  },
};
