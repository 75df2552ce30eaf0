import {holidayAmong} from '@field/core/centers/holiday';
import {useRecords} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {ProgressBar} from '../../../components/progress';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {useListedCenters} from '../centers/useListedCenters';

/** How many of today's meetings are done, and the way to the next. */
export function DayProgress() {
  const {t} = useTranslation();
  const [today, stack] = [useToday(), useStack()];
  const holiday = holidayAmong(useRecords('holiday'), today);
  const todays = useListedCenters().filter(({nextOn}) => nextOn === today);
  if (holiday) {
    return (
      <ListRow icon="calendar-star" title={holiday.name} detail={t('meetings.today.holiday')} />
    );
  }
  if (todays.length === 0) return null;
  const [done, count] = [todays.filter(({isDone}) => isDone).length, todays.length];
  const next = todays.find(({isDone}) => !isDone)?.center;
  return (
    <ListRow
      title={t('meetings.today.progress', {done, count})}
      detail={next && t('meetings.today.next', {name: next.name, time: next.meetingTime})}
      onPress={next && (() => stack.navigate('Center', {centerId: next.id}))}>
      <ProgressBar share={done / count} label={t('meetings.today.bar')} />
    </ListRow>
  );
}
