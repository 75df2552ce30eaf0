import {nextMeetingOf} from '@field/core/centers/directory';
import {centerRoster} from '@field/core/centers/members';
import type {Center} from '@field/core/centers/center';
import {BelowFold} from '../../../components/BelowFold';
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
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {CenterMeetings} from '../collections/CenterMeetings';
import {CenterMoneyTiles} from '../collections/CenterMoneyTiles';
import {CenterSheetButton} from '../collections/CenterSheetButton';
import {CenterGroups} from '../groups/CenterGroups';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {VisitsSection} from '../visits/VisitsSection';
import {CenterMembers} from './CenterMembers';
import {CenterNotices} from './CenterNotices';
import {CenterPlace} from './CenterPlace';
import {nextMeetingText, scheduleText} from './meetingText';
import {useClosing} from './useClosing';

export function CenterScreen({route}: ScreenProps<'Center'>) {
  const center = useRecord('center', route.params.centerId);
  return center ? <CenterDetail center={center} /> : <GoneScreen entity="center" />;
}

function CenterDetail({center}: {center: Center}) {
  const {t} = useTranslation();
  const [stack, isAdmin, {syncer}] = [useStack(), useIsAdmin(), useWorkspace()];
  const centerId = center.id;
  const roster = useBook(book => centerRoster(book, centerId), [centerId]);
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
      <LeftOutNotices about={centerId} entities={['center', 'group', 'collectionSheet']} />
      <CenterNotices center={center} />
      <NextMeeting center={center} />
      <CenterMoneyTiles centerId={centerId} />
      <CenterPlace center={center} />
      <BelowFold>
        <CenterGroups center={center} groups={roster.groups} />
        <CenterMembers center={center} roster={roster} />
        <CenterMeetings centerId={centerId} />
        <VisitsSection target={{centerId}} />
      </BelowFold>
    </Screen>
  );
}

function NextMeeting({center}: {center: Center}) {
  const [formats, today] = [useFormats(), useToday()];
  const nextOn = nextMeetingOf(center, today);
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
      <CenterSheetButton centerId={center.id} />
    </Card>
  );
}
