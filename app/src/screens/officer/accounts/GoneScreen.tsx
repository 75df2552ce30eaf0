import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';

export function GoneScreen({title}: {title: string}) {
  const {t} = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon="file-hidden" title={t('accounts.gone')} detail={t('accounts.goneDetail')} />
    </Screen>
  );
}
