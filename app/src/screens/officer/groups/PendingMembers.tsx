import type {Client} from '@field/core/clients/client';
import {revision} from '@field/offline/store/edits';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {confirm} from '../../../components/dialog/confirm';
import {Notice} from '../../../components/Notice';
import {useClientName} from '../../../components/records/useClientName';
import {useTranslation} from '../../../locales/useTranslation';
import {useVerdictToast} from '../sync/useVerdictToast';

/** Offers to activate all of a group's pending members at once. */
export function PendingMembers({members}: {members: Client[]}) {
  const {t} = useTranslation();
  const [store, reportVerdict] = [useStore(), useVerdictToast()];
  const nameOf = useClientName();
  const waiting = members.filter(({status}) => status === 'pending');
  const count = waiting.length;
  if (count === 0) return null;

  async function activate() {
    const isSure = await confirm({
      title: t('groups.activate.question', {count}),
      detail: waiting.map(nameOf).join('\n'),
      confirmLabel: t('profile.status.activate'),
    });
    const edits = waiting.map(opened =>
      revision('client', opened.id, {status: 'active'}, {opened}),
    );
    if (isSure && isSaved(await store.save(edits))) {
      reportVerdict({done: t('groups.activate.done', {count})});
    }
  }

  return (
    <Notice
      tone="primary"
      icon="account-clock"
      title={t('groups.activate.pending', {count})}
      action={{label: t('groups.activate.action', {count}), onPress: activate}}
    />
  );
}
