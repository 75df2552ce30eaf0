import assert from 'node:assert/strict';
import type {Change} from '@field/core/records/change';
import {createRandom, type Random} from '@field/core/testing/random';
import {isUnaccepted, isStuck} from '@field/offline/store/pendingChange';
import {decideStuck} from './deciding';
import {CashTally} from './cashTally';
import {openMissingSavings} from './meetingWork';
import {Phone, type Sabotage} from './phone';
import {checkAfterStep, checkConverged, checkNothingHeldUp} from './promises';
import {checkRestoreGivesSameBooks} from './sameBooks';
import {SimulatedServer, STAFF} from './server';
import * as work from './work';

const TODAY = '2027-01-06';
const STEPS = 45;

type Saved = {phone: Phone; changes: Change[]; seen: Set<unknown>};

/** Four phones and a server. Each pending change has an `at` of its own, by which the checks follow it. */
export class World {
  readonly random: Random;
  readonly server = new SimulatedServer();
  readonly phones = [STAFF.admin, STAFF.ravi, STAFF.ravi, STAFF.meera].map(
    (person, index) => new Phone(this, person, index === 1),
  );
  readonly cash = new CashTally();
  readonly saved = new Map<number, Saved>();
  readonly discarded = new Set<number>();
  /** Edits that another had already made, as `at/recordId`. A phone may drop these unasked. */
  readonly agreed = new Set<string>();
  readonly late: (() => Promise<unknown>)[] = [];
  readonly pageRows: number;
  isStormy = false;
  hasLinkFaults = false;
  private restores = 0;
  /** A unit that was sent as new work after a restore got stuck, and was replaced or discarded. */
  private hasReplacedResent = false;
  private time = Date.parse(`${TODAY}T04:00:00Z`);
  private backup!: Awaited<ReturnType<SimulatedServer['backUp']>>;

  constructor(
    seed: number,
    /** Counts what happened, so that a test can tell that every kind of trouble was met. */
    private readonly tally: Map<string, number>,
    readonly sabotage?: Sabotage,
  ) {
    this.random = createRandom(seed);
    this.pageRows = this.random.pick([8, 30, 2000, 2000]);
  }

  tick = () => ++this.time;

  async run() {
    await this.server.start();
    try {
      await this.setUp();
      this.backup = await this.server.backUp();
      await this.workUntilRest(STEPS, {mayRestore: true});
      // Work that got ahead of a recovery makes a new history, which the next backup starts from.
      if (this.restores > 0) {
        [this.backup, this.restores] = [await this.server.backUp(), 0];
        await this.workUntilRest(STEPS / 3, {mayRestore: false});
      }
      await checkRestoreGivesSameBooks(this);
      for (const phone of this.phones) await checkConverged(this, phone);
    } finally {
      await this.server.stop();
    }
  }

  async restore() {
    this.note('restore');
    this.restores++;
    await this.server.restore(this.backup);
  }

  private async workUntilRest(steps: number, {mayRestore}: {mayRestore: boolean}) {
    this.isStormy = true;
    for (let step = 0; step < steps; step++) {
      await this.step(this.random.pick(this.phones), mayRestore);
      await checkAfterStep(this);
    }
    this.isStormy = false;
    await this.comeToRest();
  }

  /** Something that happens while a phone waits for a reply. */
  async meanwhile(waiting: Phone) {
    const other = this.random.pick(this.phones);
    this.note('edit during a sync');
    await this.doSomeWork(waiting);
    if (other.isSyncing) return;
    await this.doSomeWork(other);
    await other.sync();
  }

  private note(event: string) {
    this.tally.set(event, (this.tally.get(event) ?? 0) + 1);
  }

  private async setUp() {
    const [admin] = this.phones;
    for (const phone of this.phones) await phone.launch();
    await admin.sync();
    const {foundBranch, onboard, activate, openAccounts, advanceLoan} = work;
    await this.perform(admin, foundBranch);
    for (const task of [onboard, activate, openAccounts, advanceLoan, advanceLoan]) {
      for (let times = 0; times < 3; times++) await this.perform(admin, task);
    }
    await this.perform(admin, work.formGroup);
    for (const phone of this.phones) await phone.sync();
    // Before any hears of the others, the phones open the same accounts and enter the same meetings.
    for (const phone of this.phones) {
      for (const task of [openMissingSavings, work.submitSheet, work.submitSheet])
        await this.perform(phone, task);
    }
  }

  private async decideHeldCash() {
    const [admin] = this.phones;
    for (let round = 0; round < 3; round++) {
      for (let times = 0; times < 2; times++) await this.perform(admin, work.decideCash);
      await admin.sync();
    }
  }

  private async step(phone: Phone, mayRestore: boolean) {
    const {random} = this;
    const roll = random.int(1, mayRestore ? 100 : 96);
    if (roll <= 42) await this.doSomeWork(phone);
    else if (roll <= 68) await phone.sync();
    else if (roll <= 80)
      await this.decide(this.phones.find(p => p.store.pendingChanges.some(isStuck)) ?? phone);
    else if (roll <= 86) await this.late.splice(random.int(0, this.late.length - 1), 1)[0]?.();
    else if (roll <= 96) await this.failWrites(phone, roll <= 92);
    else if (roll <= 98) this.backup = await this.server.backUp();
    else await this.restore();
  }

  private async failWrites(phone: Phone, isKilled: boolean) {
    this.note(isKilled ? 'kill' : 'full disk');
    phone.failWritesAfter(this.random.int(0, 7));
    await this.doSomeWork(phone);
    await this.decide(phone);
    await phone.sync();
    phone.storage.beforeWrite = undefined;
    if (isKilled && phone.isSealed) {
      this.note(this.restores > 0 ? 'lost key after a restore' : 'lost key');
      phone.vaultPorts.keychain.values.clear();
    }
    if (isKilled) await phone.launch();
  }

  private async doSomeWork(phone: Phone) {
    const tasks = phone.person.role === 'admin' ? work.ADMIN_TASKS : work.OFFICER_TASKS;
    for (let count = this.random.int(1, 3); count > 0; count--) {
      await this.perform(phone, this.random.pick(tasks));
    }
  }

  private async perform(phone: Phone, task: work.Task) {
    const {store} = phone;
    const {book, queuedCount} = store;
    // After a restore, a record may be back at a value that this phone itself wrote earlier.
    const own = [...this.saved.values()].filter(saved => saved.phone === phone);
    const seen = new Set<unknown>(
      own.flatMap(({changes}) => changes.map(each => each.payload?.[work.TRACED[each.entity]])),
    );
    await store.save(newId => {
      const desk = {
        book,
        newId,
        random: this.random,
        cash: this.cash,
        today: TODAY,
        word: () => `W${this.tick()}`,
      };
      const edits = task(desk) ?? [];
      for (const {entity, recordId} of edits) {
        seen.add((book.get(entity, recordId) as any)?.[work.TRACED[entity]] ?? null);
      }
      return edits;
    });
    if (store.queuedCount === queuedCount) return;
    const {changes} = store.pendingChanges.at(-1)!;
    this.saved.set(changes[0].at!, {phone, changes, seen});
  }

  private async decide(phone: Phone, mustEnd = false) {
    this.hasReplacedResent ||= phone.store.pendingChanges.find(isStuck)?.isRevived ?? false;
    const event = await decideStuck(this, phone, mustEnd);
    if (event) this.note(event);
  }

  private async finishRecovery() {
    for (let round = 1; ; round++) {
      for (const phone of this.phones) await phone.sync();
      if (!this.phones.some(({store}) => store.recovery.isRecovering)) return;
      if (round % 6 > 0) continue;
      // A proof may come for a unit that no longer fitted, and that its phone has since given up.
      assert(
        this.restores > 1 || this.hasReplacedResent || this.sabotage,
        'A restore needs no button once every phone is back',
      );
      this.note('went on without a push');
      await this.server.proceed();
    }
  }

  private async comeToRest() {
    for (const deliver of this.late.splice(0)) await deliver();
    await this.finishRecovery();
    await this.decideHeldCash();
    for (
      let round = 0;
      round < 2 || this.phones.some(p => p.store.pendingChanges.some(isUnaccepted));
      round++
    ) {
      assert(round < 12, 'The queues empty');
      for (const phone of this.phones) {
        const {queuedCount} = phone.store;
        assert(await phone.sync(), 'A sync over a good link runs to its end');
        // A pull can end a conflict and so free what waited. The app's schedule then syncs again.
        if (phone.store.queuedCount > queuedCount) await phone.sync();
        checkNothingHeldUp(phone);
        while (phone.store.pendingChanges.some(isStuck)) await this.decide(phone, round > 1);
      }
      await checkAfterStep(this);
    }
    for (const phone of this.phones) {
      await phone.sync();
      await checkConverged(this, phone);
      await phone.launch();
      await checkConverged(this, phone);
    }
    await checkAfterStep(this);
    for (const {kind, status, countBoth} of (await this.server.inspect()).book.all('reviewItem')) {
      this.note(`${kind} ${countBoth ? 'counted too' : status}`);
    }
  }
}

/** Runs each seed, and fails at the first that breaks a promise. Returns what was met on the way. */
export async function simulate(firstSeed: number, count: number, sabotage?: Sabotage) {
  const tally = new Map<string, number>();
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    await new World(seed, tally, sabotage).run().catch(error => {
      throw new Error(`Seed ${seed}: ${error.message}`, {cause: error});
    });
  }
  return Object.fromEntries([...tally].sort());
}
