import {groupNamed} from '@field/core/clients/placementForm';
import {checkGroupName, type Group, groupSchema} from '@field/core/centers/group';
import {creation, revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {useTranslation} from '../../../locales/useTranslation';

const schema = groupSchema.pick({name: true});

type Props = {
  centerId: string;
  group?: Group;
  /** For a form that wants a group to join: one that already has the name then serves too. */
  onReady?(groupId: string): void;
  onClose(): void;
};

/** Makes a group, or renames `group`. */
export function GroupNameDialog({centerId, group, onReady, onClose}: Props) {
  const {t} = useTranslation();
  const store = useStore();

  async function save({name}: {name: string}) {
    const namesake = groupNamed(store.book, centerId, name);
    if (namesake && onReady) {
      onReady(namesake.id);
      return {ok: true} as const;
    }
    const problem = checkGroupName(store.book, {id: group?.id, centerId, name});
    if (problem) return {ok: false, problems: [problem]} as const;
    const id = group?.id ?? store.newIds()();
    const outcome = await store.save([
      group ? revision('group', id, {name}) : creation('group', id, {centerId, name}),
    ]);
    if (outcome.ok) onReady?.(id);
    return outcome;
  }

  return (
    <FormDialog
      title={t(group ? 'groups.rename' : 'groups.add')}
      confirmLabel={t(group ? 'common.save' : 'common.add')}
      tone="success"
      schema={schema}
      defaults={{name: group?.name ?? ''}}
      onSave={save}
      onClose={onClose}>
      <TextField
        name="name"
        label={t('groups.name')}
        icon="account-group"
        autoCapitalize="words"
        required
        autoFocus
      />
    </FormDialog>
  );
}
