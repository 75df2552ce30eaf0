import {useState} from 'react';
import {addUp, type CollectionReport, type Period} from '@field/core/collections/totals';
import {cashInHand} from '@field/core/collections/sheet';
import {daysBetween} from '@field/core/values/dates';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {recordName} from '../../../components/records/fieldText';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

const FIRST_ROWS = 10;

/** A report that the phone kept from release 0.1.0 has no `late`. */
type Props = {late?: CollectionReport['late']; period: Period};

/** Cash that reached the books after its day, with the longest delay first. */
export function EnteredLate({late = [], period}: Props) {
  const {t} = useTranslation();
  const [{money, date}, {book}] = [useFormats(), useStore()];
  const [limit, setLimit] = useState(FIRST_ROWS);
  if (late.length === 0) return null;
  const rows = late
    .map(total => ({...total, days: daysBetween(total.date, total.postedOn)}))
    .sort((a, b) => b.days - a.days);
  const within = addUp(late.filter(total => total.date >= period.from));
  const earlier = addUp(late.filter(total => total.date < period.from));
  return (
    <Section title={t('backOffice.totals.late.title')}>
      <Card>
        <FigureLine label={t('backOffice.totals.late.within')} value={money(cashInHand(within))} />
        <FigureLine
          label={t('backOffice.totals.late.earlier')}
          value={money(cashInHand(earlier))}
        />
      </Card>
      <Card divided>
        {rows.slice(0, limit).map(row => (
          <ListRow
            key={[row.date, row.postedOn, row.officerId, row.centerId].join()}
            title={date(row.date)}
            detail={`${recordName('officer', row.officerId, book)} · ${recordName('center', row.centerId, book)}`}
            trailing={<Text variant="strong">{money(cashInHand(row))}</Text>}>
            <Text variant="detail" tone="warning">
              {t('backOffice.totals.late.row', {date: date(row.postedOn), count: row.days})}
            </Text>
          </ListRow>
        ))}
      </Card>
      {rows.length > limit && (
        <Button
          variant="link"
          label={t('backOffice.totals.late.showAll', {count: rows.length})}
          onPress={() => setLimit(rows.length)}
        />
      )}
    </Section>
  );
}
