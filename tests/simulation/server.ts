import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Book} from '@field/core/records/book';
import {emptyBook, ENTITY_NAMES} from '@field/core/entities';
import {noteDelivered} from '@field/server/recovery/pushLog';
import {handIn, holderOf, stillLacking} from '@field/server/recovery/recovery';
import {retakePushes} from '@field/server/recovery/retakePushes';
import {addBranch, withBranchLock} from '@field/server/store/branches';
import {selectCashReport} from '@field/server/reports/cash';
import {fromColumns} from '@field/server/store/columns';
import {connectDatabase, type Database, openDatabase} from '@field/server/store/database';
import {pullChanges} from '@field/server/feed/pull';
import {pushChanges} from '@field/server/sync/push';
import {saveOfficer} from '@field/server/auth/saveOfficer';
import {sql} from 'kysely';

export const BRANCH = {
  id: 'branch-1',
  name: 'Gaya',
  country: 'IN',
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
};

export const STAFF = {
  admin: {id: 'admin-01', role: 'admin'},
  ravi: {id: 'officer-1', role: 'officer'},
  meera: {id: 'officer-2', role: 'officer'},
} as const;

export type Person = (typeof STAFF)[keyof typeof STAFF];

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));
const callerOf = (person: Person) => ({...person, branchId: BRANCH.id, active: true});

/** Migrations run once, and every seed starts from a copy. */
let staffedBranch: Buffer | undefined;

/** The real push and pull on an in-memory database, with a view of its tables for the checks. */
export class SimulatedServer {
  epoch = '';
  /** The `at` of each action that was answered `ok` in this timeline. */
  accepted = new Set<number>();
  private database!: Database;
  private seen?: {book: Book; history: any[]; heldAt: Map<string, number>; cash: {officers: any[]}};

  async start() {
    if (staffedBranch) return this.serve(staffedBranch);
    this.database = await openDatabase({file: ':memory:'});
    await addBranch(this.database.db, BRANCH, BRANCH.id);
    await this.newEpoch('e');
    for (const [name, person] of Object.entries(STAFF)) {
      await withBranchLock(this.database.db, BRANCH.id, (db, branch) =>
        saveOfficer(
          db,
          branch,
          {...person, name, active: true},
          {changedBy: person.id, changedAt: 0},
        ),
      );
    }
    staffedBranch = (await this.backUp()).image;
  }

  stop = () => this.database.db.destroy();

  async push(person: Person, request: any, now: number) {
    const reply = await pushChanges(this.database, callerOf(person), overTheWire(request), now);
    reply.results.forEach((result, index) => {
      if (result.status !== 'ok') return;
      this.accepted.add(request.changes[index].at);
      this.seen = undefined;
    });
    return overTheWire(reply);
  }

  async pull(
    person: Person,
    since: string | undefined,
    kept: string[],
    now: number,
    pageRows: number,
  ) {
    if (kept.length > 0) await noteDelivered(this.database.db, BRANCH.id, kept);
    const options = {pageRows, keepsProofs: true, skipsHistory: true};
    return overTheWire(await pullChanges(this.database, callerOf(person), since, now, options));
  }

  async handIn(checkpoint: string, request: any) {
    const {db} = this.database;
    const holder = (await holderOf(db, checkpoint))!;
    this.noteRetaken(await handIn(db, holder, overTheWire(request)));
    return stillLacking(db, holder, request);
  }

  /** The administrator's "Go on without them". */
  async proceed() {
    this.noteRetaken(await retakePushes(this.database.db, BRANCH.id, {skipsGaps: true}));
  }

  private noteRetaken(changes: any[]) {
    for (const {at} of changes) this.accepted.add(at);
    if (changes.length > 0) this.seen = undefined;
  }

  /** Every record, and every applied change, read straight from the tables. */
  async inspect() {
    if (this.seen) return this.seen;
    const {db} = this.database;
    const book = emptyBook();
    for (const entity of ENTITY_NAMES) {
      for (const row of await db.selectFrom(entity).selectAll().execute()) {
        book.put(entity, fromColumns(entity, row as any));
      }
    }
    const history = await db.selectFrom('change').selectAll().where('op', 'is not', null).execute();
    const held = await db
      .selectFrom('change')
      .select(['id', 'seq'])
      .where('held', '=', 1)
      .execute();
    const heldAt = new Map(held.map(({id, seq}) => [id, seq]));
    const {id: branchId} = await db.selectFrom('branch').select('id').executeTakeFirstOrThrow();
    return (this.seen = {book, history, heldAt, cash: await selectCashReport(db, branchId)});
  }

  async backUp() {
    const folder = mkdtempSync(join(tmpdir(), 'field-'));
    await sql`vacuum into ${join(folder, 'copy')}`.execute(this.database.db);
    const image = readFileSync(join(folder, 'copy'));
    rmSync(folder, {recursive: true});
    return {image, accepted: new Set(this.accepted)};
  }

  async restore({image, accepted}: Awaited<ReturnType<SimulatedServer['backUp']>>) {
    await this.stop();
    await this.serve(image);
    this.accepted = new Set(accepted);
    this.seen = undefined;
  }

  /** SQLite opens a file's bytes as a database in memory. */
  private async serve(image: Buffer) {
    this.database = await connectDatabase({file: image as any});
    await this.newEpoch(`${this.epoch}e`);
  }

  private async newEpoch(epoch: string) {
    this.epoch = epoch;
    await this.database.db.updateTable('branch').set({epoch}).execute();
  }
}
