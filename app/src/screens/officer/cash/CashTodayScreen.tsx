import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {useFormats, useWorkspace} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {HomeTile, SHORT_VALUE} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {UnsubmittedSheets} from '../collections/UnsubmittedSheets';
import {CashDayCard, useCashDay} from './CashDayCard';
import {Handovers} from './Handovers';

export function CashTodayScreen() {
  const {t} = useTranslation();
  const [{money}, {syncer, profile}, day] = [useFormats(), useWorkspace(), useCashDay()];
  const {download} = useSyncOverview();
  return (
    <Screen
      title={t('cashToday.title')}
      onRefresh={syncer.syncNow}
      footer={<FigureLine isTotal label={t('cashToday.inHand')} value={money(day.inHand)} />}>
      {download === 'centers' && <Notice title={t('home.download.waiting')} />}
      <UnsubmittedSheets />
      <CashDayCard {...day} />
      <Handovers officerId={profile.id} />
    </Screen>
  );
}

export function CashTile() {
  const {t} = useTranslation();
  const [{money}, stack, {inHand}] = [useFormats(), useStack(), useCashDay()];
  return (
    <HomeTile
      // A long amount takes the icon's room, since it cannot wrap.
      icon={money(inHand).length > SHORT_VALUE ? undefined : 'wallet'}
      label={t('cashToday.title')}
      value={money(inHand)}
      onPress={() => stack.navigate('CashToday')}
    />
  );
}
