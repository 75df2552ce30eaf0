import {type Kysely, sql} from 'kysely';
import type {Engine} from '../database';
import {type Columns, createTable, type TableShape} from './createTable';

const PIN: Columns = {lat: 'real?', lng: 'real?', accuracyM: 'real?'};
const OF_CLIENT = {clientId: 'client'};

const inBranch = (columns: string[]) => columns.map(column => ['branchId', column]);

/** `lookups` are the columns that records are found by. */
const recordTable = (
  columns: Columns,
  references: Record<string, string> = {},
  lookups: string[] = [],
): TableShape => ({
  columns: {
    branchId: 'text',
    id: 'text',
    version: 'int',
    deleted: 'flag',
    changedBy: 'text',
    changedAt: 'int',
    ...columns,
  },
  key: ['branchId', 'id'],
  references,
  indexes: inBranch(lookups),
  unique: inBranch('uniqueKey' in columns ? ['uniqueKey'] : []),
});

// prettier-ignore
const TABLES: Record<string, TableShape> = {
  branch: {
    columns: {
      id: 'text', name: 'text', country: 'text', currency: 'text', timeZone: 'text', seq: 'int',
      epoch: 'text',
    },
    key: ['id'],
  },
  officer: recordTable({name: 'text', role: 'text', active: 'flag'}),
  loanProduct: recordTable({
    name: 'text', annualRatePct: 'real', minAmount: 'int', maxAmount: 'int', minTerm: 'int',
    maxTerm: 'int', frequency: 'text', feePct: 'real', active: 'flag',
  }),
  center: recordTable({
    name: 'text', meetingWeekday: 'int', meetingTime: 'text', meetingEveryWeeks: 'int?',
    firstMeetingOn: 'text?', scheduledSince: 'text', officerId: 'text', closed: 'flag?',
    village: 'text?', meetingPlace: 'text?', contactName: 'text?', contactPhone: 'text?',
    notes: 'text?', ...PIN, uniqueKey: 'text?',
  }, {officerId: 'officer'}, ['officerId']),
  group: recordTable(
    {centerId: 'text', name: 'text', leaderClientId: 'text?'},
    {centerId: 'center'},
  ),
  client: recordTable({
    firstName: 'text', lastName: 'text', displayName: 'text', dateOfBirth: 'text',
    birthDateEstimated: 'flag?', gender: 'text', phone: 'text?', status: 'text',
    closeReason: 'text?', centerId: 'text', groupId: 'text?', photoDocId: 'text?',
    createdBy: 'text', updatedAt: 'int',
  }, {centerId: 'center', groupId: 'group', createdBy: 'officer'}, ['centerId', 'groupId']),
  identifier: recordTable({
    clientId: 'text', type: 'text', label: 'text?', value: 'text', expiry: 'text?',
    scanDocId: 'text?', unverified: 'flag?', uniqueKey: 'text?',
  }, OF_CLIENT, ['clientId']),
  address: recordTable({
    clientId: 'text', type: 'text', line: 'text?', landmark: 'text?', village: 'text',
    district: 'text', isPrimary: 'flag', ...PIN,
  }, OF_CLIENT, ['clientId']),
  familyMember: recordTable({
    clientId: 'text', name: 'text', relation: 'text', dateOfBirth: 'text?', occupation: 'text?',
    isDependent: 'flag',
  }, OF_CLIENT),
  document: recordTable({
    clientId: 'text', kind: 'text', fileKey: 'text', mime: 'text', sizeBytes: 'int',
    uploadState: 'text',
  }, OF_CLIENT, ['fileKey']),
  loanAccount: recordTable({
    clientId: 'text', productId: 'text', principal: 'int', termCount: 'int', purpose: 'text?',
    status: 'text', disbursedOn: 'text?', rejectReason: 'text?', annualRatePct: 'real',
    frequency: 'text', feePct: 'real', appliedOn: 'text', installment: 'int', outstanding: 'int',
  }, {...OF_CLIENT, productId: 'loanProduct'}, ['clientId']),
  savingsAccount: recordTable(
    {clientId: 'text', status: 'text', meetingAmount: 'int?', balance: 'int'},
    OF_CLIENT, ['clientId'],
  ),
  collectionSheet: recordTable({
    centerId: 'text', meetingDate: 'text', status: 'text', submittedAt: 'int', officerId: 'text',
    dueTotal: 'int', collectedTotal: 'int', savingsTotal: 'int', rowCount: 'int',
    presentCount: 'int', mergedInto: 'text?', uniqueKey: 'text?',
  }, {centerId: 'center', officerId: 'officer'}),
  // A row's client and accounts are no foreign keys: cash for an unknown one is kept, for review.
  collectionEntry: recordTable({
    sheetId: 'text', clientId: 'text', loanAccountId: 'text?', savingsAccountId: 'text?',
    dueAmount: 'int', arrearsAmount: 'int?', collectedAmount: 'int', savingsAmount: 'int',
    attended: 'flag', postedOn: 'text',
  }, {sheetId: 'collectionSheet'}, ['sheetId']),
  ledgerLine: recordTable({
    clientId: 'text', kind: 'text', date: 'text', loanAccountId: 'text?', loanAmount: 'int?',
    savingsAccountId: 'text?', savingsAmount: 'int?', feeAmount: 'int?', reversesId: 'text?',
    reason: 'text?', heldFromId: 'text?', centerId: 'text?', officerId: 'text', postedOn: 'text',
    correctsId: 'text?', uniqueKey: 'text?',
  }, {
    ...OF_CLIENT, loanAccountId: 'loanAccount', savingsAccountId: 'savingsAccount',
    centerId: 'center', officerId: 'officer',
  }, ['clientId', 'date', 'heldFromId']),
  visit: recordTable({
    clientId: 'text?', centerId: 'text?', officerId: 'text', purpose: 'text', at: 'int',
    note: 'text?', ...PIN,
  }, {...OF_CLIENT, centerId: 'center', officerId: 'officer'}, ['at']),
  reviewItem: recordTable({
    kind: 'text', status: 'text', reason: 'text?', officerId: 'text', at: 'int', work: 'text',
    decidedBy: 'text?',
  }, {officerId: 'officer'}),
  scope: {
    columns: {branchId: 'text', id: 'text', number: 'int', seq: 'int'},
    key: ['branchId', 'id'],
    unique: inBranch(['number']),
  },
  feed: {
    columns: {
      branchId: 'text', scope: 'text', bundle: 'text', entity: 'text', id: 'text', firstSeq: 'int',
      seq: 'int', gone: 'flag', postedOn: 'text?',
    },
    key: ['branchId', 'bundle', 'entity', 'id', 'scope'],
    indexes: [['branchId', 'scope', 'seq', 'gone', 'firstSeq', 'postedOn']],
  },
  assignment: {
    columns: {branchId: 'text', officerId: 'text', centerId: 'text', fromSeq: 'int', toSeq: 'int?'},
    key: ['branchId', 'officerId', 'centerId', 'fromSeq'],
    references: {officerId: 'officer', centerId: 'center'},
  },
  change: {
    columns: {
      branchId: 'text', officerId: 'text', id: 'text', entity: 'text?', recordId: 'text?',
      op: 'text?', payload: 'text?', former: 'text?', result: 'text', held: 'flag',
      subjectId: 'text?', at: 'int', seq: 'int', position: 'int',
    },
    key: ['branchId', 'officerId', 'id'],
    references: {officerId: 'officer'},
    indexes: inBranch(['subjectId']),
  },
};

const APPEND_ONLY_LEDGER = {
  sqlite: ['update', 'delete'].map(
    verb => `create trigger ledger_no_${verb} before ${verb} on "ledgerLine"
      begin select raise(abort, 'The ledger is append-only'); end`,
  ),
  postgres: [
    `create function refuse_ledger_change() returns trigger language plpgsql
      as $$ begin raise exception 'The ledger is append-only'; end $$`,
    `create trigger ledger_append_only before update or delete on "ledgerLine"
      for each row execute function refuse_ledger_change()`,
  ],
};

export async function createRecords(db: Kysely<unknown>, engine: Engine) {
  for (const [name, shape] of Object.entries(TABLES)) await createTable(db, name, shape);
  for (const statement of APPEND_ONLY_LEDGER[engine]) await sql.raw(statement).execute(db);
}
