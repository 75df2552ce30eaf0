import {z} from 'zod';
import {fieldsSchema, idField, instantField} from './fields';
import type {EntityName} from './record';

export const SYNC_LIMITS = {changesPerPush: 2000, afterPerChange: 50, cursorLength: 12_000};

export const CONFLICT_CODES = [
  'version',
  'deleted',
  'duplicateIdentifier',
  'duplicateSheet',
] as const;
export type ConflictCode = (typeof CONFLICT_CODES)[number];

export const changeBodySchema = z.object({
  recordId: idField,
  op: z.enum(['create', 'update', 'delete']),
  payload: fieldsSchema.nullish(),
  baseVersion: z.int().min(0),
  // A clock that has gone wrong must not cost the change: the server then uses its own.
  at: instantField.optional().catch(undefined),
  unit: z.string().min(1).max(64).optional(),
  after: z.array(idField).max(SYNC_LIMITS.afterPerChange).optional(),
  former: fieldsSchema
    .optional()
    .describe('The values that it replaces. Sent where a restore may have reused `baseVersion`.'),
});

/** Some records hold changes, so inferring `entity` too would make the types circular. */
export type Change = {id: string; entity: EntityName} & z.output<typeof changeBodySchema>;

export const recordKey = (entity: EntityName, id: string) => `${entity}/${id}`;
