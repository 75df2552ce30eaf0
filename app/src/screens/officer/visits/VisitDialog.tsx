import {useEffect, useRef, useState} from 'react';
import {z} from 'zod';
import {noteField} from '@field/core/records/fields';
import {type Visit, VISIT_PURPOSES, visitSchema} from '@field/core/paths/visit';
import {blankOr} from '@field/core/values/typed';
import {creation} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {IconLine} from '../../../components/rows';
import {toast} from '../../../components/toast/toast';
import {currentPosition} from '../../../device/location';
import type {PositionOutcome} from '../../../device/location.types';
import {nullAfter} from '../../../device/nullAfter';
import {useTranslation} from '../../../locales/useTranslation';

/** How long Save waits for a position that has not come yet. */
const LAST_CHANCE_MS = 3000;

const schema = z.object({purpose: visitSchema.shape.purpose, note: blankOr(noteField)});

export type VisitTarget = {clientId: string} | {centerId: string};

/** Looks for a position while the officer types. The lack of one never blocks the visit. */
export function VisitDialog({target, onClose}: {target: VisitTarget; onClose(): void}) {
  const {t} = useTranslation();
  const store = useStore();
  const search = useRef<Promise<PositionOutcome>>(undefined);
  const [position, setPosition] = useState<PositionOutcome>();
  useEffect(() => {
    search.current = currentPosition({ask: true});
    void search.current.then(setPosition);
  }, []);

  async function save(fields: Pick<Visit, 'purpose' | 'note'>) {
    const found = search.current && (await nullAfter(LAST_CHANCE_MS, search.current));
    const visit = {
      ...fields,
      ...target,
      ...(found?.kind === 'located' && found.fix),
      at: store.now(),
    };
    const outcome = await store.save(newId => [creation('visit', newId(), visit)]);
    if (outcome.ok) toast.success(t('visits.recorded'));
    return outcome;
  }

  function positionText() {
    if (!position) return t('visits.position.finding');
    if (position.kind === 'located') {
      return t('visits.position.located', {meters: Math.round(position.fix.accuracyM)});
    }
    return t(position.kind === 'noSignal' ? 'visits.position.noSignal' : 'visits.position.off');
  }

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
      <IconLine icon="crosshairs-gps" text={positionText()} />
    </FormDialog>
  );
}
