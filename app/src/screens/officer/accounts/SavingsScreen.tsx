import {useState} from 'react';
import {revision} from '@field/offline/store/edits';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useRecord, useStore} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {FigureLine} from '../../../components/FigureLine';
import {GoneScreen} from '../../../components/GoneScreen';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {StatusPill} from '../../../components/Pill';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {AccountHeading} from './AccountHeading';
import {Ledger} from './Ledger';
import {meetingAmountText} from './loanText';
import {PostingDialog} from './PostingDialog';
import {SavingsDialog} from './SavingsDialog';

const POSTING_TITLES = {
  payment: 'accounts.savings.recordDeposit',
  withdrawal: 'accounts.savings.recordWithdrawal',
  opening: 'loans.opening.savings',
} as const;

export function SavingsScreen({route: {params}}: ScreenProps<'Savings'>) {
  const {t} = useTranslation();
  const [formats, isAdmin, store] = [useFormats(), useIsAdmin(), useStore()];
  const account = useRecord('savingsAccount', params.accountId);
  const [dialog, setDialog] = useState<'amount' | keyof typeof POSTING_TITLES>();
  const title = t('accounts.savings.title');
  if (!account) return <GoneScreen entity="client" />;
  const {id, clientId, status, balance, meetingAmount} = account;
  const isActive = status === 'active';
  const onClose = () => setDialog(undefined);

  async function close() {
    const isSure = await confirm({
      title: t('accounts.savings.closeTitle'),
      detail: t('accounts.savings.closeDetail'),
      confirmLabel: t('accounts.savings.close'),
      tone: 'danger',
    });
    if (isSure) isSaved(await store.save([revision('savingsAccount', id, {status: 'closed'})]));
  }

  return (
    <Screen
      title={title}
      actions={
        isActive && (
          <OverflowMenu
            choices={[
              {
                label: t('accounts.savings.changeAmount'),
                icon: 'pencil',
                onPress: () => setDialog('amount'),
              },
              isAdmin && {
                label: t(POSTING_TITLES.opening),
                icon: 'history',
                onPress: () => setDialog('opening'),
              },
              {
                label: t('accounts.savings.close'),
                icon: 'close-circle',
                tone: 'danger',
                onPress: close,
              },
            ]}
          />
        )
      }
      footer={
        isAdmin &&
        isActive && (
          <ButtonRow>
            <Button
              grow
              variant="outline"
              label={t('accounts.savings.deposit')}
              onPress={() => setDialog('payment')}
            />
            <Button
              grow
              variant="outline"
              label={t('accounts.savings.withdraw')}
              onPress={() => setDialog('withdrawal')}
            />
          </ButtonRow>
        )
      }>
      <LeftOutNotices about={account.id} />
      <Card>
        <AccountHeading
          clientId={clientId}
          detail={meetingAmountText(meetingAmount, formats)}
          pill={<StatusPill status={status} />}
        />
        <FigureLine
          isTotal
          tone="primary"
          label={t('accounts.savings.balance')}
          value={formats.money(balance)}
        />
      </Card>
      <Section title={t('accounts.savings.transactions')}>
        <Ledger side="savings" account={account} />
      </Section>
      {dialog === 'amount' ? (
        <SavingsDialog clientId={clientId} account={account} onClose={onClose} />
      ) : (
        dialog && (
          <PostingDialog
            title={t(POSTING_TITLES[dialog])}
            kind={dialog}
            side="savings"
            account={account}
            onClose={onClose}
          />
        )
      )}
    </Screen>
  );
}
