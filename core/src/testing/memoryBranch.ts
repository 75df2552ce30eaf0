import type {Branch} from '../branch/branch';
import {type AppliedStep, applyChange, checkUnit} from '../records/apply';
import {Book} from '../records/book';
import {emptyBook} from '../entities';
import type {Change} from '../records/change';
import {checkRights, parsePayload} from '../protocol/payload';
import type {Context, Refusal} from '../records/entity';
import type {EntityName, Fields} from '../records/record';
import {HOME, newClient} from './newClient';

export const BRANCH: Branch = {
  id: 'branch-gaya',
  name: 'Gaya',
  country: 'IN',
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
};

/** Wednesdays, on which `CENTER` meets. */
export const [LAST_WEEK, TODAY, NEXT_WEEK] = ['2027-03-03', '2027-03-10', '2027-03-17'];

export const ADMIN = {id: 'admin-priya', role: 'admin'} as const;
export const OFFICER = {id: 'officer-ravi', role: 'officer'} as const;
export const [CENTER, OTHER_CENTER, PRODUCT] = [
  'center-rampur',
  'center-belaganj',
  'product-weekly',
];

export const idsOf = (name: string) => ({
  clientId: `client-${name}`,
  loanAccountId: `loan-of-${name}`,
  savingsAccountId: `savings-${name}`,
});

export type Edit = Pick<Change, 'op' | 'entity' | 'recordId' | 'payload'>;

const editor =
  (op: Edit['op']) =>
  (entity: EntityName, recordId: string, payload?: Fields): Edit => ({
    op,
    entity,
    recordId,
    payload,
  });

export const [create, update, remove] = [editor('create'), editor('update'), editor('delete')];

/** Sound fields, for a test to vary. */
export const FIELDS = {
  center: {name: 'Rampur', officerId: OFFICER.id, meetingWeekday: 3, meetingTime: '09:30'},
  client: {lastName: 'Rao', dateOfBirth: '1990-01-01', gender: 'female', centerId: CENTER},
  address: HOME,
  loanProduct: {
    ...{name: 'Weekly', annualRatePct: 0, frequency: 'weekly', feePct: 1},
    ...{minAmount: 500, maxAmount: 5000, minTerm: 4, maxTerm: 20},
  },
  loanAccount: {productId: PRODUCT, principal: 1000, termCount: 10},
};

export const onboarding = (name: string, fields?: Fields, address?: Fields) =>
  newClient(
    [idsOf(name).clientId, `card-of-${name}`, `home-of-${name}`],
    {...FIELDS.client, firstName: name, ...fields},
    {type: 'voterId', value: `${name}4821`},
    address,
  );

/** A sheet of `CENTER` with these rows, whose ids are `row-DATE-0` and so on. */
export function sheetOf(meetingDate: string, ...rows: Fields[]): Edit[] {
  const sheetId = `sheet-${meetingDate}`;
  const blank = {sheetId, dueAmount: 0, collectedAmount: 0, attended: true};
  return [
    create('collectionSheet', sheetId, {centerId: CENTER, meetingDate}),
    ...rows.map((row, at) =>
      create('collectionEntry', `row-${meetingDate}-${at}`, {...blank, ...row}),
    ),
  ];
}

/** Records are immutable, so every branch starts from the same ones. */
let startingBook: Book | undefined;

/**
 * The rules over a book in memory, with no server or store. Asha and Bina each owe 1,000 at 100 a
 * week, first due `TODAY`. Asha and Devi save 20 a week. Gita is active and has no account.
 */
export class MemoryBranch {
  readonly book = emptyBook();
  private changeCount = 0;

  constructor() {
    if (!startingBook) {
      this.populate();
      this.changeCount = 0;
      startingBook = emptyBook();
      startingBook.absorb(this.book);
    }
    this.book.absorb(startingBook);
  }

  private populate() {
    for (const {id, role} of [ADMIN, OFFICER]) {
      this.book.put('officer', {id, role, version: 1, name: id, active: true});
    }
    const centers = [
      create('center', CENTER, FIELDS.center),
      create('center', OTHER_CENTER, {...FIELDS.center, name: 'Belaganj'}),
    ];
    this.save([create('loanProduct', PRODUCT, FIELDS.loanProduct), ...centers], {today: LAST_WEEK});
    for (const name of ['asha', 'bina', 'devi', 'gita']) {
      const {clientId, loanAccountId, savingsAccountId} = idsOf(name);
      this.save(onboarding(name));
      this.save([update('client', clientId, {status: 'active'})]);
      const account = create('savingsAccount', savingsAccountId, {clientId, meetingAmount: 20});
      if (name === 'asha' || name === 'devi') this.save([account], {today: LAST_WEEK});
      if (name === 'asha' || name === 'bina') this.lend(clientId, loanAccountId);
    }
  }

  /** The administrator's, on the server, `TODAY`, unless `setting` says otherwise. */
  context(setting?: Partial<Context>): Context {
    const today = setting?.today ?? TODAY;
    const at = Date.parse(`${today}T04:30Z`);
    return {
      book: this.book,
      branch: BRANCH,
      actor: ADMIN,
      at,
      receivedAt: at,
      today,
      onServer: true,
      ...setting,
    };
  }

  /** Judges one unit. It is saved unless it is refused. */
  attempt(edits: readonly Edit[], setting?: Partial<Context>): Refusal | undefined {
    const context = this.context({...setting, book: new Book(this.book)});
    const steps: AppliedStep[] = [];
    for (const edit of edits) {
      const current = context.book.peek(edit.entity, edit.recordId);
      const {payload, problems} = parsePayload(edit, BRANCH);
      const [id, baseVersion] = [`change-${++this.changeCount}`, current?.version ?? 0];
      const change = {...edit, id, payload, baseVersion, at: context.at};
      const problem = problems[0] ?? checkRights(change, context.actor.role, current);
      if (problem) return problem;
      const step = applyChange(change, context);
      if (step) steps.push(step);
    }
    const refusal = checkUnit(steps, context)?.refusal;
    if (!refusal) this.book.absorb(context.book);
    return refusal;
  }

  save(edits: readonly Edit[], setting?: Partial<Context>): void {
    const refusal = this.attempt(edits, setting);
    if (refusal) throw new Error(JSON.stringify(refusal));
  }

  /** Pays out 1,000, to be repaid at 100 a week. */
  lend(clientId: string, loanId: string, today = LAST_WEEK): void {
    this.save([create('loanAccount', loanId, {...FIELDS.loanAccount, clientId})], {today});
    this.save([update('loanAccount', loanId, {status: 'approved'})], {today});
    this.save([update('loanAccount', loanId, {status: 'disbursed', disbursedOn: today})], {today});
  }
}
