import {useEffect} from 'react';
import {isStuck} from '@field/offline/store/pendingChange';
import {usePendingChanges} from '../../../components/context/storeHooks';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {StuckCard} from './StuckCard';

/** The card that a mark leads to. Once it is settled, the officer is back at the record. */
export function StuckChangeScreen({navigation, route}: ScreenProps<'StuckChange'>) {
  const {t} = useTranslation();
  const pending = usePendingChanges().find(each => each.seq === route.params.seq && isStuck(each));
  useEffect(() => {
    if (!pending) navigation.goBack();
  }, [pending, navigation]);
  return (
    <Screen title={t('sync.sections.stuck')}>{pending && <StuckCard pending={pending} />}</Screen>
  );
}
