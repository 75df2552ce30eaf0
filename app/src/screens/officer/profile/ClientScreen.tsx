import {isOnboarding} from '@field/offline/store/leftOut';
import {useRecord} from '../../../components/context/storeHooks';
import {GoneScreen} from '../../../components/GoneScreen';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {AddAnotherBar} from '../onboarding/AddAnotherBar';
import {LeftOutScreen} from '../sync/LeftOutScreen';
import {useLeftOut} from '../sync/useLeftOut';
import {ClientMenu} from './ClientMenu';
import {ClientSummary} from './ClientSummary';
import {MergedClient} from './MergedClient';
import {ProfileTabs} from './ProfileTabs';

export function ClientScreen({route}: ScreenProps<'Client'>) {
  const {t} = useTranslation();
  const client = useRecord('client', route.params.clientId);
  if (!client) return <AbsentClient clientId={route.params.clientId} />;
  if (client.mergedIntoId) return <MergedClient client={client} />;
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

function AbsentClient({clientId}: {clientId: string}) {
  const {t} = useTranslation();
  const onboarding = useLeftOut().find(
    ({pending}) => isOnboarding(pending) && pending.subject.clientId === clientId,
  );
  if (!onboarding) return <GoneScreen entity="client" />;
  return <LeftOutScreen {...onboarding} kind="client" title={t('profile.title')} />;
}
