import {useState} from 'react';
import {z} from 'zod';
import {type Period, periodSchema} from '@field/core/collections/totals';
import {addDaysTo, type IsoDate} from '@field/core/values/dates';
import {typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {useBranch, useToday} from '../../../components/context/workspace';
import {FormDialog} from '../../../components/form/FormDialog';
import {DateField} from '../../../components/form/typedFields';
import {RadioChips} from '../../../components/RadioChips';
import {useTranslation} from '../../../locales/useTranslation';

const SPANS = [1, 7, 30];
const OTHER = 0;

export const lastDays = (count: number, today: IsoDate): Period => ({
  from: addDaysTo(today, 1 - count),
  to: today,
});

export function PeriodPicker({period, onChange}: {period: Period; onChange(period: Period): void}) {
  const {t} = useTranslation();
  const [branch, today] = [useBranch(), useToday()];
  const [isTyping, setTyping] = useState(false);
  const span = SPANS.find(
    count => period.to === today && period.from === lastDays(count, today).from,
  );
  return (
    <>
      <RadioChips
        label={t('backOffice.totals.period')}
        options={[
          ...SPANS.map(count => ({value: count, label: t('backOffice.totals.lastDays', {count})})),
          {value: OTHER, label: t('backOffice.totals.other')},
        ]}
        value={span ?? OTHER}
        onChange={count => (count === OTHER ? setTyping(true) : onChange(lastDays(count, today)))}
      />
      {isTyping && (
        <FormDialog
          title={t('backOffice.totals.period')}
          confirmLabel={t('backOffice.totals.show')}
          schema={z.object({from: typedDate(branch), to: typedDate(branch)}).pipe(periodSchema)}
          defaults={{
            from: toTypedDate(period.from, branch.country),
            to: toTypedDate(period.to, branch.country),
          }}
          onClose={() => setTyping(false)}
          onSave={async chosen => {
            onChange(chosen);
            return {ok: true};
          }}>
          <DateField name="from" label={t('backOffice.totals.from')} required />
          <DateField name="to" label={t('backOffice.totals.to')} required />
        </FormDialog>
      )}
    </>
  );
}
