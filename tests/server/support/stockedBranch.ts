import {SETTINGS_ID} from '@field/core/branch/branchSettings';
import type {EntityName} from '@field/core/records/record';
import {addDaysTo} from '@field/core/values/dates';
import {onboardingOf} from '@field/server/testing/oneClient';
import {CENTER, idsOf, openBranch, PRODUCT} from '../../lending/branch';
import {call, documentForm, expectOk, push, unitOf} from './calls';

const {clientId, loanAccountId, savingsAccountId} = idsOf('asha');

/** One record of every entity. Those that belong to a center are in the first officer's. */
export const RECORDS = {
  branchSettings: SETTINGS_ID,
  loanProduct: PRODUCT,
  holiday: 'record-stock',
  center: CENTER,
  meetingChange: 'meeting-one',
  group: 'group-one',
  client: clientId,
  identifier: 'card-of-asha',
  address: 'home-of-asha',
  familyMember: 'son-of-asha',
  document: 'photo-of-asha',
  loanAccount: loanAccountId,
  savingsAccount: savingsAccountId,
  collectionSheet: 'sheet-one',
  collectionEntry: 'entry-one',
  ledgerLine: 'entry-one',
  visit: 'visit-one',
  transferRequest: 'transfer-one',
  // Opened by the overpayment in `entry-one`, whose change has this id.
  reviewItem: 'change-sheet-1',
  cashHandover: 'record-stock',
};

export type StockedBranch = Awaited<ReturnType<typeof openStockedBranch>>;

export async function openStockedBranch() {
  const {server, today} = await openBranch();
  const records: Record<EntityName, string> = {...RECORDS, officer: server.officer.id};
  let days = 0;

  /** For each entity, a sound unit that creates one. No two calls clash, given different names. */
  function creations(name: string): Record<EntityName, any[]> {
    const [id, date] = [`record-${name}`, addDaysTo(today(), -++days)];
    const one = (entity: EntityName, payload: object) => [{entity, recordId: id, payload}];
    const pin = {lat: 24.79, lng: 85.0, accuracyM: 12};
    const accounts = {clientId, loanAccountId, savingsAccountId};
    const sheet = [
      ...one('collectionSheet', {
        centerId: CENTER,
        meetingDate: date,
        submittedAt: server.clock.now,
      }),
      ...one('collectionEntry', {
        ...{sheetId: id, ...idsOf('bina'), savingsAccountId: undefined},
        ...{dueAmount: 100, arrearsAmount: 0, collectedAmount: 0.5, attended: true},
      }),
    ];
    return {
      officer: one('officer', {name: 'Uma', role: 'admin', active: true}),
      branchSettings: [
        {
          entity: 'branchSettings',
          recordId: SETTINGS_ID,
          payload: {requiresPin: false, complaintsContact: 'Priya'},
        },
      ],
      loanProduct: one('loanProduct', {
        ...{name, annualRatePct: 24, frequency: 'monthly', feePct: 1},
        ...{minAmount: 100, maxAmount: 5000, minTerm: 3, maxTerm: 12},
      }),
      center: one('center', {
        ...{name, officerId: server.officer.id, meetingWeekday: 2, meetingTime: '9:30'},
        ...{contactName: 'Uma', contactPhone: '9876543210', notes: 'By the well', ...pin},
      }),
      holiday: one('holiday', {name, from: date, to: date}),
      meetingChange: one('meetingChange', {
        centerId: CENTER,
        date: addDaysTo(today(), 7 * days),
        movedTo: addDaysTo(today(), 7 * days + 1),
        reason: name,
      }),
      group: one('group', {centerId: CENTER, name}),
      client: [...onboardingOf(id, CENTER, `N${days}K4821`)],
      identifier: one('identifier', {clientId, type: 'other', label: name, value: 'AB4821'}),
      address: one('address', {
        clientId,
        type: 'business',
        village: 'Tekari',
        district: 'Gaya',
        ...pin,
      }),
      familyMember: one('familyMember', {
        clientId,
        name: 'Raju',
        relation: 'child',
        dateOfBirth: date,
      }),
      document: one('document', {
        clientId,
        kind: 'photo',
        fileKey,
        mime: 'image/png',
        sizeBytes: 1,
      }),
      loanAccount: one('loanAccount', {clientId, productId: PRODUCT, principal: 900, termCount: 9}),
      savingsAccount: one('savingsAccount', {clientId, meetingAmount: 20}),
      collectionSheet: sheet,
      collectionEntry: sheet,
      ledgerLine: one('ledgerLine', {
        ...{...accounts, loanAccountId: undefined, kind: 'payment', savingsAmount: 5},
        ...{date, reason: 'Paid at the branch'},
      }),
      visit: one('visit', {
        clientId,
        purpose: 'followUp',
        at: server.clock.now,
        note: 'Well',
        ...pin,
      }),
      transferRequest: one('transferRequest', {
        type: 'other',
        label: name,
        value: 'AB4821',
        name,
        centerId: CENTER,
      }),
      reviewItem: one('reviewItem', {status: 'open'}),
      cashEntry: one('cashEntry', {officerId: server.officer.id, amount: 5}),
      cashHandover: one('cashHandover', {
        officerId: server.officer.id,
        amount: 5,
        date,
        note: 'Friday',
      }),
    };
  }

  const form = documentForm({id: records.document, clientId});
  const {fileKey} = (await call(server.url, server.officer, 'POST', '/documents', form)).body;
  const stock = creations('stock');
  const [sheet, entry] = stock.collectionSheet;
  const overpaid = {...entry.payload, sheetId: records.collectionSheet, ...idsOf('gita')};
  const changes = [
    ...(['meetingChange', 'group', 'familyMember', 'visit', 'transferRequest'] as const).flatMap(
      entity => unitOf(entity, {...stock[entity][0], recordId: records[entity]}),
    ),
    ...unitOf(
      'sheet',
      {...sheet, recordId: records.collectionSheet},
      {
        ...entry,
        recordId: records.collectionEntry,
        payload: {...overpaid, savingsAccountId: undefined, collectedAmount: 1200},
      },
    ),
  ];
  expectOk(await push(server.url, server.officer, changes));
  expectOk(
    await push(
      server.url,
      server.admin,
      unitOf('settings', ...stock.branchSettings, ...stock.cashHandover, ...stock.holiday),
    ),
  );
  const entered = server.database.db.selectFrom('cashEntry').select('id');
  records.cashEntry = (await entered.executeTakeFirstOrThrow()).id;
  return {server, today, records, fileKey: fileKey as string, creations};
}
