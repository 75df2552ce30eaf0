import type {Action} from '@field/offline/store/action';
import {useSyncStatus} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {describe} from './describe';

export function QueuedRow({action, isHeldUp}: {action: Action; isHeldUp: boolean}) {
  const {t} = useTranslation();
  const isSending = useSyncStatus(({sending}) => sending.has(action.seq));
  return (
    <ListRow
      {...describe(action.changes, action.subject.name, useFormats())}
      {...(isHeldUp && {detail: t('sync.action.heldUp'), tone: 'warning'})}
      trailing={<StatusPill status={isSending ? 'sending' : 'queued'} />}
    />
  );
}
