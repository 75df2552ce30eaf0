import {useSyncStatus} from '../../../components/context/storeHooks';
import {useTranslation} from '../../../locales/useTranslation';
import {WaitingRow} from '../WaitingRow';

export function RecoveryWaiting() {
  const {t} = useTranslation();
  return (
    useSyncStatus(({trouble}) => trouble === 'restoring') && (
      <WaitingRow icon="backup-restore" title={t('recovery.waitingRow')} route="Recovery" />
    )
  );
}
