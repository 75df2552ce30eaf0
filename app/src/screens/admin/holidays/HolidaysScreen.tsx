import type {Holiday} from '@field/core/centers/holiday';
import {compareText} from '@field/core/values/order';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useRecords} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Pill} from '../../../components/Pill';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LeftOutNotices} from '../../officer/sync/LeftOutNotices';

function HolidayCard({id, name, from, to}: Holiday) {
  const {t} = useTranslation();
  const [{date}, stack] = [useFormats(), useStack()];
  const isPast = to < useToday();
  return (
    <Card dense>
      <ListRow
        icon="calendar-star"
        iconTone={isPast ? 'neutral' : 'primary'}
        title={name}
        detail={from === to ? date(from) : t('holidays.range', {from: date(from), to: date(to)})}
        trailing={isPast && <Pill tone="neutral" label={t('holidays.past')} />}
        onPress={() => stack.navigate('HolidayForm', {holidayId: id})}>
        <SyncBadge id={id} />
      </ListRow>
    </Card>
  );
}

const renderHoliday = (holiday: Holiday) => <HolidayCard {...holiday} />;

export function HolidaysScreen() {
  const {t} = useTranslation();
  const [today, stack] = [useToday(), useStack()];
  const all = [...useRecords('holiday')].sort((a, b) => compareText(a.from, b.from));
  const [coming, past] = [all.filter(({to}) => to >= today), all.filter(({to}) => to < today)];
  return (
    <Screen
      title={t('holidays.title')}
      scroll={false}
      footer={
        <Button
          tone="success"
          icon="plus"
          label={t('holidays.add')}
          onPress={() => stack.navigate('HolidayForm', {})}
        />
      }>
      <List
        items={[...coming, ...past.reverse()]}
        keyOf={holiday => holiday.id}
        renderItem={renderHoliday}
        header={<LeftOutNotices entities={['holiday']} />}
        empty={
          <EmptyRecords
            icon="calendar-star"
            title={t('holidays.none')}
            detail={t('holidays.noneDetail')}
          />
        }
      />
    </Screen>
  );
}
