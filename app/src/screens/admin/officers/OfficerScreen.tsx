import {useState} from 'react';
import type {IssuedPassword, OfficerSummary} from '@field/core/protocol/signIn';
import {ReadState} from '../../../components/api/ReadState';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useFormats, useProfile, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {IconButton} from '../../../components/IconButton';
import {StatusPill} from '../../../components/Pill';
import {whenText} from '../../../components/records/whenText';
import {FactRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {toast} from '../../../components/toast/toast';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {EditOfficerDialog, PasswordDialog} from './dialogs';
import {OfficerCenters} from './OfficerCenters';
import {OfficerPhones} from './OfficerPhones';
import {useOfficers, usePhones} from './useOfficers';

export function OfficerScreen({route: {params}}: ScreenProps<'Officer'>) {
  const {t} = useTranslation();
  const {read} = useOfficers();
  const phones = usePhones();
  const [isEditing, setEditing] = useState(false);
  const officer = read.data?.officers.find(({id}) => id === params.officerId);
  return (
    <Screen
      title={officer?.name ?? t('officers.officer')}
      actions={
        officer && (
          <IconButton icon="pencil" label={t('officers.edit')} onPress={() => setEditing(true)} />
        )
      }
      onRefresh={() => Promise.all([read.refetch(), phones.refetch()])}>
      <ReadState read={read}>
        {() =>
          officer && (
            <>
              <OfficerFacts {...officer} />
              <OfficerPhones {...officer} />
              <OfficerCenters {...officer} />
              <AccountActions {...officer} />
            </>
          )
        }
      </ReadState>
      {officer && isEditing && <EditOfficerDialog {...officer} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

function OfficerFacts({role, username, active, lastSyncAt}: OfficerSummary) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  return (
    <Card dense>
      <FactRow
        icon="account-tie"
        label={t('officers.role')}
        value={t(`words.role.${role}`)}
        trailing={<StatusPill status={active ? 'active' : 'inactive'} />}
      />
      <FactRow icon="at" label={t('officers.username')} value={username} />
      <FactRow
        icon="sync"
        label={t('officers.lastSync')}
        value={lastSyncAt ? whenText(lastSyncAt, today, formats) : t('home.neverSynced')}
      />
    </Card>
  );
}

function AccountActions({id, name, active}: OfficerSummary) {
  const {t} = useTranslation();
  const {post} = useOfficers();
  const isOwn = useProfile().id === id;
  const [issued, setIssued] = useState<IssuedPassword>();

  const agreesTo = (action: 'reset' | 'lost' | 'deactivate') =>
    confirm({
      title: t(`officers.${action}.question`, {name}),
      detail: t(`officers.${action}.detail`),
      confirmLabel: t(`officers.${action}.confirm`),
      tone: 'danger',
    });

  async function resetPassword() {
    if (await agreesTo('reset')) setIssued(await post(`/${id}/reset-password`));
  }

  async function signOutPhones() {
    if (!(await agreesTo('lost'))) return;
    await post(`/${id}/sign-out`);
    toast.success(t('officers.lost.done', {name}));
  }

  async function deactivate() {
    if (await agreesTo('deactivate')) await post(`/${id}/deactivate`);
  }

  return (
    <Section title={t('officers.account')}>
      {/* Resetting her own would sign her out before she could read the new password. */}
      {active && !isOwn && (
        <Button
          variant="outline"
          icon="lock-reset"
          label={t('officers.reset.label')}
          onPress={resetPassword}
        />
      )}
      <Button
        variant="outline"
        icon="cellphone-off"
        label={t('officers.lost.label')}
        onPress={signOutPhones}
      />
      {active && !isOwn && (
        <Button
          variant="outline"
          tone="danger"
          icon="account-off"
          label={t('officers.deactivate.label')}
          onPress={deactivate}
        />
      )}
      {!active && (
        <Button
          tone="success"
          icon="account-check"
          label={t('officers.reactivate')}
          onPress={() => post(`/${id}/reactivate`)}
        />
      )}
      {issued && <PasswordDialog {...issued} onClose={() => setIssued(undefined)} />}
    </Section>
  );
}
