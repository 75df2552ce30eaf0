import {useState} from 'react';
import {z} from 'zod';
import {checkNotFuture} from '@field/core/records/entity';
import {addDaysTo, type IsoDate} from '@field/core/values/dates';
import {typedDate} from '@field/core/values/typed';
import {Chip} from '../../../components/Chip';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {FormDialog} from '../../../components/form/FormDialog';
import {DateField} from '../../../components/form/typedFields';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout';
import {useTranslation} from '../../../locales/useTranslation';

/** Today or an earlier day, by steps or typed. */
export function DayPicker({date, onChange}: {date: IsoDate; onChange(date: IsoDate): void}) {
  const {t} = useTranslation();
  const [branch, formats, today] = [useBranch(), useFormats(), useToday()];
  const [isTyping, setTyping] = useState(false);
  const shown = date === today ? t('common.today') : formats.date(date);

  async function choose(typed: {date: IsoDate}) {
    const problem = checkNotFuture(typed.date, today, 'date');
    if (!problem) onChange(typed.date);
    return problem ? ({ok: false, problems: [problem]} as const) : ({ok: true} as const);
  }

  return (
    <Row spread>
      <IconButton
        icon="chevron-left"
        label={t('path.dayBefore')}
        onPress={() => onChange(addDaysTo(date, -1))}
      />
      <Chip
        icon="calendar"
        label={shown}
        aria-label={t('common.labelled', {label: t('path.date'), value: shown})}
        onPress={() => setTyping(true)}
      />
      <IconButton
        icon="chevron-right"
        label={t('path.dayAfter')}
        disabled={date >= today}
        onPress={() => onChange(addDaysTo(date, 1))}
      />
      {isTyping && (
        <FormDialog
          title={t('path.chooseDate')}
          confirmLabel={t('path.show')}
          schema={z.object({date: typedDate(branch)})}
          defaults={{date: ''}}
          onSave={choose}
          onClose={() => setTyping(false)}>
          <DateField name="date" label={t('path.date')} required autoFocus />
        </FormDialog>
      )}
    </Row>
  );
}
