import {z} from 'zod';
import {idField} from '../records/fields';
import {SYNC_LIMITS} from '../records/change';

/** A phone keeps what the server has taken, and its proofs, for this long. */
export const KEEP_DAYS = 30;

export const RECOVERY_LIMITS = {proofsPerRequest: 200, idsPerRequest: 2000};

export const RECOVERY_PATHS = {
  handIn: '/sync/recovery',
  standing: '/recovery',
  proceed: '/recovery/proceed',
} as const;

const PROOF_ID_LENGTH = 16;

/** A proof is opaque to a phone, but for its start, which names it. */
export const proofIdOf = (proof: string) => proof.slice(0, PROOF_ID_LENGTH);

export const recoveryRequestSchema = z.object({
  proofs: z.array(z.string()).max(RECOVERY_LIMITS.proofsPerRequest).optional(),
  changes: z
    .array(z.unknown())
    .max(SYNC_LIMITS.changesPerPush)
    .optional()
    .describe('Whole units. Those that no proof vouches for are ignored.'),
  sentIds: z
    .array(idField)
    .max(RECOVERY_LIMITS.idsPerRequest)
    .optional()
    .describe('Ids of changes, to learn which the server lacks.'),
});

export const recoveryReplySchema = z.object({
  epoch: z.string(),
  isRecovering: z.boolean().describe('Whether work from before the restore is still awaited.'),
  wantedPushes: z.array(z.string()).describe("This officer's pushes whose changes are awaited."),
  lackingIds: z.array(z.string()).describe('Those of `sentIds` that have no answer.'),
  lackingFiles: z.array(z.string()).describe("This officer's documents that have no file."),
});

export const recoveryStandingSchema = z.object({
  awaitedOfficerIds: z.array(z.string()).describe('Those with a phone that has yet to return.'),
  waiting: z
    .array(z.object({officerId: z.string(), saves: z.int(), cash: z.number()}))
    .describe('What has returned, and waits for earlier work.'),
});

export type RecoveryRequest = z.output<typeof recoveryRequestSchema>;
export type RecoveryReply = z.output<typeof recoveryReplySchema>;
export type RecoveryStanding = z.output<typeof recoveryStandingSchema>;
