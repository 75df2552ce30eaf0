import {comingMeetings} from '@field/core/collections/pastMeetings';
import {BelowFold} from '../../../components/BelowFold';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {GoneScreen} from '../../../components/GoneScreen';
import {Column} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {scheduleText} from '../centers/meetingText';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {keyOfEntry, MeetingRow} from './MeetingRow';
import {MissedMeetingsNotice} from './MissedMeetings';
import {RecentMeetings} from './RecentMeetings';

const MEETINGS_EACH_WAY = 8;

export function CenterCalendarScreen({route: {params}}: ScreenProps<'CenterCalendar'>) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  const center = useRecord('center', params.centerId);
  const coming = useBook(
    book => (center ? comingMeetings(book, center, today, MEETINGS_EACH_WAY) : []),
    [center, today],
  );
  if (!center) return <GoneScreen entity="center" />;
  return (
    <Screen title={t('meetings.calendar')}>
      <Column gap="none">
        <Text variant="strong">{center.name}</Text>
        <Text variant="detail">{scheduleText(center, formats)}</Text>
      </Column>
      <LeftOutNotices about={center.id} entities={['meetingChange', 'collectionSheet']} />
      <MissedMeetingsNotice centerId={center.id} />
      {coming.length > 0 && (
        <Section title={t('meetings.coming')}>
          <Card divided>
            {coming.map(entry => (
              <MeetingRow key={keyOfEntry(entry)} center={center} {...entry} />
            ))}
          </Card>
        </Section>
      )}
      <BelowFold>
        <RecentMeetings center={center} count={MEETINGS_EACH_WAY} offersOlder />
      </BelowFold>
    </Screen>
  );
}
