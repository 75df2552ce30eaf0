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

export function UndoDisbursement({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const store = useStore();
  const [isAsking, setAsking] = useState(false);
  const label = t('backOffice.applications.undo.action');
  const onPress = () =>
    isUnpaid(loan) ? setAsking(true) : toast.error(problemText({code: 'alreadyRepaid'}));
  return (
    <>
      <OverflowMenu choices={[{label, icon: 'undo', tone: 'danger', onPress}]} />
      {isAsking && (
        <ReasonDialog
          title={t('backOffice.applications.undo.title')}
          detail={t('backOffice.applications.undo.detail')}
          confirmLabel={t('backOffice.applications.undo.confirm')}
          tone="danger"
          onClose={() => setAsking(false)}
          onSave={undoReason =>
            store.save([revision('loanAccount', loan.id, {status: 'approved', undoReason})])
          }
        />
      )}
    </>
  );
}
