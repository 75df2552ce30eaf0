import {useEffect} from 'react';
import {useStoreValue} from '../context/storeHooks';
import {useOnlineRead} from './OnlineReads';

/** An online read that is made again after each sync, so that it is as fresh as the records. */
export function useReadAfterSync<Reply>(path: string, {enabled = true} = {}) {
  const read = useOnlineRead<Reply>(path, undefined, {enabled});
  const lastSyncAt = useStoreValue(({pullState}) => pullState.lastSyncAt);
  const {refetch} = read;
  useEffect(() => {
    if (enabled) void refetch({cancelRefetch: false});
  }, [refetch, enabled, lastSyncAt]);
  return read;
}
