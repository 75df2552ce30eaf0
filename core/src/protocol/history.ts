import {z} from 'zod';
import {idField, instantField} from '../records/fields';

/** The records whose changes make up a client's or a center's history. */
export const HISTORY_OF = {
  client: ['client', 'identifier', 'address'],
  center: ['center', 'group', 'meetingChange'],
} as const;

export type HistorySubject = keyof typeof HISTORY_OF;

export const HISTORY_PAGE_SIZE = 30;

const fields = z.record(z.string(), z.unknown());

const entrySchema = z.object({
  /** The change's id. */
  id: idField,
  entity: z.enum([...HISTORY_OF.client, ...HISTORY_OF.center]),
  op: z.enum(['create', 'update', 'delete']),
  officerId: idField,
  at: instantField,
  /** The record as the change left it, or as a delete found it. */
  record: fields,
  /** The values that an update replaced, with `null` for those that were not set. */
  former: fields.optional(),
});

export const historyPageSchema = z.object({
  /** Newest first. */
  entries: z.array(entrySchema),
  /** The `before` of the next page, if there is one. */
  older: z.int().optional(),
});

export type HistoryEntry = z.infer<typeof entrySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
