import {z} from 'zod';
import {APPROVED_TERMS, type LoanAccount} from '@field/core/lending/loanAccount';
import {revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {useTranslation} from '../../../locales/useTranslation';
import {QuoteComparison} from '../../officer/accounts/ChangedTerms';

const schema = z.object({approvedTerms: z.string().pipe(z.enum(APPROVED_TERMS))});

/** Approves a loan whose product changed after the client was given a quote. */
export function ApprovalDialog({loan, onClose}: {loan: LoanAccount; onClose(): void}) {
  const {t} = useTranslation();
  const store = useStore();
  return (
    <FormDialog
      title={t('backOffice.applications.terms.title')}
      confirmLabel={t('backOffice.applications.approve')}
      tone="success"
      schema={schema}
      defaults={{approvedTerms: ''}}
      onClose={onClose}
      onSave={chosen =>
        store.save([revision('loanAccount', loan.id, {status: 'approved', ...chosen})])
      }>
      <QuoteComparison loan={loan} />
      <ChoiceChips
        name="approvedTerms"
        label={t('backOffice.applications.terms.label')}
        required
        options={APPROVED_TERMS.map(value => ({value, label: t(`records.kind.${value}`)}))}
      />
    </FormDialog>
  );
}
