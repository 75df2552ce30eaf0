import type {OfficerList} from '@field/core/protocol/signIn';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {useWorkspace} from '../../../components/context/workspace';

/** Accounts are managed online. Centers come from the phone's records, with unsent changes in. */
export function useOfficers() {
  const {api, syncer} = useWorkspace();
  const read = useOnlineRead<OfficerList>('/officers');

  async function post<Reply>(path: string, body: object = {}) {
    const reply = await api.post<Reply>(`/officers${path}`, body);
    void read.refetch();
    void syncer.syncNow();
    return reply;
  }

  return {read, post};
}
