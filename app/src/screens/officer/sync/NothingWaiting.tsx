import {draftTable} from '@field/offline/onboarding/drafts';
import {useLocalTable} from '../../../components/context/storeHooks';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {EmptyState} from '../../../components/EmptyState';
import {useTranslation} from '../../../locales/useTranslation';

const ICONS = {checking: 'cloud-sync-outline', unconfirmed: 'cloud-question-outline'} as const;

/** Says "synced" only once a sync has shown it. It draws nothing while anything is lacking. */
export function NothingWaiting() {
  const {t} = useTranslation();
  const {verdict} = useSyncOverview();
  const count = useLocalTable(draftTable).length;
  if (verdict === 'behind') return null;
  return verdict === 'synced' ? (
    <EmptyState
      icon="cloud-check-outline"
      title={t('sync.empty.title')}
      detail={count > 0 ? t('home.draftsStay', {count}) : t('sync.empty.detail')}
    />
  ) : (
    <EmptyState
      icon={ICONS[verdict]}
      title={t(`home.${verdict}.title`)}
      detail={t(`home.${verdict}.detail`)}
    />
  );
}
