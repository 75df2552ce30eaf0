import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useStack} from '../../../navigation/useStack';

/** A sync can take a client off the phone while one of her screens is open. */
export function ClientGone() {
  const {t} = useTranslation();
  const {goBack} = useStack();
  return (
    <Screen title={t('profile.title')}>
      <EmptyState
        icon="account-arrow-right-outline"
        title={t('profile.gone.title')}
        detail={t('profile.gone.detail')}
        action={{label: t('common.back'), onPress: goBack}}
      />
    </Screen>
  );
}
