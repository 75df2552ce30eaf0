import {z} from 'zod';
import {createListeners} from '../listeners';
import type {KeyValueStorage} from '../store/disk';
import {randomBase64} from './cipher';
import type {CryptoPort} from './ports';

export const PIN_LENGTH = 6;
export const IDLE_MS = 5 * 60_000;
/** The app sees no touch while the camera or a picker is open. */
export const IDLE_WHILE_AWAY_MS = 15 * 60_000;
const TRIES_BEFORE_WAIT = 5;
const MAX_TRIES = 10;
/** It doubles with each further wrong try. */
const FIRST_WAIT_MS = 30_000;
const ITERATIONS = 100_000;
const KEY = 'pin';

const recordSchema = z.object({
  salt: z.string(),
  iterations: z.int(),
  hash: z.string(),
  /** The sign-in after which it was chosen. The next one with a password voids it. */
  passwordAt: z.number().optional(),
  wrongTries: z.int(),
  triedAt: z.number(),
});

type PinRecord = z.output<typeof recordSchema>;

export type PinStatus = 'off' | 'unchosen' | 'locked' | 'needsPassword' | 'unlocked';

export type PinOptions = {
  /** The sealed one, so that the hash cannot be attacked without the store's key. */
  storage: KeyValueStorage;
  crypto: CryptoPort;
  /** The phone's own clock. */
  phoneTime(): number;
  /** The branch's setting, or nothing while the phone has not downloaded it. */
  isRequired(): boolean | undefined;
  passwordAt(): number | undefined;
};

/** A run up or down, or one to three digits repeated. */
export const isEasyToGuess = (pin: string) =>
  '01234567890 09876543210'.includes(pin) || /^(\d{1,3})\1+$/.test(pin);

/** Decides when the screen is locked. It erases nothing, and sync and tracking know nothing of it. */
export class PinLock {
  private isLocked = true;
  private activeAt = 0;
  private tripsAway = 0;
  private readonly listeners = createListeners();
  subscribe = this.listeners.subscribe;

  private constructor(
    private readonly options: PinOptions,
    private record?: PinRecord,
  ) {}

  static async open(options: PinOptions): Promise<PinLock> {
    try {
      const text = (await options.storage.getMany([KEY]))[KEY];
      return new PinLock(options, text ? recordSchema.parse(JSON.parse(text)) : undefined);
    } catch {
      // A damaged PIN must not let whoever holds the phone choose a new one.
      const spent = {salt: '', iterations: 0, hash: '', wrongTries: MAX_TRIES, triedAt: 0};
      return new PinLock(options, {...spent, passwordAt: options.passwordAt()});
    }
  }

  get status(): PinStatus {
    const {record, options} = this;
    const isRequired = options.isRequired();
    if (isRequired === false) return 'off';
    if (!record || record.passwordAt !== options.passwordAt())
      return isRequired ? 'unchosen' : 'off';
    if (!this.isLocked) return 'unlocked';
    return this.triesLeft > 0 ? 'locked' : 'needsPassword';
  }

  get triesLeft(): number {
    return MAX_TRIES - (this.record?.wrongTries ?? 0);
  }

  /** How long until the next try. A clock that has gone back does not lengthen it. */
  get waitMs(): number {
    const {wrongTries = 0, triedAt = 0} = this.record ?? {};
    if (wrongTries < TRIES_BEFORE_WAIT) return 0;
    return Math.max(0, FIRST_WAIT_MS * 2 ** (wrongTries - TRIES_BEFORE_WAIT) - this.since(triedAt));
  }

  /** Sets the first PIN, or another while unlocked. */
  async choose(pin: string): Promise<void> {
    if (this.status !== 'unchosen' && this.status !== 'unlocked') return;
    const recipe = {salt: randomBase64(this.options.crypto, 16), iterations: ITERATIONS};
    const [hash, passwordAt] = [await this.hashOf(pin, recipe), this.options.passwordAt()];
    await this.save({...recipe, hash, passwordAt, wrongTries: 0, triedAt: 0});
    this.admit();
  }

  /** Whether it was right. Rejects, with the PIN unchecked, if the try cannot be counted. */
  async unlock(pin: string): Promise<boolean> {
    const {record, options} = this;
    if (!record || this.status !== 'locked' || this.waitMs > 0) return false;
    // Counted first, so that killing the app during the check gives no free try.
    const tried = {...record, wrongTries: record.wrongTries + 1, triedAt: options.phoneTime()};
    await this.store(tried);
    const isRight = (await this.hashOf(pin, record)) === record.hash;
    this.record = isRight ? {...record, wrongTries: 0} : tried;
    if (isRight) await this.store(this.record).then(this.admit, this.admit);
    else this.listeners.notify();
    return isRight;
  }

  lock = (): void => {
    this.isLocked = true;
    this.listeners.notify();
  };

  /** Call it now and then, on foreground, and when the setting or the session may have changed. */
  check = (): void => {
    if (this.record && this.options.isRequired() === false) {
      // Otherwise a PIN long forgotten would come back with the setting.
      this.record = undefined;
      void this.options.storage.removeMany([KEY]).catch(() => {});
    }
    this.isLocked ||= this.isIdle();
    this.listeners.notify();
  };

  /** A touch or a key. One that comes too late locks, since timers stop in the background. */
  noteActivity = (): void => {
    if (!this.isLocked && this.isIdle()) this.lock();
    this.activeAt = this.options.phoneTime();
  };

  /** For the camera and the pickers. */
  whileAway = <Result>(trip: Promise<Result>): Promise<Result> => {
    this.tripsAway++;
    return trip.finally(() => {
      this.noteActivity();
      this.tripsAway--;
    });
  };

  private since = (time: number) => Math.abs(this.options.phoneTime() - time);

  private isIdle = () =>
    this.since(this.activeAt) >= (this.tripsAway > 0 ? IDLE_WHILE_AWAY_MS : IDLE_MS);

  private admit = () => {
    [this.isLocked, this.activeAt] = [false, this.options.phoneTime()];
    this.listeners.notify();
  };

  private store = (record: PinRecord) =>
    this.options.storage.setMany({[KEY]: JSON.stringify(record)});

  private async save(record: PinRecord) {
    await this.store(record);
    this.record = record;
  }

  private async hashOf(pin: string, {salt, iterations}: Pick<PinRecord, 'salt' | 'iterations'>) {
    const {subtle, toBytes, toText} = this.options.crypto;
    const name = 'PBKDF2';
    const key = await subtle.importKey('raw', toBytes(pin, 'utf8'), {name}, false, ['deriveBits']);
    const recipe = {name, hash: 'SHA-256', salt: toBytes(salt, 'base64'), iterations} as const;
    return toText(await subtle.deriveBits(recipe, key, 256), 'base64');
  }
}
