import {z} from 'zod';
import {noteField} from '@field/core/records/fields';
import {type Visit, VISIT_PURPOSES, visitSchema} from '@field/core/paths/visit';
import {blankOr} from '@field/core/values/typed';
import {creation} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {usePositionAtHand} from '../../../components/position/usePositionAtHand';
import {IconLine} from '../../../components/rows';
import {toast} from '../../../components/toast/toast';
import {useTranslation} from '../../../locales/useTranslation';

const schema = z.object({purpose: visitSchema.shape.purpose, note: blankOr(noteField)});

export type VisitTarget = {clientId: string} | {centerId: string};

/** Looks for a position while the officer types. Save never waits for it. */
export function VisitDialog({target, onClose}: {target: VisitTarget; onClose(): void}) {
  const {t} = useTranslation();
  const store = useStore();
  const position = usePositionAtHand({ask: true, deadlineMs: 10_000});

  async function save(fields: Pick<Visit, 'purpose' | 'note'>) {
    const visit = {...fields, ...target, ...position.fix, at: store.now()};
    const outcome = await store.save(newId => [creation('visit', newId(), visit)]);
    if (outcome.ok) toast.success(t('visits.recorded'));
    return position.followSave(outcome);
  }

  const positionText = position.fix
    ? t('visits.position.located', {meters: Math.round(position.fix.accuracyM)})
    : t(position.outcome ? 'visits.position.off' : 'visits.position.finding');

  return (
    <FormDialog
      title={t('visits.record')}
      tone="success"
      schema={schema}
      defaults={{purpose: 'followUp', note: ''}}
      onSave={save}
      onClose={onClose}>
      <ChoiceChips
        name="purpose"
        label={t('visits.purpose')}
        options={VISIT_PURPOSES.map(value => ({value, label: t(`words.visitPurpose.${value}`)}))}
        required
      />
      <TextField name="note" label={t('visits.note')} multiline />
      <IconLine icon="crosshairs-gps" text={positionText} />
    </FormDialog>
  );
}
