import {z} from 'zod';
import {cashAtStake} from '@field/core/cash/heldCashInHand';
import {lineField} from '@field/core/records/fields';
import {sumAmounts} from '@field/core/values/money';
import type {ReviewItem} from '@field/core/review/reviewItem';
import type {Verdict} from '@field/core/review/groups';
import {type Input, revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {recordName} from '../../../components/records/fieldText';
import {useTranslation} from '../../../locales/useTranslation';
import {describeHeld} from '../../officer/sync/describeHeld';

export type Choice = {
  label: string;
  status: Verdict;
  /** Further fields of the decision. */
  fields?: Input<'reviewItem'>;
  /** What the dialog says will happen. */
  outcome?: string;
};

/** A choice and the items that it decides, as they were when its button was tapped. */
export type Deciding = {choice: Choice; items: readonly ReviewItem[]};

const ANSWERS = ['yes', 'no'] as const;

export function DecisionDialog({choice, items, onClose}: Deciding & {onClose(): void}) {
  const {t} = useTranslation();
  const [store, formats] = [useStore(), useFormats()];
  const {label, status, fields, outcome} = choice;
  const titles = items.map(item => describeHeld(item, store, formats).title).join('\n');
  const stakeOf = (item: ReviewItem) =>
    status === 'dismissed' ? cashAtStake(item, store.book) : 0;
  const stake = sumAmounts(items.map(stakeOf));
  const question = t('cashToday.stillOwed.question', {
    name: recordName('officer', items[0]?.officerId ?? '', store.book),
    amount: formats.money(stake),
  });
  return (
    <FormDialog
      title={t(`reviews.${status}`, {count: items.length})}
      detail={outcome ? `${titles}\n\n${outcome}` : titles}
      confirmLabel={label}
      tone={status === 'applied' ? 'success' : 'danger'}
      schema={z.object({
        reason: lineField,
        owes: stake > 0 ? z.string().pipe(z.enum(ANSWERS)) : z.string(),
      })}
      defaults={{reason: '', owes: ''}}
      onSave={({reason, owes}) =>
        store.save(
          items.map(item => {
            const stillOwed = stakeOf(item) > 0 ? owes === 'yes' : undefined;
            return revision('reviewItem', item.id, {
              ...fields,
              status,
              reason,
              stillOwed,
              seenKind: item.kind,
            });
          }),
        )
      }
      onClose={onClose}>
      {stake > 0 && (
        <ChoiceChips
          name="owes"
          label={question}
          required
          options={ANSWERS.map(value => ({value, label: t(`cashToday.stillOwed.${value}`)}))}
        />
      )}
      <TextField name="reason" label={t('common.reason')} icon="text" required autoFocus />
    </FormDialog>
  );
}
