import {z} from 'zod';
import type {Address} from '@field/core/clients/address';
import {deletion, revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {useTranslation} from '../../../locales/useTranslation';
import {useVerdictToast} from '../sync/useVerdictToast';
import {addressName} from './clientParts';

const schema = z.object({successorId: z.string().min(1, 'notAChoice')});

type Props = {primary: Address; others: Address[]; onClose(): void};

/** Deletes the primary address and hands its mark on, in one save. */
export function SuccessorDialog({primary, others, onClose}: Props) {
  const {t} = useTranslation();
  const [store, reportVerdict] = [useStore(), useVerdictToast()];

  async function handOver({successorId}: z.output<typeof schema>) {
    const outcome = await store.save([
      revision('address', successorId, {isPrimary: true}),
      deletion('address', primary.id),
    ]);
    if (outcome.ok) reportVerdict({done: t('profile.addresses.deleted')});
    return outcome;
  }

  return (
    <FormDialog
      title={t('profile.addresses.deleteTitle')}
      detail={t('profile.addresses.deleteDetail', {name: addressName(primary)})}
      confirmLabel={t('common.delete')}
      tone="danger"
      schema={schema}
      defaults={{successorId: (others.length === 1 && others[0]?.id) || ''}}
      onSave={handOver}
      onClose={onClose}>
      <ChoiceChips
        name="successorId"
        label={t('profile.addresses.successor')}
        options={others.map(({id, type, village, line}) => ({
          value: id,
          label: [t(`words.addressType.${type}`), village, line].filter(Boolean).join(' · '),
        }))}
      />
    </FormDialog>
  );
}
