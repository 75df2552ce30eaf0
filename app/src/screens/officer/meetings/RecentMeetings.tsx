import type {Center} from '@field/core/centers/center';
import {recentMeetings} from '@field/core/collections/pastMeetings';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {keyOfEntry, MeetingRow} from './MeetingRow';
import {useOlderSheets} from './useOlderSheets';

/** Without `offersOlder`, it leads to older meetings only if the phone has too few. */
type Props = {center: Center; count: number; offersOlder?: boolean};

export function RecentMeetings({center, count, offersOlder}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const {from, footer, showsOlder} = useOlderSheets(center.id);
  const entries = useBook(
    book => recentMeetings(book, center, today, showsOlder ? Infinity : count, from),
    [center, today, count, showsOlder, from],
  );
  return (
    <Section title={t('meetings.recent')}>
      {entries.length === 0 ? (
        <Text tone="neutral">
          {from ? t('older.noneRecent', {days: POSTING_DAYS}) : t('meetings.noneYet')}
        </Text>
      ) : (
        <Card divided>
          {entries.map(entry => (
            <MeetingRow key={keyOfEntry(entry)} center={center} {...entry} />
          ))}
        </Card>
      )}
      {(offersOlder || entries.length < count) && footer}
    </Section>
  );
}
