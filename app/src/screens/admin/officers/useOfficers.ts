import {useQueryClient} from '@tanstack/react-query';
import type {PhoneList} from '@field/core/protocol/phones';
import type {OfficerList} from '@field/core/protocol/signIn';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {useWorkspace} from '../../../components/context/workspace';

export const usePhones = () => useOnlineRead<PhoneList>('/phones');

/** Accounts are managed online. Centers come from the phone's records, with unsent changes in. */
export function useOfficers() {
  const {api, syncer} = useWorkspace();
  const read = useOnlineRead<OfficerList>('/officers');
  const queries = useQueryClient();

  // A call whose reply was lost has changed the lists too.
  const post = <Reply>(path: string, body: object = {}) =>
    api.post<Reply>(`/officers${path}`, body).finally(() => {
      for (const list of ['/officers', '/phones'])
        void queries.invalidateQueries({queryKey: [list]});
      void syncer.syncNow();
    });

  return {read, post};
}
