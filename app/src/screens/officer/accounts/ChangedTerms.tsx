import type {LoanAccount} from '@field/core/lending/loanAccount';
import {differingQuoteOf, mustTellClient} from '@field/core/lending/quote';
import {Card, Divider} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {ListRow} from '../../../components/rows';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {costFigures} from './loanText';

type Props = {loan: LoanAccount};

const COMPARED = ['term', 'rate', 'fee', 'apr'];

/** The installment as quoted and as it is, and whatever else differs. */
export function QuoteComparison({loan}: Props) {
  const {t} = useTranslation();
  const formats = useFormats();
  const quoted = costFigures({...loan, ...differingQuoteOf(loan)}, formats);
  const differences = costFigures(loan, formats)
    .map(({value, ...figure}) => ({
      ...figure,
      left: quoted.find(({field}) => field === figure.field)?.value ?? value,
      right: value,
    }))
    .filter(
      ({field, left, right}) =>
        field === 'installment' || (COMPARED.includes(field) && left !== right),
    );
  const titles: [string, string] = [t('accounts.quote.quoted'), t('accounts.quote.changed')];
  return <FieldComparison differences={differences} titles={titles} />;
}

export function ChangedTerms({loan}: Props) {
  const {t} = useTranslation();
  const name = useRecord('client', loan.clientId)?.displayName ?? '';
  if (!mustTellClient(loan)) return null;
  return (
    <>
      <Notice title={t('accounts.quote.title')} detail={t('accounts.quote.detail', {name})} />
      <Card>
        <QuoteComparison loan={loan} />
      </Card>
    </>
  );
}

function ChangedTermsRow({loan}: Props) {
  const {t} = useTranslation();
  const stack = useStack();
  const name = useRecord('client', loan.clientId)?.displayName ?? '';
  return (
    <>
      <Divider />
      <ListRow
        icon="alert"
        iconTone="warning"
        title={t('accounts.quote.tell', {name})}
        onPress={() => stack.navigate('Loan', {loanId: loan.id})}
      />
    </>
  );
}

/** Tells the officer, on Home, of each client whose loan is not what was quoted. */
export function ChangedTermsRows() {
  const loans = useBook(book => book.all('loanAccount').filter(mustTellClient), []);
  return loans.map(loan => <ChangedTermsRow key={loan.id} loan={loan} />);
}
