import {StyleSheet} from 'react-native';
import type {LoanAccount} from '@field/core/lending/loanAccount';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {Column, Row} from '../../../components/layout';
import {Section} from '../../../components/Section';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {LoanSummary} from '../../officer/accounts/LoanSummary';
import {MonthlyBurden} from '../../officer/accounts/MonthlyBurden';
import {Applicant} from './Applicant';
import {GroupArrears, OtherLoans} from './creditRecord';

/** All that the administrator weighs before lending, in as many columns as fit. */
export function Appraisal({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const client = useRecord('client', loan.clientId);
  const isDesk = useIsDesk();
  const group = client && <GroupArrears client={client} />;
  return (
    <Row wrap style={styles.columns}>
      <Column style={styles.column}>
        <Section title={t('accounts.loan.application')}>
          <LoanSummary loan={loan} />
        </Section>
        {isDesk && group}
      </Column>
      {client && (
        <Column style={styles.column}>
          <Applicant client={client} />
        </Column>
      )}
      <Column style={styles.column}>
        <Section title={t('loans.household.title')}>
          <Card>
            <MonthlyBurden proposal={loan} />
          </Card>
        </Section>
        <OtherLoans loan={loan} />
        {!isDesk && group}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: {alignItems: 'flex-start'},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 300},
});
