import {z} from 'zod';
import {checkBalances, postLine, reversalOf} from '../lending/ledger';
import type {Problem} from '../problems/problem';
import {checkNotFuture, type Context, type Entity, ofClient, type Step} from './entity';
import {amountField, dateField, idField, lineField, type Stored} from './fields';

const LEDGER_KINDS = ['disbursement', 'collection', 'payment', 'withdrawal', 'reversal'] as const;

/**
 * As stored, `loanAmount` comes off the loan's outstanding and `savingsAmount` adds to the balance,
 * and either may be negative. A change gives plain amounts, and its kind decides the sign.
 */
export const ledgerLineSchema = z.object({
  clientId: idField,
  kind: z.enum(LEDGER_KINDS),
  date: dateField,
  loanAccountId: idField.optional(),
  loanAmount: amountField.optional(),
  savingsAccountId: idField.optional(),
  savingsAmount: amountField.optional(),
  reversesId: idField.optional(),
  /** The reversed line whose right amounts this one posts. */
  correctsId: idField.optional(),
  reason: lineField.optional(),
});

/** `centerId` and `officerId` say whose collection totals the line counts towards. */
const derived = z.object({
  feeAmount: amountField.optional(),
  /** The entry whose cash this is, where it was posted by a review or a correction. */
  heldFromId: idField.optional(),
  centerId: idField.optional(),
  officerId: idField,
  postedOn: dateField,
});

/** A collection has its entry's id and a disbursement its loan's, so neither can post twice. */
export type LedgerLine = Stored<typeof ledgerLineSchema, typeof derived>;

function checkReversal(line: LedgerLine, {book}: Context): Problem | undefined {
  const original = book.get('ledgerLine', line.reversesId);
  if (original?.clientId !== line.clientId) return {code: 'notFound', field: 'reversesId'};
  if (original.kind === 'reversal' || original.kind === 'disbursement') {
    return {code: 'notReversible'};
  }
  return book.rivalOf('ledgerLine', line) ? {code: 'alreadyReversed'} : undefined;
}

function checkMovement(line: LedgerLine, {book, today}: Context): Problem | undefined {
  const {kind, clientId, loanAmount, savingsAmount} = line;
  if (line.reversesId) return {code: 'invalid', field: 'reversesId'};
  if (line.correctsId) {
    const [reversal] = book.find('ledgerLine', 'uniqueKey', reversalKey(line.correctsId));
    if (reversal?.clientId !== clientId) return {code: 'notFound', field: 'correctsId'};
  }
  if (kind === 'withdrawal' && loanAmount) return {code: 'invalid', field: 'loanAmount'};
  if (!loanAmount && !savingsAmount) {
    return {code: 'nothingToPost', field: line.loanAccountId ? 'loanAmount' : 'savingsAmount'};
  }
  const loan = book.get('loanAccount', line.loanAccountId);
  if ((loanAmount || loan) && (loan?.clientId !== clientId || !loan.disbursedOn)) {
    return {code: 'accountNotOpen', field: 'loanAccountId'};
  }
  if (!line.correctsId && loan?.disbursedOn && line.date < loan.disbursedOn) {
    return {code: 'beforeDisbursement', field: 'date'};
  }
  const savings = book.get('savingsAccount', line.savingsAccountId);
  if (
    (savingsAmount || savings) &&
    (savings?.clientId !== clientId || savings.status !== 'active')
  ) {
    return {code: 'accountNotOpen', field: 'savingsAccountId'};
  }
  return checkNotFuture(line.date, today, 'date');
}

function check({record}: Step<LedgerLine>, context: Context): Problem | undefined {
  const {kind, reason} = record;
  if (kind === 'collection' || kind === 'disbursement') return {code: 'forbidden', field: 'kind'};
  if (kind !== 'withdrawal' && !reason) return {code: 'required', field: 'reason'};
  if (context.book.get('client', record.clientId)?.status === 'closed') {
    return {code: 'clientNotActive'};
  }
  const checkKind = kind === 'reversal' ? checkReversal : checkMovement;
  return checkKind(record, context) ?? checkBalances(context.book, record);
}

/** A correction stays the cash of the officer, center and sheet row that it mends. */
function originOf(corrected: LedgerLine | undefined) {
  if (!corrected) return undefined;
  const {
    id,
    kind,
    centerId,
    officerId,
    heldFromId = kind === 'collection' ? id : undefined,
  } = corrected;
  return {centerId, officerId, ...(heldFromId && {heldFromId})};
}

function effects({record}: Step<LedgerLine>, context: Context) {
  if (record.kind === 'reversal') {
    const original = context.book.get('ledgerLine', record.reversesId);
    if (original) postLine(context, {...reversalOf(original, record), clientId: record.clientId});
    return;
  }
  const line = {...record, ...originOf(context.book.get('ledgerLine', record.correctsId))};
  if (line.kind === 'withdrawal' && line.savingsAmount) line.savingsAmount = -line.savingsAmount;
  postLine(context, line);
}

export const ledgerLine: Entity<LedgerLine> = {
  schema: ledgerLineSchema,
  derived,
  parent: ofClient,
  rights: {admin: {create: true}},
  references: {
    clientId: 'client',
    loanAccountId: 'loanAccount',
    savingsAccountId: 'savingsAccount',
  },
  uniqueKey: ({id, reversesId}) => (reversesId ? reversalKey(reversesId) : id),
  check,
  effects,
};

export const reversalKey = (lineId: string) => `reverses:${lineId}`;
