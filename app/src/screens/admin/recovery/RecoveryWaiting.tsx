import {Card} from '../../../components/Card';
import {useSyncStatus} from '../../../components/context/storeHooks';
import {useTranslation} from '../../../locales/useTranslation';
import {WaitingRow} from '../WaitingRow';

export function RecoveryWaiting() {
  const {t} = useTranslation();
  return (
    useSyncStatus(({trouble}) => trouble === 'restoring') && (
      <Card dense>
        <WaitingRow icon="backup-restore" title={t('recovery.waitingRow')} route="Recovery" />
      </Card>
    )
  );
}
