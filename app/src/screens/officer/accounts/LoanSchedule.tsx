import type {DisbursedLoan} from '@field/core/lending/dues';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Row} from '../../../components/layout';
import {Pill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {installmentStates} from './installmentStates';

const TONES = {
  paid: 'success',
  overdue: 'danger',
  waived: 'neutral',
  writtenOff: 'neutral',
} as const;

export function LoanSchedule({loan}: {loan: DisbursedLoan}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const installments = useBook(
    book => installmentStates(book, loan, today, formats),
    [loan, today, formats],
  );
  return (
    <Card divided>
      {installments.map(({title, detail, state, amount}) => (
        <ListRow
          key={title}
          title={title}
          detail={detail}
          trailing={
            <Row gap="sm">
              {state && <Pill tone={TONES[state]} label={t(`accounts.loan.state.${state}`)} />}
              <Text>{amount}</Text>
            </Row>
          }
        />
      ))}
    </Card>
  );
}
