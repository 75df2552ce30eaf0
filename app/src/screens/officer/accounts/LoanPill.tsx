import type {LoanAccount} from '@field/core/lending/loanAccount';
import {Pill, StatusPill} from '../../../components/Pill';
import {useTranslation} from '../../../locales/useTranslation';

export function LoanPill({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  if (!loan.writtenOff) return <StatusPill status={loan.status} />;
  return <Pill tone="danger" label={t('records.field.writtenOff')} />;
}
