import {useState} from 'react';
import {openCenters, type TypedPlacement} from '@field/core/clients/placementForm';
import {Chip} from '../../../components/Chip';
import {useBook} from '../../../components/context/storeHooks';
import {ChoiceChips, SelectField} from '../../../components/form/choiceFields';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {GroupNameDialog} from '../groups/GroupNameDialog';
import {optionsOf} from './optionsOf';
import {useSection} from './useSection';

/** Its schema is `placementForm`. `path` is where its values sit, if not at the top of the form. */
export function PlacementFields({path}: {path?: string}) {
  const {t} = useTranslation();
  const {typed, nameOf, set} = useSection<TypedPlacement>(path);
  const {centerId} = typed;
  const [isAddingGroup, setAddingGroup] = useState(false);
  const centers = useBook(book => optionsOf(openCenters(book)), []);
  const groups = useBook(
    book =>
      optionsOf(book.find('group', 'centerId', centerId)).map(({value, label: name}) => {
        const members = book.find('client', 'groupId', value);
        const size = members.filter(member => member.status !== 'closed').length;
        return {value, label: t('clientForms.groupSize', {name, size})};
      }),
    [centerId, t],
  );
  const isOffered = centers.some(({value}) => value === centerId);
  return (
    <>
      {!!centerId && !isOffered && (
        <Notice
          title={t('clientForms.lostCenter.title')}
          detail={t(
            centers.length > 0 ? 'clientForms.lostCenter.choose' : 'clientForms.lostCenter.wait',
          )}
        />
      )}
      <SelectField
        required
        name={nameOf('centerId')}
        label={t('records.field.centerId')}
        icon="home-group"
        options={centers}
        emptyText={t('clientForms.noCenters')}
        onChange={chosen => chosen === centerId || set('groupId', '')}
      />
      {isOffered && (
        <ChoiceChips
          name={nameOf('groupId')}
          label={t('records.field.groupId')}
          options={[...groups, {value: '', label: t('clientForms.noGroup')}]}>
          <Chip icon="plus" label={t('groups.add')} onPress={() => setAddingGroup(true)} />
        </ChoiceChips>
      )}
      {/* The group is saved by itself, so a client whom the server refuses holds up no other member. */}
      {isAddingGroup && (
        <GroupNameDialog
          centerId={centerId}
          onReady={groupId => set('groupId', groupId)}
          onClose={() => setAddingGroup(false)}
        />
      )}
    </>
  );
}
