import {useState} from 'react';
import type {LoanAccount} from '@field/core/lending/loanAccount';
import {isUnpaid} from '@field/core/lending/terms';
import {revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {ReasonDialog} from '../../../components/form/FormDialog';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {toast} from '../../../components/toast/toast';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {PostingDialog} from '../../officer/accounts/PostingDialog';
import {WaiverDialog, WriteOffDialog} from './reliefDialogs';

/** What the administrator rarely does with a running loan. */
export function LoanMenu({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const store = useStore();
  const [dialog, setDialog] = useState<'opening' | 'waive' | 'writeOff' | 'undo'>();
  const onClose = () => setDialog(undefined);
  const undo = () =>
    isUnpaid(loan) ? setDialog('undo') : toast.error(problemText({code: 'alreadyRepaid'}));
  return (
    <>
      <OverflowMenu
        choices={[
          !!loan.broughtOverOn && {
            label: t('loans.opening.loan'),
            icon: 'history',
            onPress: () => setDialog('opening'),
          },
          {label: t('loans.waive.action'), icon: 'cash-minus', onPress: () => setDialog('waive')},
          {
            label: t('loans.writeOff.action'),
            icon: 'cash-remove',
            tone: 'danger',
            onPress: () => setDialog('writeOff'),
          },
          {
            label: t('backOffice.applications.undo.action'),
            icon: 'undo',
            tone: 'danger',
            onPress: undo,
          },
        ]}
      />
      {dialog === 'opening' && (
        <PostingDialog
          title={t('loans.opening.loan')}
          kind="opening"
          side="loan"
          account={loan}
          onClose={onClose}
        />
      )}
      {dialog === 'waive' && <WaiverDialog loan={loan} onClose={onClose} />}
      {dialog === 'writeOff' && <WriteOffDialog loan={loan} onClose={onClose} />}
      {dialog === 'undo' && (
        <ReasonDialog
          title={t('backOffice.applications.undo.title')}
          detail={t('backOffice.applications.undo.detail')}
          confirmLabel={t('backOffice.applications.undo.confirm')}
          tone="danger"
          onClose={onClose}
          onSave={undoReason =>
            store.save([revision('loanAccount', loan.id, {status: 'approved', undoReason})])
          }
        />
      )}
    </>
  );
}
