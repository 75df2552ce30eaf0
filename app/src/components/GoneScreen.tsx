import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '../locales/useTranslation';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

const ICONS = {
  client: 'account-arrow-right-outline',
  center: 'home-export-outline',
  group: 'account-group',
} as const;

/** A sync can take a record off the phone while one of its screens is open. */
export function GoneScreen({entity}: {entity: keyof typeof ICONS}) {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  return (
    <Screen title={t(`records.entity.${entity}`)}>
      <EmptyState
        icon={ICONS[entity]}
        title={t(`records.gone.${entity}.title`)}
        detail={t(`records.gone.${entity}.detail`)}
        action={{label: t('common.back'), onPress: goBack}}
      />
    </Screen>
  );
}
