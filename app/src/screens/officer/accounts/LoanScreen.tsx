import {useState} from 'react';
import {payableOn} from '@field/core/lending/balances';
import {isLoanOpen} from '@field/core/lending/loanAccount';
import {wasDisbursed} from '@field/core/lending/dues';
import {useRecord} from '../../../components/context/storeHooks';
import {useIsAdmin} from '../../../components/context/workspace';
import {GoneScreen} from '../../../components/GoneScreen';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {RadioChips} from '../../../components/RadioChips';
import {printer} from '../../../device/printer';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {Appraisal} from '../../admin/loanApplications/Appraisal';
import {LoanDecisions} from '../../admin/loanApplications/LoanDecisions';
import {LoanMenu} from '../../admin/loanApplications/LoanMenu';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {ChangedTerms} from './ChangedTerms';
import {Ledger} from './Ledger';
import {LoanSchedule} from './LoanSchedule';
import {LoanSummary} from './LoanSummary';

const VIEWS = ['schedule', 'history'] as const;

export function LoanScreen({navigation, route: {params}}: ScreenProps<'Loan'>) {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const loan = useRecord('loanAccount', params.loanId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('schedule');
  const title = t('accounts.loan.title');
  if (!loan) return <GoneScreen entity="client" />;
  const isToDecide = isAdmin && isLoanOpen(loan) && !loan.disbursedOn;
  return (
    <Screen
      title={title}
      wide={isToDecide}
      actions={
        <>
          {wasDisbursed(loan) && (
            <IconButton
              icon={printer ? 'printer' : 'share-variant'}
              label={t('loans.card.title')}
              onPress={() => navigation.navigate('LoanCard', params)}
            />
          )}
          {isAdmin && loan.status === 'disbursed' && <LoanMenu loan={loan} />}
        </>
      }
      footer={isAdmin && (isToDecide || payableOn(loan) > 0) && <LoanDecisions loan={loan} />}>
      <LeftOutNotices about={loan.id} />
      <ChangedTerms loan={loan} />
      {isToDecide ? <Appraisal loan={loan} /> : <LoanSummary loan={loan} />}
      {wasDisbursed(loan) && (
        <>
          <RadioChips
            label={title}
            options={VIEWS.map(value => ({value, label: t(`accounts.loan.${value}`)}))}
            value={view}
            onChange={setView}
          />
          {view === 'schedule' ? (
            <LoanSchedule loan={loan} />
          ) : (
            <Ledger side="loan" account={loan} />
          )}
        </>
      )}
    </Screen>
  );
}
