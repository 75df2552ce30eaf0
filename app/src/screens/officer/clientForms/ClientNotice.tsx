import type {Client} from '@field/core/clients/client';
import {ageOn} from '@field/core/values/dates';
import {useRecord} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {relativeText} from '../../../components/records/clientName';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

/** `canOpen` is false in a dialog, which would stay on top of the client's profile. */
type Props = {title: string; client: Client; canOpen?: boolean};

/** Points at a client who may be the person in the form. */
export function ClientNotice({title, client, canOpen = true}: Props) {
  const {t} = useTranslation();
  const [stack, today] = [useStack(), useToday()];
  const center = useRecord('center', client.centerId);
  const closed = client.status === 'closed' && t('words.status.closed');
  const facts = [
    client.displayName,
    relativeText(client),
    ageOn(client.dateOfBirth, today),
    center?.name,
    closed,
  ];
  const open = {
    label: t('common.open'),
    spokenLabel: t('clientForms.openClient', {name: client.displayName}),
    onPress: () => stack.push('Client', {clientId: client.id}),
  };
  return (
    <Notice
      icon="account-alert"
      title={title}
      detail={facts.filter(Boolean).join(', ')}
      action={canOpen ? open : undefined}
    />
  );
}
