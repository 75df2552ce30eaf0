import type {PendingChange} from '@field/offline/store/pendingChange';
import {useSyncStatus} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {describe} from './describe';

export function QueuedRow({pending, isHeldUp}: {pending: PendingChange; isHeldUp: boolean}) {
  const {t} = useTranslation();
  const isSending = useSyncStatus(({sending}) => sending.has(pending.seq));
  return (
    <ListRow
      {...describe(pending.changes, pending.subject.name, useFormats())}
      {...(isHeldUp && {detail: t('sync.action.heldUp'), tone: 'warning'})}
      trailing={<StatusPill status={isSending ? 'sending' : 'queued'} />}
    />
  );
}
