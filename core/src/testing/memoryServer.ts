import {enterCash} from '../cash/enterCash';
import {parsePayload} from '../protocol/payload';
import {applyChange, checkUnit} from '../records/apply';
import {Book} from '../records/book';
import type {Change} from '../records/change';
import type {Context, Refusal} from '../records/entity';
import type {Fields} from '../records/record';
import {holdUnit} from '../review/hold';
import {releaseApplied} from '../review/release';
import {
  ADMIN,
  BRANCH,
  create,
  type Edit,
  idsOf,
  MemoryBranch,
  OFFICER,
  sheetOf,
  TODAY,
  update,
} from './memoryBranch';

type Unit = [Change, ...Change[]];
type Edits = Edit | readonly Edit[];

/** Each client with just the accounts that she has. */
export const ASHA = idsOf('asha');
export const BINA = {...idsOf('bina'), savingsAccountId: undefined};
export const DEVI = {...idsOf('devi'), loanAccountId: undefined};
export const GITA = {clientId: idsOf('gita').clientId};

export const cash = (collectedAmount: number, savingsAmount = 0) => ({
  collectedAmount,
  savingsAmount,
});

/** A further sheet of today's meeting, whose ids end in `suffix`. */
export const sheetAgain = (suffix: string, ...rows: Fields[]): Edit[] =>
  sheetOf(TODAY, ...rows).map(edit => ({
    ...edit,
    recordId: edit.recordId + suffix,
    payload: {...edit.payload, sheetId: `sheet-${TODAY}${suffix}`},
  }));

/** Asha's, today, unless the fields say otherwise. */
export const payment = (fields: Fields, id = 'payment-1') =>
  create('ledgerLine', id, {...ASHA, kind: 'payment', date: TODAY, ...fields});

export const reversal = (reversesId: string, clientId = ASHA.clientId) =>
  create('ledgerLine', `${reversesId}-undone`, {
    ...{clientId, reversesId},
    ...{kind: 'reversal', date: TODAY, reason: 'Slip'},
  });

/** A branch that takes units as the server does: with review, and each officer's cash in hand. */
export class MemoryServer extends MemoryBranch {
  private idCount = 100;
  readonly newId = () => `made-id-${++this.idCount}`;

  /** The officer's, unless `setting` says otherwise. It is saved unless it is refused. */
  judge(edits: Edits, setting?: Partial<Context>): Refusal | undefined {
    return this.receive(edits, setting, (unit, context) => {
      const steps = unit.flatMap(change => applyChange(change, context) ?? []);
      return (
        checkUnit(steps, context)?.refusal ??
        releaseApplied(unit, context, () => this.newId).refused?.problem
      );
    });
  }

  take(edits: Edits, setting?: Partial<Context>): void {
    const refusal = this.judge(edits, setting);
    if (refusal) throw new Error(JSON.stringify(refusal));
  }

  /** Holds a whole unit as the review item with this id. */
  hold(id: string, edits: Edits, setting?: Partial<Context>): void {
    this.receive(edits, setting, ([first, ...rest], context) => {
      holdUnit('leftBehind', [{...first, id}, ...rest], context);
      return undefined;
    });
  }

  get openItems() {
    return this.book.find('reviewItem', 'status', 'open');
  }

  decide(status: string, fields?: Fields, id = this.openItems[0]?.id ?? ''): Refusal | undefined {
    const decision = update('reviewItem', id, {status, reason: 'Checked', ...fields});
    return this.judge(decision, {actor: ADMIN});
  }

  /** What the loan owes and the savings account holds. */
  balancesOf({loanAccountId, savingsAccountId}: Partial<typeof ASHA>) {
    return [
      this.book.get('loanAccount', loanAccountId)?.outstanding,
      this.book.get('savingsAccount', savingsAccountId)?.balance,
    ];
  }

  private receive(
    edits: Edits,
    setting: Partial<Context> | undefined,
    handle: (unit: Unit, context: Context) => Refusal | undefined,
  ) {
    const context = this.context({actor: OFFICER, ...setting, book: new Book(this.book)});
    const unit = [edits].flat().map((edit): Change => {
      const {payload, problems} = parsePayload(edit, BRANCH);
      if (problems.length > 0) throw new Error(JSON.stringify(problems));
      const baseVersion = this.book.peek(edit.entity, edit.recordId)?.version ?? 0;
      return {id: this.newId(), baseVersion, ...edit, payload};
    }) as Unit;
    const refusal = handle(unit, context);
    if (refusal) return refusal;
    enterCash(unit, this.book, context, () => this.newId);
    this.book.absorb(context.book);
    return undefined;
  }
}
