import {calendarOf, nextMeetingOf} from '@field/core/centers/calendar';
import {centerRoster} from '@field/core/centers/members';
import type {Center} from '@field/core/centers/center';
import {centerStanding} from '@field/core/reports/portfolio';
import {BelowFold} from '../../../components/BelowFold';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {
  useFormats,
  useIsAdmin,
  useToday,
  useWorkspace,
} from '../../../components/context/workspace';
import {GoneScreen} from '../../../components/GoneScreen';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {IconLine} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {CenterStanding} from '../../reports/CenterStanding';
import {CenterMoneyTiles} from '../collections/CenterMoneyTiles';
import {CenterSheetButton} from '../collections/CenterSheetButton';
import {CenterGroups} from '../groups/CenterGroups';
import {changeText} from '../meetings/changeText';
import {MissedMeetingsNotice} from '../meetings/MissedMeetings';
import {RecentMeetings} from '../meetings/RecentMeetings';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {VisitsSection} from '../visits/VisitsSection';
import {CenterMembers} from './CenterMembers';
import {CenterNotices} from './CenterNotices';
import {CenterPlace} from './CenterPlace';
import {nextMeetingText, scheduleText} from './meetingText';
import {useClosing} from './useClosing';

const RECENT_MEETINGS = 4;

export function CenterScreen({route}: ScreenProps<'Center'>) {
  const center = useRecord('center', route.params.centerId);
  return center ? <CenterDetail center={center} /> : <GoneScreen entity="center" />;
}

function CenterDetail({center}: {center: Center}) {
  const {t} = useTranslation();
  const [stack, isAdmin, {syncer}] = [useStack(), useIsAdmin(), useWorkspace()];
  const centerId = center.id;
  const roster = useBook(book => centerRoster(book, centerId), [centerId]);
  const today = useToday();
  const standing = useBook(book => centerStanding(book, center, today), [center, today]);
  const {close} = useClosing(center);

  const actions = (
    <>
      <IconButton
        icon="pencil"
        label={t('centers.detail.edit')}
        onPress={() => stack.navigate('CenterForm', {centerId})}
      />
      <OverflowMenu
        choices={[
          {
            icon: 'history',
            label: t('centers.detail.history'),
            onPress: () => stack.navigate('History', {entity: 'center', id: centerId}),
          },
          !center.closed && {
            icon: 'account-arrow-right',
            label: t('groupMoves.title'),
            onPress: () => stack.navigate('MoveGroups', {centerId}),
          },
          isAdmin &&
            !center.closed && {
              icon: 'calendar-remove',
              tone: 'danger',
              label: t('centers.closing.close'),
              onPress: close,
            },
        ]}
      />
    </>
  );

  return (
    <Screen title={center.name} actions={actions} onRefresh={syncer.syncNow}>
      <LeftOutNotices
        about={centerId}
        entities={['center', 'group', 'meetingChange', 'collectionSheet']}
      />
      <CenterNotices center={center} />
      <MissedMeetingsNotice centerId={centerId} />
      <NextMeeting center={center} />
      <CenterMoneyTiles standing={standing} />
      <CenterPlace center={center} />
      <BelowFold>
        <CenterStanding center={center} standing={standing} />
        <CenterGroups center={center} groups={roster.groups} />
        <CenterMembers center={center} roster={roster} />
        <RecentMeetings center={center} count={RECENT_MEETINGS} />
        <VisitsSection target={{centerId}} />
      </BelowFold>
    </Screen>
  );
}

function NextMeeting({center}: {center: Center}) {
  const {t} = useTranslation();
  const [formats, today, stack] = [useFormats(), useToday(), useStack()];
  const nextOn = useBook(book => nextMeetingOf(book, center, today), [center, today]);
  const changes = useBook(
    book =>
      calendarOf(book, center)
        .between(today, nextOn ?? today)
        .flatMap(meeting => changeText(meeting, formats) ?? []),
    [center, today, nextOn, formats],
  );
  if (!nextOn) return <SyncBadge id={center.id} />;
  return (
    <Card>
      <Row>
        <Icon name="calendar-clock" tone="success" />
        <Column grow gap="none">
          <Text variant="detail">{scheduleText(center, formats)}</Text>
          <Text variant="strong">{nextMeetingText(nextOn, today, formats)}</Text>
          <SyncBadge id={center.id} />
        </Column>
      </Row>
      {changes.map(text => (
        <IconLine key={text} icon="calendar-alert" tone="warning" text={text} />
      ))}
      <CenterSheetButton centerId={center.id} />
      <Button
        variant="outline"
        icon="calendar-month"
        label={t('meetings.calendar')}
        onPress={() => stack.navigate('CenterCalendar', {centerId: center.id})}
      />
    </Card>
  );
}
