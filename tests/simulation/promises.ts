import assert from 'node:assert/strict';
import type {Book} from '@field/core/records/book';
import {MERGED_PARTS, survivorOf} from '@field/core/clients/merge';
import {ownershipOf} from '@field/core/ownership';
import {isLoanOpen} from '@field/core/lending/loanAccount';
import {ENTITY_NAMES} from '@field/core/entities';
import {groupBy} from '@field/core/values/groupBy';
import {sumAmounts} from '@field/core/values/money';
import {cashToday} from '@field/offline/cash/cashInHand';
import {dependantsOf, isStuck} from '@field/offline/store/pendingChange';
import {checkOnceAged} from './agedPhone';
import {checkCashInHand} from './officerTally';
import type {Phone} from './phone';
import type {Person} from './server';
import {claimsIn} from './syncedClaims';
import {TRACED} from './work';
import type {World} from './world';

function isVisible(book: Book, person: Person, entity: any, record: any) {
  const {centerId, officerId = person.id} = ownershipOf(book, entity, record)!;
  if (person.role === 'admin') return true;
  return (centerId ? book.get('center', centerId)!.officerId : officerId) === person.id;
}

/** Notes the conflicting edits whose every value the server is seen to hold. */
function noteAgreed(world: World, rows: any[], justInConflict: number[] = []) {
  const byId = new Map(rows.map(({id, data}) => [id, data]));
  for (const {changes, state} of world.phones.flatMap(({store}) => store.pendingChanges)) {
    const at = changes[0].at!;
    if (state !== 'conflict' && !justInConflict.includes(at)) continue;
    for (const {op, recordId, payload} of changes) {
      const data = op === 'update' && byId.get(recordId);
      const isHeld = ([field, value]) => !isTraced(field) && data[field] === (value ?? undefined);
      if (data && Object.entries(payload!).every(isHeld)) world.agreed.add(`${at}/${recordId}`);
    }
  }
}

const isTraced = (field: string) => Object.values(TRACED).includes(field);

export async function checkPullReply(
  world: World,
  person: Person,
  {records, removed, more, cursor}: any,
) {
  noteAgreed(world, records);
  const {book} = await world.server.inspect();
  if (!more) claimsIn(world).notePull(person.id, cursor, book);
  for (const {entity, id, data} of records) {
    assert(
      isVisible(book, person, entity, book.get(entity, id)),
      `Crossed centers: ${entity} in a pull`,
    );
    assert(person.role === 'admin' || !data.work, 'Crossed centers: held work in a pull');
  }
  for (const {entity, id} of removed) {
    const record = book.get(entity, id);
    assert(
      !record || !isVisible(book, person, entity, record),
      `Convergence: removed her own ${entity}`,
    );
  }
}

export async function checkPushReply(world: World, person: Person, changes: any[], results: any[]) {
  if (!results.some(({status}) => status === 'conflict')) return;
  noteAgreed(
    world,
    results.flatMap(({record}) => record ?? []),
    changes.filter((_, index) => results[index].status === 'conflict').map(({at}) => at),
  );
  const {book, history} = await world.server.inspect();
  results.forEach(({status, code, record: shown}, index) => {
    if (status !== 'conflict') return;
    const {id, at, recordId} = changes[index];
    // Nobody reads the reply to a late request for a change that has since been replaced.
    const {pendingChanges} = world.saved.get(at)!.phone.store;
    if (!pendingChanges.some(pending => pending.changes.some(change => change.id === id))) return;
    const isOwn = history.some(row => row.at === at && row.recordId === recordId);
    assert(!isOwn || code === 'duplicateSheet', 'Exactly once: a phone conflicted with itself');
    const record = shown && book.peek(shown.entity, shown.id);
    assert(
      !shown || isVisible(book, person, shown.entity, record),
      'Crossed centers: in a conflict',
    );
  });
}

function checkBalances(book: Book, where: string) {
  const total = (index: any, id: string, field: string) =>
    sumAmounts(book.find('ledgerLine', index, id).map((line: any) => line[field] ?? 0));
  for (const {id, outstanding, recovered = 0, waived = 0, writtenOff = 0} of book.all(
    'loanAccount',
  )) {
    const difference = sumAmounts([
      outstanding,
      -recovered,
      total('loanAccountId', id, 'loanAmount'),
    ]);
    assert(difference === 0, `Exactly once: a loan differs from its ledger ${where}`);
    const relief = book
      .find('ledgerLine', 'loanAccountId', id)
      .filter(({kind, reversesKind = kind}) => ['waiver', 'writeOff'].includes(reversesKind));
    assert(
      sumAmounts([-waived, -writtenOff, ...relief.map(line => line.loanAmount)]) === 0,
      `Exactly once: waivers and write-offs differ from their ledger ${where}`,
    );
  }
  for (const {id, balance} of book.all('savingsAccount')) {
    const saved = total('savingsAccountId', id, 'savingsAmount');
    assert(balance === saved, `Exactly once: savings differ from their ledger ${where}`);
  }
}

/** Every rule of `core` that the records break, each with the record that breaks it. */
function breachesIn(book: Book): string[] {
  const breaches: string[] = [];
  function demand(entity: any, rule: string, holds: (record: any) => unknown) {
    for (const record of book.all(entity))
      if (!holds(record)) breaches.push(`${rule} ${record.id}`);
  }
  const of = (entity: any, clientId: string): any[] => book.find(entity, 'clientId', clientId);
  demand(
    'client',
    'Whole: a client has exactly one primary address',
    ({id, mergedIntoId}) =>
      mergedIntoId || of('address', id).filter(each => each.isPrimary).length === 1,
  );
  demand(
    'client',
    'Whole: a client has an identifier',
    ({id, mergedIntoId}) => mergedIntoId || of('identifier', id).length > 0,
  );
  demand(
    'client',
    "A client's group is of the same center",
    ({groupId, centerId}) => !groupId || book.get('group', groupId)?.centerId === centerId,
  );
  demand(
    'client',
    'A closed client owes nothing and has no savings',
    ({id, status}) =>
      status !== 'closed' ||
      !(of('loanAccount', id).some(isLoanOpen) || of('savingsAccount', id).some(s => s.balance)),
  );
  demand(
    'client',
    'A closed center has no open client',
    ({status, centerId}) => status === 'closed' || !book.get('center', centerId)?.closed,
  );
  for (const part of ['identifier', 'address', 'familyMember', 'loanAccount', 'savingsAccount']) {
    demand(part, `Whole: a ${part} has its client`, ({clientId}) => book.get('client', clientId));
  }
  demand(
    'group',
    'A leader is a member',
    ({id, leaderClientId}) => !leaderClientId || book.get('client', leaderClientId)?.groupId === id,
  );
  for (const entity of ['identifier', 'collectionSheet', 'ledgerLine'] as const) {
    demand(entity, `Each ${entity} is unique`, record => !book.rivalOf(entity, record));
  }
  demand('loanAccount', 'No loan is overpaid', loan => !(loan.outstanding < 0));
  demand(
    'loanAccount',
    'A written-off loan stays closed',
    loan => !loan.writtenOff || loan.status === 'closed',
  );
  demand('savingsAccount', 'No savings are overdrawn', account => account.balance >= 0);
  demand('collectionSheet', 'A sheet sums its rows', ({id, collectedTotal}) => {
    const rows = book.find('collectionEntry', 'sheetId', id);
    return collectedTotal === sumAmounts(rows.map(row => row.collectedAmount));
  });
  return breaches;
}

/** Pulled records may be at odds between two pages of a download. The queue never adds to that. */
function checkView({store}: Phone) {
  const shown = breachesIn(store.book);
  const pulled = shown.length > 0 ? breachesIn(store.confirmedBook) : [];
  const added = shown.filter(breach => !pulled.includes(breach));
  assert(added.length === 0, `Screens tell the truth: ${added}`);
}

function checkSavedWork(world: World, book: Book, history: any[]) {
  const byPendingChange = groupBy(history, row => row.at);
  const held = new Set(book.all('reviewItem').map(item => item.at));
  for (const [at, {phone, changes, seen}] of world.saved) {
    const rows = byPendingChange.get(at) ?? [];
    const applied = rows.map(row => `${row.entity}/${row.recordId}`);
    assert.equal(new Set(applied).size, applied.length, 'Exactly once: a change was applied twice');
    // Deleting what is already deleted leaves no trace.
    const lasting = changes.filter(({op}) => op !== 'delete');
    const isAgreed = ({recordId}) => world.agreed.has(`${at}/${recordId}`);
    const targetOf = ({entity, recordId}) => `${entity}/${survivorOf(book, recordId)}`;
    const isWhole = lasting.every(
      change => isAgreed(change) || rows.some(row => targetOf(row) === targetOf(change)),
    );
    assert(rows.length === 0 || isWhole, 'Whole: half a unit was applied');

    const isOnServer =
      rows.length > 0 ||
      held.has(at) ||
      changes.every(isAgreed) ||
      (lasting.every(isAgreed) && world.server.accepted.has(at));
    const isOnPhone = phone.store.pendingChanges.some(pending => pending.changes[0].at === at);
    const awaitsRecovery = phone.store.pullState.epoch !== world.server.epoch;
    assert(
      isOnServer || isOnPhone || awaitsRecovery || world.discarded.has(at),
      'Saved means saved',
    );

    for (const row of rows) {
      const former = JSON.parse(row.former)?.[TRACED[row.entity]];
      // An administrator who applies held work has seen what it replaces.
      if (row.op !== 'update' || former === undefined || row.held) continue;
      assert(seen.has(former), `No silent overwrite: ${row.recordId} held ${former}`);
    }
  }
}

export async function checkAfterStep(world: World) {
  const {book, history} = await world.server.inspect();
  const breaches = breachesIn(book);
  assert(breaches.length === 0, breaches.join());
  // A phone shows its late work on the duplicate, until the server holds that for review.
  for (const {clientId} of MERGED_PARTS.flatMap(part => book.all(part))) {
    assert(!book.get('client', clientId)?.mergedIntoId, 'A merged duplicate keeps nothing');
  }
  world.phones.forEach(checkView);
  world.phones.forEach(checkOnceAged);
  for (const phone of world.phones) {
    const claimed = claimsIn(world).newClaimOf(phone);
    if (claimed) checkShows(phone, claimed, 'Screens tell the truth: "synced" with another');
  }
  checkBalances(book, 'on the server');
  checkSavedWork(world, book, history);
  world.cash.check(book, history);
  checkCashInHand(world.cash, await world.server.inspect());
  for (const {store} of world.phones) {
    assert.equal(store.unreadable.size, 0, 'Every stored value is readable');
    if (store.pullState.staleBefore === undefined) checkBalances(store.book, 'on a phone');
  }
}

/** After a sync that ran to its end. */
export function checkNothingHeldUp({store: {pendingChanges}}: Phone) {
  const excused = new Set(
    pendingChanges.filter(isStuck).flatMap(stuck => dependantsOf(stuck, pendingChanges)),
  );
  const idle = pendingChanges.filter(
    pending => pending.state === 'queued' && !excused.has(pending),
  );
  assert.deepEqual(idle, [], 'One stuck change holds up only what depends on it');
}

export async function checkConverged(world: World, phone: Phone) {
  const {book, cash} = await world.server.inspect();
  checkShows(phone, book, 'Convergence:');
  const {cashInHand} = cash.officers.find(({officerId}) => officerId === phone.person.id);
  assert.equal(cashToday(phone.store).inHand, cashInHand, 'Convergence: cash in hand');
}

function checkShows({store, person}: Phone, book: Book, promise: string) {
  const byId = (records: readonly any[]) =>
    Object.fromEntries(records.map(({work, ...r}) => [r.id, r]));
  for (const entity of ENTITY_NAMES) {
    const visible = book.all(entity).filter(record => isVisible(book, person, entity, record));
    assert.deepEqual(byId(store.book.all(entity)), byId(visible), `${promise} ${entity}`);
  }
}
