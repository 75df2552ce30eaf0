import {
  STORE_KEY_PATHS,
  UNWRAP_WITHIN_MS,
  type UnwrapReply,
  type WrappedKeys,
} from '@field/core/protocol/storeKey';
import {CoalescedTask} from '../coalescedTask';
import type {Api} from '../http/api';
import {LinkError} from '../http/linkError';
import type {Session} from '../session/session';
import {isStuck, isUnaccepted} from '../store/pendingChange';
import type {Store} from '../store/store';
import {unsentOf} from '../sync/overview';
import type {Syncer} from '../sync/syncer';
import {uploadTable} from '../uploads/uploads';
import {KeyMissing, type KeyRecovery, type Vault} from './vault';

export const keyRecoveryOf = (session: Session): KeyRecovery => ({
  refreshToken: session.refreshToken,
  async unwrap(wrappedKeys) {
    const {passwordAt = 0} = session.state;
    // Asking in vain would renew the session, and so retire the token that a key may be wrapped under.
    if (session.now() - passwordAt > UNWRAP_WITHIN_MS) throw new KeyMissing('needsPassword');
    try {
      return (await session.api.post<UnwrapReply>(STORE_KEY_PATHS.unwrap, {wrappedKeys})).key;
    } catch (error) {
      throw error instanceof LinkError ? new KeyMissing('needsPassword') : error;
    }
  },
});

export const wrapBy = (api: Api) => async (key: string) =>
  (await api.post<WrappedKeys>(STORE_KEY_PATHS.wrap, {key})).wrappedKeys;

function hasWorkToHandIn(store: Store): boolean {
  const {unsentCash, unsentSheets} = unsentOf(store);
  return (
    Boolean(unsentCash ?? unsentSheets) ||
    store.pendingChanges.some(pending => isUnaccepted(pending) && !isStuck(pending)) ||
    store.localTables.all(uploadTable).some(({state}) => state === 'local')
  );
}

type Services = {session: Session; store: Store; syncer: Pick<Syncer, 'subscribe'>};

/**
 * Has the server wrap the key. A phone that is signed out as lost gives the key up once its work is
 * handed in, so that it cannot read what it keeps for a restore. `check` runs by itself until `stop`.
 */
export function superviseKey(vault: Vault, {session, store, syncer}: Services) {
  const wrap = wrapBy(session.api);
  let hasKey = true;

  async function run() {
    const needsKey = session.state.revokedAs !== 'signedOut' || hasWorkToHandIn(store);
    if (needsKey !== hasKey) await (needsKey ? vault.keepKey() : vault.giveUpKey());
    hasKey = needsKey;
    if (hasKey) await vault.keepRecoverable(wrap, store.pullState.epoch);
  }

  // What fails, most likely for lack of a network, is tried again at the next event.
  const task = new CoalescedTask(() => run().catch(() => {}));
  const check = () => task.request();
  const stops = [syncer, session].map(source => source.subscribe(check));
  void check();
  return {check, stop: () => stops.forEach(stop => stop())};
}
