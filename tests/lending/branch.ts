import {newDraft} from '@field/core/collections/sheetDraft';
import {onboarding} from '@field/core/testing/memoryBranch';
import {addDaysTo, DAY_MS, dayOf} from '@field/core/values/dates';
import {sheetDrafts, submitSheet} from '@field/offline/lending/sheets';
import {creation, revision} from '@field/offline/store/edits';
import {toEdit} from '@field/offline/testing/toEdit';
import {startTestServer} from '@field/server/testing/testServer';
import {openPhone} from '../sync/rig';

export const CENTER = 'center-rampur';
export const OTHER_CENTER = 'center-belaganj';
export const PRODUCT = 'product-weekly';
export const idsOf = (name: string) => ({
  clientId: `client-${name}`,
  loanAccountId: `loan-of-${name}`,
  savingsAccountId: `savings-${name}`,
});

export async function saved(outcome) {
  const {problems} = await outcome;
  if (problems) throw new Error(JSON.stringify(problems));
}

/**
 * A real server and real phones, on a Wednesday, the center's meeting day. Asha, Bina and Gita each
 * owe 1,000 at 100 a week, first due today. Asha and Devi, who has no loan, save 20 a week.
 */
export async function openBranch() {
  const server = await startTestServer();
  const {clock, branch} = server;
  const today = () => dayOf(clock.now, branch.timeZone);
  const passDays = (days: number) => void (clock.now += days * DAY_MS);

  async function phoneOf(user) {
    const {store, syncer, api, storage} = await openPhone(server, user);
    await syncer.sync();

    /** The draft with these changes, by the client's name. A `null` takes her row off. */
    function draft(typed = {}, date = today()) {
      const fresh = newDraft(store.book, branch, CENTER, date);
      const rows = fresh.rows.flatMap(row => {
        const change = typed[row.clientId.replace('client-', '')];
        return change === null ? [] : {...row, ...change};
      });
      return {...fresh, rows};
    }

    return {
      store,
      api,
      storage,
      draft,
      sync: syncer.sync,
      save: (...edits) => saved(store.save(edits)),
      refusal: (...edits) => store.problemsWith(edits)[0]?.code,
      row: (name: string, date?: string) =>
        draft({}, date).rows.find(row => row.clientId === idsOf(name).clientId),
      owed: (name: string) => store.book.get('loanAccount', idsOf(name).loanAccountId).outstanding,
      savings: (name: string) =>
        store.book.get('savingsAccount', idsOf(name).savingsAccountId).balance,
      async submit(typed?, date?) {
        const sheet = draft(typed, date);
        await store.save([sheetDrafts.put(sheet)]);
        await saved(submitSheet(store, sheet));
      },
    };
  }

  passDays(-7);
  const admin = await phoneOf(server.admin);
  const limits = {minAmount: 500, maxAmount: 5000, minTerm: 4, maxTerm: 20};
  const meeting = {meetingWeekday: 3, meetingTime: '09:30'};
  await admin.save(
    creation('loanProduct', PRODUCT, {
      name: 'Weekly',
      annualRatePct: 0,
      frequency: 'weekly',
      feePct: 1,
      ...limits,
    }),
    creation('center', CENTER, {
      name: 'Rampur',
      officerId: server.officer.id,
      ...meeting,
      firstMeetingOn: addDaysTo(today(), 7),
    }),
    creation('center', OTHER_CENTER, {
      name: 'Belaganj',
      officerId: server.colleague.id,
      ...meeting,
    }),
  );
  for (const name of ['asha', 'bina', 'gita', 'devi']) {
    const {clientId, loanAccountId, savingsAccountId} = idsOf(name);
    await admin.save(...onboarding(name, {centerId: CENTER}, {isPrimary: true}).map(toEdit));
    await admin.save(revision('client', clientId, {status: 'active'}));
    if (name === 'asha' || name === 'devi') {
      await admin.save(creation('savingsAccount', savingsAccountId, {clientId, meetingAmount: 20}));
    }
    if (name === 'devi') continue;
    await admin.save(
      creation('loanAccount', loanAccountId, {
        clientId,
        productId: PRODUCT,
        principal: 1000,
        termCount: 10,
      }),
    );
    await admin.save(revision('loanAccount', loanAccountId, {status: 'approved'}));
    await admin.save(
      revision('loanAccount', loanAccountId, {status: 'disbursed', disbursedOn: today()}),
    );
  }
  await admin.sync();
  passDays(5);
  const officer = await phoneOf(server.officer);
  passDays(2);

  /** The administrator posts a line by hand. */
  const post = (name: string, fields) => {
    const {clientId, loanAccountId, savingsAccountId} = idsOf(name);
    return creation('ledgerLine', admin.store.newIds()(), {
      clientId,
      date: today(),
      kind: 'payment',
      reason: 'Paid at the branch',
      ...(fields.loanAmount && {loanAccountId}),
      ...(fields.savingsAmount && {savingsAccountId}),
      ...fields,
    });
  };

  /** Decides the one open review item, and returns it. */
  async function decide(status: 'applied' | 'dismissed') {
    await admin.sync();
    const open = admin.store.book.find('reviewItem', 'status', 'open');
    expect(open).toHaveLength(1);
    await admin.save(revision('reviewItem', open[0].id, {status, reason: 'Checked'}));
    await admin.sync();
    return open[0];
  }

  return {server, admin, officer, phoneOf, today, passDays, post, decide};
}

type TestBranch = Awaited<ReturnType<typeof openBranch>>;

/** A fresh branch for each test of a file. */
export function branchForEachTest(): TestBranch {
  const branch = {} as TestBranch;
  beforeEach(async () => void Object.assign(branch, await openBranch()));
  afterEach(() => branch.server.close());
  return branch;
}
