import {placementForm, toTypedPlacement} from '@field/core/clients/placementForm';
import type {Client} from '@field/core/clients/client';
import {revision} from '@field/offline/store/edits';
import {Card} from '../../../components/Card';
import {useRecord} from '../../../components/context/storeHooks';
import {useIsAdmin} from '../../../components/context/workspace';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {GoneScreen} from '../../../components/GoneScreen';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {PlacementFields} from '../clientForms/PlacementFields';
import {EditFrame} from './EditFrame';
import {useOpened} from './useOpened';

export function MoveClientScreen({route}: ScreenProps<'MoveClient'>) {
  const opened = useOpened('client', route.params.clientId);
  return opened ? <PlacementForm opened={opened} /> : <GoneScreen entity="client" />;
}

function PlacementForm({opened}: {opened: Client}) {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const group = useRecord('group', opened.groupId);
  const form = useSchemaForm(placementForm, toTypedPlacement(opened));
  return (
    <EditFrame
      title={t('profile.move.title')}
      form={form}
      onSave={(fields, save) => save(revision('client', opened.id, fields, {opened}))}>
      {group?.leaderClientId === opened.id && (
        <Notice
          title={t('profile.move.leader', {group: group.name})}
          detail={t('profile.move.leaderDetail')}
        />
      )}
      <Card>
        <PlacementFields />
      </Card>
      {!isAdmin && <Text variant="detail">{t('profile.move.ownCenters')}</Text>}
    </EditFrame>
  );
}
