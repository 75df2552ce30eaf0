import {z} from 'zod';
import type {Change} from '../records/change';
import {freeId} from '../records/freeId';
import {checkCashDecision, noteCashDecision} from './cashDecision';
import {markCashInReview} from './cashInReview';
import {checkDecision, recordDecision} from './decision';
import {type HeldChange, type Outline, outlineOf, UNIT_KINDS} from './heldChanges';
import {type Context, type Entity, fieldsExcept} from '../records/entity';
import {
  amountField,
  idField,
  instantField,
  jsonField,
  lineField,
  type Stored,
} from '../records/fields';

const REVIEW_KINDS = [
  ...UNIT_KINDS,
  /** Cash above what a loan owed. */
  'overpayment',
  /** Cash for a client who has moved away, or for an account that is closed or unknown. */
  'staleRow',
  /** A client's rows on a duplicate sheet, whose cash differs from the first sheet's. */
  'differingRow',
  /** An officer's cash that is dated before its loan was paid out. */
  'beforeLoan',
  /** An officer's cash that reached the server long after its meeting. */
  'lateCash',
] as const;

export const reviewItemSchema = z.object({
  status: z.enum(['open', 'applied', 'dismissed']),
  reason: lineField.optional(),
  /** Applies differing rows beside the first sheet's, and not in their place. */
  countBoth: z.boolean().optional(),
  /** With a dismissal: whether the officer must still hand in the cash that is not posted. */
  stillOwed: z.boolean().optional(),
  /** What was decided. After a restore, the same rows may be held for another reason. */
  seenKind: z.enum(REVIEW_KINDS).optional(),
  /** What the decision on differing rows was based on: the client's posted cash and balances. */
  seenPosted: amountField.optional(),
  seenOwed: amountField.optional(),
  seenSaved: amountField.optional(),
});

const derived = z.object({
  kind: z.enum(REVIEW_KINDS),
  officerId: idField,
  at: instantField,
  /** What is held. Only administrators receive it: its officer may have lost access since. */
  work: jsonField<HeldChange[]>().optional(),
  outline: jsonField<Outline>().optional(),
  /** For a sheet's row or a payment: which one, and how much of its cash is held. */
  entryId: idField.optional(),
  heldAmount: amountField.optional(),
  /** What the item adds to its officer's cash in hand. One that 0.1.0 stored has none. */
  countedCash: amountField.optional(),
  decidedBy: idField.optional(),
  decidedAt: instantField.optional(),
});

/** Its id is that of the first change that it holds. */
export type ReviewItem = Stored<typeof reviewItemSchema, typeof derived>;

export function holdForReview(
  kind: ReviewItem['kind'],
  work: [Change, ...Change[]],
  context: Context,
  row?: Pick<ReviewItem, 'entryId' | 'heldAmount'>,
) {
  const {book, actor, at, onServer} = context;
  const {id} = work[0];
  if (!onServer && book.get('reviewItem', id)) return;
  book.put('reviewItem', {
    id: freeId(book, 'reviewItem', id),
    version: 1,
    status: 'open',
    kind,
    officerId: actor.id,
    at,
    work,
    outline: outlineOf(work),
    ...row,
  });
  markCashInReview(work, context);
}

export const reviewItem: Entity<ReviewItem> = {
  schema: reviewItemSchema,
  derived,
  parent: ({officerId}) => ({entity: 'officer', id: officerId}),
  rights: {admin: {update: fieldsExcept(reviewItemSchema)}},
  check: (step, context) =>
    checkDecision(step, context.book) ?? checkCashDecision(step.record, context),
  effects({record}, context) {
    recordDecision(record, context);
    noteCashDecision(record, context);
  },
};
