import {recentMeetings} from '@field/core/lending/meetingHistory';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Pill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

const MEETINGS_SHOWN = 4;

export function CenterMeetings({centerId}: {centerId: string}) {
  const {t} = useTranslation();
  const [{money, longDate}, today, stack] = [useFormats(), useToday(), useStack()];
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
          {meetings.map(({date, sheet}) => (
            <ListRow
              key={date}
              title={longDate(date)}
              detail={
                sheet
                  ? t('collections.meetings.held', {
                      collected: money(sheet.collectedTotal),
                      due: money(sheet.dueTotal),
                      present: sheet.presentCount,
                      count: sheet.rowCount,
                    })
                  : t('collections.meetings.noSheet')
              }
              trailing={!sheet && <Pill tone="warning" label={t('collections.meetings.missed')} />}
              onPress={() => stack.navigate('Sheet', {centerId, date})}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
