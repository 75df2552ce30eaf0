import {z} from 'zod';
import {ENTITY_NAMES, entityOf} from '../entities';
import {problemParamsSchema} from '../problems/problem';
import {changeBodySchema, CONFLICT_CODES, SYNC_LIMITS} from '../records/change';
import {fieldsSchema, idField} from '../records/fields';
import type {AnyRecord, EntityName, Records} from '../records/record';

/** The days for which a phone holds history: postings and, in this app, sheets and visits too. */
export const POSTING_DAYS = 60;
export const POSTING_ENTITIES = ['collectionEntry', 'ledgerLine'] as const;

const entityField = z.enum(ENTITY_NAMES);

export const changeSchema = z.object({id: idField, entity: entityField, ...changeBodySchema.shape});

const rowSchema = z
  .object({entity: entityField, id: z.string(), version: z.int(), data: fieldsSchema})
  .describe('Row: a record as the server holds it.');

const acceptedSchema = z.object({
  id: z.string(),
  status: z.literal('ok'),
  version: z.int(),
  review: z.literal(true).optional(),
  ignored: z.array(z.string()).optional().describe('Under protocol 1: unknown payload fields.'),
});

const conflictSchema = z.object({
  id: z.string(),
  status: z.literal('conflict'),
  code: z.enum(CONFLICT_CODES),
  record: rowSchema.optional(),
  by: z.string().optional().describe('The officer who last changed `record`.'),
  at: z.int().optional().describe('When `record` was last changed.'),
});

const rejectedSchema = z.object({
  id: z.string(),
  status: z.literal('rejected'),
  code: z.string(),
  error: z.string(),
  field: z.string().optional(),
  params: problemParamsSchema.optional().describe('The values that `error` is worded from.'),
});

const resultSchema = z
  .union([acceptedSchema, conflictSchema, rejectedSchema])
  .describe('Result: the answer to one change.');

const proofsSchema = z.object({
  checkpoint: z.string().optional().describe('For a phone to keep: how far the branch has come.'),
  proofs: z.array(z.string()).optional().describe('For a phone to hand in after a restore.'),
});

export const pushRequestSchema = z.object({
  changes: z.array(changeSchema),
  epoch: z.string().max(64).optional(),
  keepsProofs: z
    .boolean()
    .optional()
    .describe('For phones alone: a restored server waits for the sender to bring this work back.'),
});

export const pushReplySchema = proofsSchema.extend({
  results: z.array(resultSchema),
  epoch: z.string(),
});

export const pullRequestSchema = z.object({
  since: z.string().max(SYNC_LIMITS.cursorLength).optional(),
  kept: z
    .string()
    .regex(/^[\w.-]{0,2000}$/)
    .optional()
    .describe('For phones: asks for proofs, and names those lately stored, separated by dots.'),
  history: z
    .literal('recent')
    .optional()
    .describe("Leaves out old sheets and visits and, for an administrator, others' collections."),
});

export const pullReplySchema = proofsSchema.extend({
  records: z.array(rowSchema),
  removed: z.array(rowSchema.pick({entity: true, id: true})),
  cursor: z.string(),
  more: z.boolean(),
  epoch: z.string(),
  historyFrom: z
    .string()
    .describe('A phone drops entries and ledger lines posted before this day.'),
  collectionsFrom: z
    .string()
    .optional()
    .describe("With `history`, for an administrator: others' collections begin on this day."),
  isRecovering: z.literal(true).optional().describe('A restored server still awaits earlier work.'),
  progress: z
    .object({done: z.int(), total: z.int(), todayReady: z.boolean()})
    .describe("How many centers are downloaded, and whether today's are all among them."),
});

export type Row = z.output<typeof rowSchema>;
export type Conflict = z.output<typeof conflictSchema>;
export type Rejected = z.output<typeof rejectedSchema>;
export type Result = z.output<typeof resultSchema>;
export type Proofs = z.output<typeof proofsSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullReply = z.output<typeof pullReplySchema>;

/** A whole record, as replies outside sync carry it. */
export function recordSchemaOf<Name extends EntityName>(entity: Name) {
  const {schema, derived} = entityOf(entity);
  const whole: z.ZodType = schema.extend({id: idField, version: z.int(), ...derived?.shape});
  return whole as z.ZodType<Records[Name]>;
}

export const toRow = (entity: EntityName, {id, version, deleted, ...data}: AnyRecord): Row => ({
  entity,
  id,
  version,
  data,
});

export const fromRow = ({id, version, data}: Row): AnyRecord => ({id, version, ...data});
