import {z} from 'zod';
import {isNonCash, NON_CASH_KINDS} from './balances';
import {checkBalances, entryIdOf, type NewLine, reversalKey, reversalOf, writeLine} from './ledger';
import {PAYMENT_METHODS} from './payment';
import {
  checkMethod,
  checkNamesAccounts,
  checkPaymentDate,
  holdsExcess,
  isOfficersPayment,
  postOrHoldPayment,
} from './paymentRules';
import {checkRelief, withWriteOffAmount} from './relief';
import {noteCorrection} from '../collections/sheetAmendments';
import type {Problem} from '../problems/problem';
import {dayOf} from '../values/dates';
import {ofClient} from '../ownership';
import {checkNotFuture, type Context, type Entity, type Step} from '../records/entity';
import {
  amountField,
  dateField,
  idField,
  labelField,
  lineField,
  type Stored,
} from '../records/fields';

const LEDGER_KINDS = [
  'disbursement',
  'collection',
  'payment',
  'withdrawal',
  'reversal',
  ...NON_CASH_KINDS,
] as const;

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
  reversesKind: z.enum(LEDGER_KINDS).optional(),
  /** The reversed line whose right amounts this one posts. */
  correctsId: idField.optional(),
  reason: lineField.optional(),
  /** Of a payment. One that has none is cash. */
  method: z.enum(PAYMENT_METHODS).optional(),
  reference: labelField.optional(),
});

/** `centerId` and `officerId` say whose collection totals the line counts towards. */
const derived = z.object({
  feeAmount: amountField.optional(),
  /** The part of `loanAmount` that is a recovery, and so does not come off the outstanding. */
  recoveredAmount: amountField.optional(),
  /** The entry whose cash this is, where the line does not have that entry's id. */
  heldFromId: idField.optional(),
  referenceKey: z.string().optional(),
  /** It is in no officer's cash in hand: an administrator posted it, or it is of cash from 0.1.0. */
  isBranchCash: z.boolean().optional(),
  centerId: idField.optional(),
  officerId: idField,
  /** The day on which the server took it. */
  postedOn: dateField,
  /** Rises with each line of an account. Lines stored by 0.1.0 have none. */
  sequence: z.int().optional(),
});

/** A collection has its entry's id and a disbursement its loan's, unless that id was taken. */
export type LedgerLine = Stored<typeof ledgerLineSchema, typeof derived>;

function checkReversal(line: LedgerLine, context: Context): Problem | undefined {
  const original = originalOf(line, context);
  if (original?.clientId !== line.clientId) return {code: 'notFound', field: 'reversesId'};
  if (original.kind === 'reversal' || original.kind === 'disbursement') {
    return {code: 'notReversible'};
  }
  return context.book.rivalOf('ledgerLine', line) ? {code: 'alreadyReversed'} : undefined;
}

function checkMovement(line: LedgerLine, {book, today}: Context): Problem | undefined {
  const {kind, clientId, correctsId, loanAmount, savingsAmount} = line;
  if (line.reversesId ?? line.reversesKind) return {code: 'invalid', field: 'reversesId'};
  const [reversal] = correctsId
    ? book.find('ledgerLine', 'uniqueKey', reversalKey(correctsId))
    : [];
  if (correctsId && reversal?.clientId !== clientId) return {code: 'notFound', field: 'correctsId'};
  if (reversal && isNonCash(line) && !isNonCash(reversal)) return {code: 'invalid', field: 'kind'};
  if (kind === 'withdrawal' && loanAmount) return {code: 'invalid', field: 'loanAmount'};
  if (!loanAmount && !savingsAmount) {
    return {code: 'nothingToPost', field: line.loanAccountId ? 'loanAmount' : 'savingsAmount'};
  }
  const loan = book.get('loanAccount', line.loanAccountId);
  if ((loanAmount || loan) && (loan?.clientId !== clientId || !loan.disbursedOn)) {
    return {code: 'accountNotOpen', field: 'loanAccountId'};
  }
  // A correction may leave cash where it was, although no new line could put it there.
  const keeps = (field: keyof LedgerLine) => reversal?.[field] && reversal[field] === line[field];
  const isEarly = loan?.disbursedOn && line.date < loan.disbursedOn;
  if (isEarly && !(keeps('loanAccountId') && keeps('date'))) {
    return {code: 'beforeDisbursement', field: 'date'};
  }
  const savings = book.get('savingsAccount', line.savingsAccountId);
  const canSave = savings?.status === 'active' || keeps('savingsAccountId');
  if ((savingsAmount || savings) && (savings?.clientId !== clientId || !canSave)) {
    return {code: 'accountNotOpen', field: 'savingsAccountId'};
  }
  return checkNotFuture(line.date, today, 'date');
}

/** The first day whose savings balance a line lowers, of those that the book has the lines for. */
function firstDayToCheck(
  {date, savingsAccountId, savingsAmount = 0}: LedgerLine,
  {book, branch, today, onServer, historyFrom = onServer ? '' : today}: Context,
) {
  if (savingsAmount >= 0) return undefined;
  const openedAt = book.get('savingsAccount', savingsAccountId)?.openedAt ?? 0;
  const lacksLines = date < historyFrom && dayOf(openedAt, branch.timeZone) < historyFrom;
  const day = lacksLines ? historyFrom : date;
  // A phone has no line dated after today, so it need not read its history to know that.
  return onServer || day < today ? day : undefined;
}

function check({change, record}: Step<LedgerLine>, context: Context): Problem | undefined {
  const {kind, reason} = record;
  if (kind === 'collection' || kind === 'disbursement') return {code: 'forbidden', field: 'kind'};
  const isOfficers = isOfficersPayment(change, context);
  const needsReason = kind !== 'withdrawal' && kind !== 'opening' && !isOfficers;
  if (needsReason && !reason) return {code: 'required', field: 'reason'};
  return (
    (isOfficers ? checkPaymentDate(record, context) : undefined) ??
    checkMethod(change, context.book) ??
    (holdsExcess(change, context)
      ? checkNamesAccounts({...change.payload})
      : checkPosting(record, context))
  );
}

function checkPosting(record: LedgerLine, context: Context): Problem | undefined {
  if (context.book.get('client', record.clientId)?.status === 'closed') {
    return {code: 'clientNotActive'};
  }
  const checkKind = record.kind === 'reversal' ? checkReversal : checkMovement;
  const date = firstDayToCheck(record, context);
  return (
    checkKind(record, context) ??
    checkRelief(record, context.book) ??
    checkBalances(context.book, {...record, date})
  );
}

/**
 * A correction stays the cash of the officer, center and sheet row that it mends, and keeps its
 * method. That of a line which moved no cash keeps its kind, whichever it names.
 */
function originOf(corrected: LedgerLine | undefined) {
  if (!corrected) return undefined;
  const {centerId, officerId, kind, method, reference} = corrected;
  const heldFromId = entryIdOf(corrected);
  return {
    centerId,
    officerId,
    ...(heldFromId && {heldFromId}),
    ...(reference && {method, reference}),
    ...(isNonCash(corrected) && {kind}),
  };
}

const signed = (line: NewLine): NewLine =>
  line.kind === 'withdrawal' && line.savingsAmount
    ? {...line, savingsAmount: -line.savingsAmount}
    : line;

/** A reversal may describe its original, for a phone that replays it and does not hold that line. */
function originalOf(reversal: LedgerLine, {book, onServer}: Context): NewLine | undefined {
  const {reversesId: id, reversesKind: kind} = reversal;
  const described = !onServer && id && kind ? signed({...reversal, id, kind}) : undefined;
  return book.get('ledgerLine', id) ?? described;
}

function post({record}: Step<LedgerLine>, context: Context) {
  if (record.kind === 'reversal') {
    const original = originalOf(record, context);
    if (original) writeLine(context, {...reversalOf(original, record), clientId: record.clientId});
    return;
  }
  const corrected = context.book.get('ledgerLine', record.correctsId);
  const line = withWriteOffAmount({...record, ...originOf(corrected)}, context.book);
  writeLine(context, signed(line));
}

export const ledgerLine: Entity<LedgerLine> = {
  schema: ledgerLineSchema,
  derived,
  parent: ofClient,
  rights: {
    admin: {create: true},
    officer: {
      create: true,
      createsOnly: {
        kind: 'payment',
        reversesId: undefined,
        reversesKind: undefined,
        correctsId: undefined,
      },
    },
  },
  references: {
    clientId: 'client',
    loanAccountId: 'loanAccount',
    savingsAccountId: 'savingsAccount',
  },
  uniqueKey: ({id, reversesId}) => (reversesId ? reversalKey(reversesId) : id),
  check,
  effects(step, context) {
    (holdsExcess(step.change, context) ? postOrHoldPayment : post)(step, context);
    noteCorrection(step.record, context);
  },
};
