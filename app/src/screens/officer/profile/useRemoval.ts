import type {Edit} from '@field/offline/store/edits';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {confirm} from '../../../components/dialog/confirm';
import {toast} from '../../../components/toast/toast';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {useVerdictToast} from '../sync/useVerdictToast';

type Texts = {title: string; detail: string; done: string};

/** Asks, then saves edits that delete something. What the rules would refuse is said instead of asked. */
export function useRemoval() {
  const {t} = useTranslation();
  const [store, reportVerdict] = [useStore(), useVerdictToast()];
  return async (edits: Edit[], {title, detail, done}: Texts) => {
    const [obstacle] = store.problemsWith(edits);
    if (obstacle) return toast.error(problemText(obstacle));
    const isSure = await confirm({title, detail, confirmLabel: t('common.delete'), tone: 'danger'});
    if (isSure && isSaved(await store.save(edits))) reportVerdict({done});
  };
}
