import type {Proofs} from '@field/core/protocol/sync';
import {KEEP_DAYS, proofIdOf} from '@field/core/protocol/recovery';
import {DAY_MS} from '@field/core/values/dates';
import {z} from 'zod';
import type {Disk, Writes} from './disk';

const STATE_KEY = 'recovery';
/** `proofs:<time>:<id>` holds the proofs of one reply. */
const PROOFS = 'proofs:';

const stateSchema = z.object({
  /** How far the branch had come when this phone last heard from it. */
  checkpoint: z.string().optional(),
  /** The server was restored from a backup, and does not yet have all that it had. */
  isRecovering: z.boolean().optional(),
  /** Documents whose record came back after a restore, and whose file did not. */
  lackingFiles: z.array(z.string()).optional(),
});

type State = z.output<typeof stateSchema>;

/** What the server has vouched for, kept on disk alone until a restore calls for it. */
export class KeptProofs {
  private constructor(
    private readonly disk: Disk,
    private keys: string[],
    public state: State,
  ) {}

  static async open(disk: Disk): Promise<KeptProofs> {
    let state: State = {};
    await disk.read([STATE_KEY], value => (state = stateSchema.parse(value)));
    return new KeptProofs(disk, disk.keysWith(PROOFS), state);
  }

  async add({checkpoint = this.state.checkpoint, proofs = []}: Proofs, now: number) {
    const [first] = proofs;
    if (!first) return this.update({checkpoint});
    const key = `${PROOFS}${now}:${proofIdOf(first)}`;
    await this.update({checkpoint}, {[key]: JSON.stringify(proofs)});
    const isExpired = (each: string) => Number(each.split(':')[1]) < now - KEEP_DAYS * DAY_MS;
    await this.disk.purge(this.keys.filter(isExpired));
    this.keys = [...this.keys.filter(each => !isExpired(each)), key];
  }

  /** The checkpoint comes first, so that the server knows at once how much to wait for. */
  async all(): Promise<string[]> {
    const {checkpoint} = this.state;
    const proofs = checkpoint ? [checkpoint] : [];
    await this.disk.read(this.keys, value => proofs.push(...z.array(z.string()).parse(value)));
    return [...new Set(proofs)];
  }

  async update(change: State, alongside: Writes = {}) {
    const state = {...this.state, ...change};
    const text = JSON.stringify(state);
    const isSame = text === JSON.stringify(this.state);
    await this.disk.write(isSame ? alongside : {...alongside, [STATE_KEY]: text});
    this.state = state;
  }
}
