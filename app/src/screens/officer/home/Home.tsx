import {DrawerActions} from '@react-navigation/native';
import {callingName} from '@field/core/values/callingName';
import {BelowFold} from '../../../components/BelowFold';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useSessionState} from '../../../components/context/session';
import {
  useFormats,
  useIsAdmin,
  useOwnName,
  useToday,
  useWorkspace,
} from '../../../components/context/workspace';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {BranchOverview} from '../../admin/home/BranchOverview';
import {MustUpdateNotice} from '../../admin/officers/MustUpdateNotice';
import {RecoveryWaiting} from '../../admin/recovery/RecoveryWaiting';
import {ChangedTermsRows} from '../accounts/ChangedTerms';
import {CashTile} from '../cash/CashTodayScreen';
import {OverdueTile} from '../cash/OverdueScreen';
import {CentersTile, MyCenters} from '../centers/homeParts';
import {ClientsTile} from '../clients/ClientsTile';
import {SheetsTile} from '../collections/SheetsScreen';
import {UnsubmittedSheets} from '../collections/UnsubmittedSheets';
import {UnseenDecisions} from '../decisions/UnseenDecisions';
import {DayProgress} from '../meetings/DayProgress';
import {MissedMeetingsNotice} from '../meetings/MissedMeetings';
import {DraftsSection} from '../onboarding/DraftsSection';
import {DayToggle, PathTile} from '../path/homeParts';
import {ProductsTile} from '../products/ProductsScreen';
import {DownloadProgress} from '../sync/DownloadProgress';
import {SyncSummary} from '../sync/SyncSummary';
import {SyncTile} from '../sync/SyncTile';
import {ClockQuestion} from './ClockQuestion';

function partOfDay(time: string) {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

function SessionWarnings() {
  const {t} = useTranslation();
  const {daysLeft, isClockWrong} = useSessionState();
  return (
    <>
      {isClockWrong && (
        <Notice
          tone="danger"
          icon="clock-alert"
          title={t('home.clockWrong')}
          detail={t('home.clockWrongDetail')}
        />
      )}
      {!!daysLeft && (
        <Notice
          icon="lock-clock"
          title={t('home.locksIn', {count: daysLeft})}
          detail={t('home.locksDetail')}
        />
      )}
    </>
  );
}

export function Home() {
  const {t} = useTranslation();
  const {store, syncer} = useWorkspace();
  const [formats, today, stack] = [useFormats(), useToday(), useStack()];
  const name = callingName(useOwnName());
  const [isAdmin, isDesk] = [useIsAdmin(), useIsDesk()];
  const newClient = {
    icon: 'account-plus',
    label: t('home.newClient'),
    onPress: () => stack.navigate('Onboarding'),
  } as const;

  return (
    <Screen
      wide={isAdmin}
      title={t('common.appName')}
      leading={
        !isDesk && (
          <IconButton
            icon="menu"
            label={t('home.menu')}
            onPress={() => stack.dispatch(DrawerActions.openDrawer())}
          />
        )
      }
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('home.search')}
            onPress={() => stack.navigate('Clients', {focusSearch: true})}
          />
          {isAdmin ? (
            <IconButton {...newClient} />
          ) : (
            <IconButton
              icon="account-circle"
              label={t('home.account')}
              onPress={() => stack.navigate('About')}
            />
          )}
        </>
      }
      footer={!isAdmin && <Button tone="success" {...newClient} />}
      onRefresh={syncer.syncNow}>
      <Column gap="none">
        <Text variant="display">
          {t(`home.greeting.${partOfDay(formats.time(store.now()))}`, {name})}
        </Text>
        <Text variant="detail">{formats.longDate(today)}</Text>
      </Column>
      <SessionWarnings />
      <ClockQuestion />
      {isAdmin && <RecoveryWaiting />}
      <DownloadProgress />
      <UnsubmittedSheets />
      <MustUpdateNotice />
      {isAdmin ? <BranchOverview /> : <MissedMeetingsNotice />}
      <Card dense>
        <SyncSummary onPress={() => stack.navigate('Sync')} />
        <UnseenDecisions />
        {!isAdmin && <ChangedTermsRows />}
        <DayToggle />
        <DayProgress />
      </Card>
      <Row wrap>
        <ClientsTile />
        <CentersTile />
        <SheetsTile />
        <CashTile />
        {!isAdmin && <OverdueTile />}
        <ProductsTile />
        <PathTile />
        <SyncTile />
      </Row>
      <BelowFold>
        <DraftsSection />
        <MyCenters />
      </BelowFold>
    </Screen>
  );
}
