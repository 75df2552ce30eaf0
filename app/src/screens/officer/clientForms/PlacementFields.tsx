import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {groupNamed, openCenters, type TypedPlacement} from '@field/core/clients/placementForm';
import {groupSchema} from '@field/core/entities/group';
import {creation} from '@field/offline/store/edits';
import {Chip} from '../../../components/Chip';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {ChoiceChips, SelectField} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {optionsOf} from './optionsOf';
import {useSection} from './useSection';

const newGroupForm = groupSchema.pick({name: true});

type DialogProps = {centerId: string; onMade(groupId: string): void; onClose(): void};

/** The group is saved by itself, so a client whom the server refuses holds up no other member. */
function NewGroupDialog({centerId, onMade, onClose}: DialogProps) {
  const {t} = useTranslation();
  const store = useStore();

  async function save({name}: {name: string}) {
    const existing = groupNamed(store.book, centerId, name);
    const id = existing?.id ?? store.newIds()();
    const outcome = await store.save(existing ? [] : [creation('group', id, {centerId, name})]);
    if (outcome.ok) onMade(id);
    return outcome;
  }

  return (
    <FormDialog
      title={t('clientForms.newGroup')}
      confirmLabel={t('common.add')}
      tone="success"
      schema={newGroupForm}
      defaults={{name: ''}}
      onSave={save}
      onClose={onClose}>
      <TextField
        required
        autoFocus
        name="name"
        label={t('clientForms.groupName')}
        icon="account-group"
        autoCapitalize="words"
      />
    </FormDialog>
  );
}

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
  return (
    <>
      <SelectField
        required
        name={nameOf('centerId')}
        label={t('records.field.centerId')}
        icon="home-group"
        options={centers}
        emptyText={t('clientForms.noCenters')}
        onChange={chosen => chosen === centerId || set('groupId', '')}
      />
      {!!centerId && (
        <ChoiceChips
          name={nameOf('groupId')}
          label={t('records.field.groupId')}
          options={[...groups, {value: '', label: t('clientForms.noGroup')}]}>
          <Chip
            icon="plus"
            label={t('clientForms.newGroup')}
            onPress={() => setAddingGroup(true)}
          />
        </ChoiceChips>
      )}
      {isAddingGroup && (
        <NewGroupDialog
          centerId={centerId}
          onMade={groupId => set('groupId', groupId)}
          onClose={() => setAddingGroup(false)}
        />
      )}
    </>
  );
}
