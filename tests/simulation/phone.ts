import {LinkError} from '@field/offline/http/linkError';
import {Store} from '@field/offline/store/store';
import {Syncer} from '@field/offline/sync/syncer';
import {MemoryStorage} from '@field/offline/testing/memoryStorage';
import {memoryVaultPorts} from '@field/offline/testing/memoryVault';
import {Vault} from '@field/offline/vault/vault';
import {unwrapStoreKey, wrapStoreKey} from '@field/server/auth/storeKeys';
import {checkPullReply, checkPushReply} from './promises';
import {BRANCH, type Person} from './server';
import type {World} from './world';

/** A safeguard that is taken off the wire, to show that the simulation notices. */
export type Sabotage = 'idempotency' | 'after' | 'unit';

/** A real store and syncer, on a link and a storage that fail as the world decides. */
export class Phone {
  readonly storage = new MemoryStorage();
  readonly vaultPorts = memoryVaultPorts(this.storage);
  store!: Store;
  isSyncing = false;
  private syncer!: Syncer;
  private broken?: unknown;
  private readonly wireIds = new Map<string, string>();

  constructor(
    private readonly world: World,
    readonly person: Person,
    /** Encryption costs time, so only one phone has it. */
    readonly isSealed: boolean,
  ) {}

  async launch() {
    const {world} = this;
    this.storage.beforeWrite = undefined;
    this.store = await Store.open({
      storage: this.isSealed ? await this.openVault() : this.storage,
      owner: {...this.person, branch: BRANCH},
      now: () => world.tick(),
      randomBytes: count => Uint8Array.from({length: count}, () => world.random.int(0, 255)),
    });
    const transport = {
      push: (request: any) => this.overLink(() => this.push(request), true),
      pull: (since: string | undefined, kept: string[]) =>
        this.overLink(() => this.pull(since, kept), false),
      handIn: (checkpoint: string, request: any) =>
        this.overLink(() => world.server.handIn(checkpoint, request), false),
    };
    this.syncer = new Syncer(this.store, transport, error => (this.broken ??= error));
  }

  private async openVault() {
    const {db} = this.world.server.database;
    const officer = {id: this.person.id, branchId: BRANCH.id};
    const vault = await Vault.open(this.vaultPorts, {
      unwrap: wrappedKeys => unwrapStoreKey(db, officer, wrappedKeys),
    });
    await vault.keepRecoverable(key => wrapStoreKey(db, officer, key));
    return vault.storage;
  }

  /** Returns whether the sync ran to its end. */
  async sync() {
    this.isSyncing = true;
    await this.syncer.syncNow();
    this.isSyncing = false;
    if (this.broken) throw this.broken;
    return this.syncer.status.trouble === undefined;
  }

  /** Lets so many more writes through, and refuses the rest. */
  failWritesAfter(count: number) {
    this.storage.beforeWrite = () => {
      if (count-- <= 0) throw new Error('No space left on device');
    };
  }

  private async overLink<T>(deliver: () => Promise<T>, canComeLate: boolean): Promise<T> {
    const {world} = this;
    const happens = (chance: number) =>
      (world.isStormy || world.hasLinkFaults) && world.random.chance(chance);
    if (happens(0.06)) throw new LinkError('unreachable');
    if (canComeLate && happens(0.02)) throw new LinkError('refused', 'A proxy refused it.', 400);
    if (canComeLate && happens(0.08)) {
      world.late.push(deliver);
      throw new LinkError('timeout');
    }
    if (canComeLate && happens(0.08)) await deliver();
    const reply = await deliver();
    if (canComeLate && happens(0.08)) world.late.push(deliver);
    if (world.isStormy && happens(0.15)) await world.meanwhile(this);
    if (happens(canComeLate ? 0.15 : 0.05)) throw new LinkError('timeout');
    return reply;
  }

  private async push(request: any) {
    const {world} = this;
    const sent = {
      ...request,
      changes: request.changes.map((change: any) => this.sabotaged(change)),
    };
    const reply = await world.server.push(this.person, sent, world.tick());
    reply.results.forEach((result, index) => (result.id = request.changes[index].id));
    await checkPushReply(world, this.person, request.changes, reply.results);
    return reply;
  }

  private async pull(since: string | undefined, kept: string[]) {
    const {world} = this;
    const page = await world.server.pull(this.person, since, kept, world.tick(), world.pageRows);
    await checkPullReply(world, this.person, page);
    return page;
  }

  private sabotaged(change: any) {
    const sabotage = this.world.isStormy && this.world.sabotage;
    if (sabotage !== 'idempotency') return sabotage ? {...change, [sabotage]: undefined} : change;
    this.wireIds.set(change.id, `${change.id}-${this.world.tick()}`);
    const after = change.after?.map((id: string) => this.wireIds.get(id) ?? id);
    return {...change, id: this.wireIds.get(change.id), after};
  }
}
