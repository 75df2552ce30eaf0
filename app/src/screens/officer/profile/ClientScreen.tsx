import {useRecord} from '../../../components/context/storeHooks';
import {GoneScreen} from '../../../components/GoneScreen';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/params';
import {AddAnotherBar} from '../onboarding/AddAnotherBar';
import {ClientMenu} from './ClientMenu';
import {ClientSummary} from './ClientSummary';
import {ProfileTabs} from './ProfileTabs';

export function ClientScreen({route}: ScreenProps<'Client'>) {
  const {t} = useTranslation();
  const client = useRecord('client', route.params.clientId);
  if (!client) return <GoneScreen entity="client" />;
  return (
    <Screen
      key={client.id}
      title={t('profile.title')}
      scroll={false}
      toolbar={route.params.isNew && <AddAnotherBar clientId={client.id} />}
      actions={<ClientMenu client={client} />}
      summary={<ClientSummary client={client} />}>
      <ProfileTabs clientId={client.id} />
    </Screen>
  );
}
