import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';

export function CenterGone() {
  const {t} = useTranslation();
  return (
    <Screen title={t('centers.center')}>
      <EmptyState
        icon="home-export-outline"
        title={t('centers.gone.title')}
        detail={t('centers.gone.detail')}
      />
    </Screen>
  );
}
