import type {PushReply, PushRequest} from '@field/core/protocol/sync';
import {FIRST_PROTOCOL} from '@field/core/protocol/version';
import {logPush, proofsFor} from '../recovery/pushLog';
import {replacedDigest, unitDigest} from '../recovery/unitDigests';
import {branchOf, withBranchLock} from '../store/branches';
import type {Database} from '../store/database';
import {applyPush} from './applyPush';
import type {Caller} from '../auth/caller';
import {readItem} from './readChanges';
import {rejected} from './results';
import {namingIgnoredFields, refusingUnknownFields} from './unknownFields';

export type Push = Omit<PushRequest, 'changes'> & {
  changes: readonly unknown[];
  protocol?: number;
  /** For changes that the server makes on the caller's behalf. */
  isTrusted?: boolean;
};

/** Answers each change, in one transaction. */
export const pushChanges = (
  database: Database,
  caller: Caller,
  {changes, epoch, protocol = FIRST_PROTOCOL, isTrusted = false, keepsProofs = false}: Push,
  now: number,
): Promise<PushReply> =>
  withBranchLock(database.db, caller.branchId, async (db, locked) => {
    const isStrict = protocol > FIRST_PROTOCOL;
    const items = changes.map(raw => {
      const item = readItem(raw, branchOf(locked), now);
      return isStrict ? refusingUnknownFields(item) : item;
    });
    const replyWith = async (results: PushReply['results'], branch = locked) => ({
      results: isStrict
        ? results
        : results.map((result, index) => namingIgnoredFields(result, changes[index])),
      epoch: locked.epoch,
      ...(keepsProofs && (await proofsFor(db, branch, caller))),
    });
    // New work would get ahead of what the branch had decided before the restore.
    const mustWait = locked.isRecovering && keepsProofs && !isTrusted;
    if (mustWait || (epoch ?? locked.epoch) !== locked.epoch) {
      return replyWith(items.map(({id}) => rejected(id, {code: 'staleEpoch'})));
    }

    const {results, taken} = await applyPush(db, locked, caller, items, now, {
      isTrusted,
      noteBefore: keepsProofs ? (unit, book) => replacedDigest(locked, unit, book) : undefined,
    });
    if (!keepsProofs || taken.length === 0) return replyWith(results);
    const {id, role, active, isLost} = caller;
    const logged = await logPush(db, locked, {
      caller: {id, role, active, isLost},
      receivedAt: now,
      units: taken.map(({unit, note, isHeld}) => ({
        digest: unitDigest(locked, unit),
        replaced: note,
        isHeld: isHeld || undefined,
      })),
      serverChanges: isTrusted ? changes : undefined,
    });
    return replyWith(results, logged);
  });
