import {sheetKey} from '@field/core/collections/collectionSheet';
import {type PastMeeting, recentMeetings} from '@field/core/collections/pastMeetings';
import {sheetDrafts} from '@field/offline/lending/sheets';
import {Card} from '../../../components/Card';
import {useBook, useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Pill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

const MEETINGS_SHOWN = 4;

function MeetingRow({centerId, date, sheet}: PastMeeting & {centerId: string}) {
  const {t} = useTranslation();
  const [{money, longDate}, stack] = [useFormats(), useStack()];
  const lapse = useStoreValue(({localTables}) =>
    localTables.get(sheetDrafts, sheetKey(centerId, date)) ? 'unsubmitted' : 'missed',
  );
  return (
    <ListRow
      title={longDate(date)}
      detail={
        sheet
          ? t('collections.meetings.held', {
              collected: money(sheet.collectedTotal),
              due: money(sheet.dueTotal),
              present: sheet.presentCount,
              count: sheet.rowCount,
            })
          : t(`collections.meetings.${lapse}Detail`)
      }
      trailing={!sheet && <Pill tone="warning" label={t(`collections.meetings.${lapse}`)} />}
      onPress={() => stack.navigate('Sheet', {centerId, date})}
    />
  );
}

export function CenterMeetings({centerId}: {centerId: string}) {
  const {t} = useTranslation();
  const today = useToday();
  const meetings = useBook(
    book => {
      const center = book.get('center', centerId);
      return center ? recentMeetings(book, center, today, MEETINGS_SHOWN) : [];
    },
    [centerId, today],
  );
  return (
    <Section title={t('collections.meetings.title')}>
      {meetings.length === 0 ? (
        <Text tone="neutral">{t('collections.meetings.none')}</Text>
      ) : (
        <Card divided>
          {meetings.map(meeting => (
            <MeetingRow key={meeting.date} centerId={centerId} {...meeting} />
          ))}
        </Card>
      )}
    </Section>
  );
}
