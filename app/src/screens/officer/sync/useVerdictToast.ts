import {blockersOf} from '@field/offline/store/pendingChange';
import {useWorkspace} from '../../../components/context/workspace';
import {toast} from '../../../components/toast/toast';
import {t} from '../../../locales/i18n';

type Texts = {done: string; unsent?: string; refused?: string};

/** Reports on the save that was just made, and calls it done only if the server has applied it. */
export function useVerdictToast() {
  const {store, syncer} = useWorkspace();
  return ({
    done,
    unsent = t('stuck.verdict.unsent', {done}),
    refused = t('stuck.verdict.refused'),
  }: Texts) => {
    // A save keeps its time when it is sent again under new ids.
    const savedAt = store.pendingChanges.at(-1)?.changes[0]?.at;
    void syncer.sync().then(() => {
      const pending = store.pendingChanges.find(({changes}) => changes[0]?.at === savedAt);
      if (pending && blockersOf(store.pendingChanges).has(pending)) toast.error(refused);
      else toast.success(pending ? unsent : done);
    });
  };
}
