import type {Center} from '@field/core/centers/center';
import {recentMeetings} from '@field/core/collections/pastMeetings';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {keyOfEntry, MeetingRow} from './MeetingRow';

export function RecentMeetings({center, count}: {center: Center; count: number}) {
  const {t} = useTranslation();
  const today = useToday();
  const entries = useBook(
    book => recentMeetings(book, center, today, count),
    [center, today, count],
  );
  return (
    <Section title={t('meetings.recent')}>
      {entries.length === 0 ? (
        <Text tone="neutral">{t('meetings.noneYet')}</Text>
      ) : (
        <Card divided>
          {entries.map(entry => (
            <MeetingRow key={keyOfEntry(entry)} center={center} {...entry} />
          ))}
        </Card>
      )}
    </Section>
  );
}
