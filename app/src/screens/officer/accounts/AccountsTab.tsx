import {useState} from 'react';
import {isLoanOpen} from '@field/core/lending/loanAccount';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {Page} from '../../../components/Page';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {LoanRow} from './LoanRow';
import {meetingAmountText} from './loanText';
import {SavingsDialog} from './SavingsDialog';

type Props = {clientId: string; canOpen: boolean};

function Loans({clientId, canOpen}: Props) {
  const {t} = useTranslation();
  const stack = useStack();
  const loans = useBook(
    book =>
      book
        .find('loanAccount', 'clientId', clientId)
        .sort(
          (a, b) =>
            Number(isLoanOpen(b)) - Number(isLoanOpen(a)) || (a.appliedOn < b.appliedOn ? 1 : -1),
        ),
    [clientId],
  );
  const apply = {
    label: t('accounts.loan.apply'),
    onPress: () => stack.navigate('LoanApplication', {clientId}),
  };
  return (
    <Section title={t('accounts.loan.section')} add={canOpen ? apply : undefined}>
      {loans.length === 0 ? (
        <Card>
          <Text tone="neutral">{t('accounts.loan.none')}</Text>
        </Card>
      ) : (
        <Card divided>
          {loans.map(loan => (
            <LoanRow key={loan.id} loan={loan} />
          ))}
        </Card>
      )}
    </Section>
  );
}

function Savings({clientId, canOpen}: Props) {
  const {t} = useTranslation();
  const [formats, stack] = [useFormats(), useStack()];
  const [isOpening, setOpening] = useState(false);
  const accounts = useBook(book => book.find('savingsAccount', 'clientId', clientId), [clientId]);
  const needsOne = canOpen && accounts.every(({status}) => status === 'closed');
  const open = {label: t('accounts.savings.open'), onPress: () => setOpening(true)};
  return (
    <Section title={t('accounts.savings.title')} add={needsOne ? open : undefined}>
      {accounts.length === 0 ? (
        <Card>
          <Text tone="neutral">{t('accounts.savings.none')}</Text>
        </Card>
      ) : (
        <Card divided>
          {accounts.map(({id, balance, status, meetingAmount}) => (
            <ListRow
              key={id}
              title={t('common.labelled', {
                label: t('accounts.savings.balance'),
                value: formats.money(balance),
              })}
              detail={meetingAmountText(meetingAmount, formats)}
              trailing={<StatusPill status={status} />}
              onPress={() => stack.navigate('Savings', {accountId: id})}
            />
          ))}
        </Card>
      )}
      {isOpening && <SavingsDialog clientId={clientId} onClose={() => setOpening(false)} />}
    </Section>
  );
}

export function AccountsTab({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const canOpen = useRecord('client', clientId)?.status === 'active';
  return (
    <Page>
      <LeftOutNotices
        about={clientId}
        entities={['loanAccount', 'savingsAccount', 'ledgerLine', 'collectionEntry']}
      />
      {!canOpen && <Notice tone="primary" title={t('accounts.needsActive')} />}
      <Loans clientId={clientId} canOpen={canOpen} />
      <Savings clientId={clientId} canOpen={canOpen} />
    </Page>
  );
}
