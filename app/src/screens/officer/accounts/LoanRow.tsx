import type {LoanAccount} from '@field/core/lending/loanAccount';
import {mustTellClient} from '@field/core/lending/quote';
import {useRecord} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {SyncBadge} from '../../../components/records/SyncBadge';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LoanPill} from './LoanPill';

/** With a `title`, such as the client's name, the product goes on a line under it. */
export function LoanRow({loan, title}: {loan: LoanAccount; title?: string}) {
  const {t} = useTranslation();
  const [{money}, stack] = [useFormats(), useStack()];
  const product = useRecord('loanProduct', loan.productId)?.name ?? t('accounts.loan.title');
  const detail =
    loan.status === 'disbursed'
      ? t('accounts.loan.owes', {
          outstanding: money(loan.outstanding),
        })
      : t('accounts.loan.terms', {
          principal: money(loan.principal),
          count: loan.termCount,
          installment: money(loan.installment),
        });
  return (
    <ListRow
      title={title ?? product}
      detail={detail}
      trailing={<LoanPill loan={loan} />}
      onPress={() => stack.navigate('Loan', {loanId: loan.id})}>
      {!!title && <Text variant="detail">{product}</Text>}
      <SyncBadge id={loan.id} />
      {mustTellClient(loan) && (
        <Text variant="detail" tone="warning">
          {t('accounts.quote.title')}
        </Text>
      )}
    </ListRow>
  );
}
