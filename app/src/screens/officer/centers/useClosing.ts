import type {Center} from '@field/core/centers/center';
import {revision} from '@field/offline/store/edits';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {confirm} from '../../../components/dialog/confirm';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

export function useClosing({id, name}: Center) {
  const {t} = useTranslation();
  const [store, stack] = [useStore(), useStack()];

  async function close() {
    const edits = [revision('center', id, {closed: true})];
    const [problem] = store.problemsWith(edits);
    if (problem) {
      const wantsClients = await confirm({
        title: t('centers.closing.refused', {name}),
        detail: problemText(problem),
        confirmLabel: t('centers.closing.seeClients'),
      });
      if (wantsClients) stack.navigate('Clients', {centerId: id});
      return;
    }
    const agreed = await confirm({
      title: t('centers.closing.question', {name}),
      detail: t('centers.closing.detail'),
      confirmLabel: t('centers.closing.close'),
      tone: 'danger',
    });
    if (agreed) isSaved(await store.save(edits));
  }

  const reopen = async () => isSaved(await store.save([revision('center', id, {closed: null})]));

  return {close, reopen};
}
