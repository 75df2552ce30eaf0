import {changeSchema, CONFLICT_CODES, SYNC_LIMITS} from '@field/core/changes/change';
import {z} from 'zod';

const {entity} = changeSchema.shape;

const row = z
  .object({entity, id: z.string(), version: z.int(), data: z.record(z.string(), z.unknown())})
  .describe('Row: a record as the server holds it.');

const result = z
  .union([
    z.object({
      id: z.string(),
      status: z.literal('ok'),
      version: z.int(),
      review: z.literal(true).optional(),
      ignored: z.array(z.string()).optional(),
    }),
    z.object({
      id: z.string(),
      status: z.literal('conflict'),
      code: z.enum(CONFLICT_CODES),
      record: row.optional(),
      by: z.string().optional(),
      at: z.int().optional(),
    }),
    z.object({
      id: z.string(),
      status: z.literal('rejected'),
      code: z.string(),
      error: z.string(),
      field: z.string().optional(),
    }),
  ])
  .describe('Result: the answer to one change.');

/** Described but not checked here: a bad change rejects its own unit, never the request. */
const change = z.unknown().meta({
  ...(z.toJSONSchema(changeSchema, {io: 'input', target: 'openapi-3.0'}) as object),
  description: 'Change: one create, update or delete. Its `id` makes a repeat harmless.',
});

export const pushRequest = z.object({
  changes: z.array(change).max(SYNC_LIMITS.changesPerPush),
  epoch: z.string().max(64).optional(),
  keepsProofs: z
    .boolean()
    .optional()
    .describe('For phones alone: a restored server waits for the sender to bring this work back.'),
});

const proofs = {
  checkpoint: z.string().optional().describe('For a phone to keep: how far the branch has come.'),
  proofs: z
    .array(z.string())
    .optional()
    .describe('For a phone to keep, and hand in after a restore.'),
};

export const pushReply = z.object({results: z.array(result), epoch: z.string(), ...proofs});

export const pullQuery = z.object({
  since: z.string().max(SYNC_LIMITS.cursorLength).optional(),
  kept: z
    .string()
    .regex(/^[\w.-]{0,2000}$/)
    .optional()
    .describe('For phones: asks for proofs, and names those lately stored, separated by dots.'),
});

export const pullReply = z.object({
  records: z.array(row),
  removed: z.array(z.object({entity, id: z.string()})),
  cursor: z.string(),
  more: z.boolean(),
  epoch: z.string(),
  historyFrom: z.string(),
  isRecovering: z.literal(true).optional(),
  ...proofs,
  progress: z.object({done: z.int(), total: z.int(), todayReady: z.boolean()}),
});
