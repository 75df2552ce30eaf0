import {useEffect} from 'react';
import {isStuck} from '@field/offline/store/action';
import {useActions} from '../../../components/context/storeHooks';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {StuckCard} from './StuckCard';

/** The card that a mark leads to. Once it is settled, the officer is back at the record. */
export function StuckSaveScreen({navigation, route}: ScreenProps<'StuckSave'>) {
  const {t} = useTranslation();
  const action = useActions().find(each => each.seq === route.params.seq && isStuck(each));
  useEffect(() => {
    if (!action) navigation.goBack();
  }, [action, navigation]);
  return (
    <Screen title={t('sync.sections.stuck')}>{action && <StuckCard action={action} />}</Screen>
  );
}
