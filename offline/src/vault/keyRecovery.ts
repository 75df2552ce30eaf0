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
import type {Store} from '../store/store';
import type {Syncer} from '../sync/syncer';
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

type Services = {api: Api; store: Store; syncer: Pick<Syncer, 'subscribe'>};

/** Tries now and with each sync, and sends nothing once it has succeeded. Returns the way to stop. */
export function keepKeyRecoverable(vault: Vault, {api, store, syncer}: Services): () => void {
  const task = new CoalescedTask(() =>
    vault.keepRecoverable(wrapBy(api), store.pullState.epoch).catch(() => {}),
  );
  void task.request();
  return syncer.subscribe(() => void task.request());
}
