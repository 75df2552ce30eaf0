import {useState} from 'react';
import type {Client} from '@field/core/clients/client';
import {revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useIsAdmin} from '../../../components/context/workspace';
import {Dialog} from '../../../components/dialog/Dialog';
import {ReasonDialog} from '../../../components/form/FormDialog';
import {OverflowMenu} from '../../../components/OverflowMenu';
import {Text} from '../../../components/Text';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {useVerdictToast} from '../sync/useVerdictToast';

export function ClientMenu({client}: {client: Client}) {
  const {t} = useTranslation();
  const {navigate} = useStack();
  const isAdmin = useIsAdmin();
  const [isClosing, setClosing] = useState(false);
  const clientId = client.id;
  return (
    <>
      <OverflowMenu
        choices={[
          {
            icon: 'pencil',
            label: t('profile.personal.edit'),
            onPress: () => navigate('EditClient', {clientId}),
          },
          {
            icon: 'account-switch',
            label: t('profile.move.action'),
            onPress: () => navigate('MoveClient', {clientId}),
          },
          {
            icon: 'history',
            label: t('history.title'),
            onPress: () => navigate('History', {entity: 'client', id: clientId}),
          },
          isAdmin && {
            icon: 'merge',
            label: t('merge.title'),
            onPress: () => navigate('Merge', {clientId}),
          },
          client.status !== 'closed' && {
            icon: 'account-cancel',
            tone: 'danger',
            label: t('profile.status.close'),
            onPress: () => setClosing(true),
          },
        ]}
      />
      {isClosing && <ClosingDialog client={client} onClose={() => setClosing(false)} />}
    </>
  );
}

/** Says what stands in the way before the officer has typed a reason for nothing. */
function ClosingDialog({client, onClose}: {client: Client; onClose(): void}) {
  const {t} = useTranslation();
  const store = useStore();
  const closing = (closeReason: string) => [
    revision('client', client.id, {status: 'closed', closeReason}),
  ];
  const [[obstacle]] = useState(() => store.problemsWith(closing('any reason')));
  const reportVerdict = useVerdictToast();

  async function close(closeReason: string) {
    const outcome = await store.save(closing(closeReason));
    if (outcome.ok) reportVerdict({done: t('profile.status.closed')});
    return outcome;
  }

  if (obstacle) {
    return (
      <Dialog
        title={t('profile.status.cannotClose')}
        onClose={onClose}
        cancel={{label: t('common.back')}}>
        <Text>{problemText(obstacle)}</Text>
      </Dialog>
    );
  }
  return (
    <ReasonDialog
      title={t('profile.status.closeTitle')}
      detail={t('profile.status.closeDetail', {name: client.displayName})}
      confirmLabel={t('profile.status.close')}
      tone="danger"
      onSave={close}
      onClose={onClose}
    />
  );
}
