import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {onlineManager, QueryClient, useQuery} from '@tanstack/react-query';
import {PersistQueryClientProvider, removeOldestQuery} from '@tanstack/react-query-persist-client';
import {type ReactNode, useEffect, useMemo} from 'react';
import {PROTOCOL} from '@field/core/protocol/version';
import {DAY_MS} from '@field/core/values/dates';
import {memoizeByObject} from '@field/core/values/memoize';
import type {Vault} from '@field/offline/vault/vault';
import {useSessionState} from '../context/session';
import {useWorkspace} from '../context/workspace';

/** Longer than a session lasts offline, and short of where timers overflow. */
const KEPT_MS = 14 * DAY_MS;
/** The whole cache is one stored value, and Android reads at most 2 MB. */
const MAX_CACHE_LENGTH = 600_000;

function serialize(cache: object): string {
  const text = JSON.stringify(cache);
  if (text.length > MAX_CACHE_LENGTH) throw new RangeError('The oldest read must go.');
  return text;
}

/** An answer that can never be kept, such as a year's totals, must not push the others out. */
const fitsCache = memoizeByObject(
  (answer: object) => JSON.stringify(answer).length < MAX_CACHE_LENGTH,
);
function cacheIn(vault: Vault) {
  const cache = vault.openCache();
  return {
    getItem: async (key: string) => (await (await cache).getMany([key]))[key],
    setItem: async (key: string, value: string) => (await cache).setMany({[key]: value}),
    removeItem: async (key: string) => (await cache).removeMany([key]),
  };
}

/** Keeps what an officer has read online, in a cache of her own, for when she is offline. */
export function OnlineReads({children}: {children: ReactNode}) {
  const {vault, profile, hasNetwork} = useWorkspace();
  const isRevoked = useSessionState().status === 'revoked';
  const {client, persister} = useMemo(
    () => ({
      client: new QueryClient({
        defaultOptions: {queries: {gcTime: KEPT_MS, retry: false, networkMode: 'offlineFirst'}},
      }),
      persister: createAsyncStoragePersister({
        storage: cacheIn(vault),
        serialize,
        retry: removeOldestQuery,
      }),
    }),
    [vault],
  );

  useEffect(
    () => hasNetwork.subscribe(() => onlineManager.setOnline(hasNetwork.get())),
    [hasNetwork],
  );

  useEffect(() => {
    if (!isRevoked) return;
    client.clear();
    void persister.removeClient();
  }, [isRevoked, client, persister]);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: KEPT_MS,
        // Answers to another protocol may have another shape, and those to another role show too much.
        buster: `${PROTOCOL}/${profile.role}`,
        // A read that has just failed offline must keep its last answer.
        dehydrateOptions: {shouldDehydrateQuery: ({state: {data}}) => !!data && fitsCache(data)},
      }}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** A GET that is kept for offline: `data` is its last answer, also beside an `error`. */
export function useOnlineRead<Reply>(
  path: string,
  query?: Record<string, string | undefined>,
  options?: {staleTime?: number; enabled?: boolean},
) {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: [path, query],
    queryFn: () => api.get<Reply>(path, query),
    ...options,
  });
}
