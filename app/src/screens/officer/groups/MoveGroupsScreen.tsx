import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Center} from '@field/core/centers/center';
import {centerRoster} from '@field/core/centers/members';
import type {Book} from '@field/core/records/book';
import {byName} from '@field/core/values/order';
import {revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useRecord, useRecords, useStore} from '../../../components/context/storeHooks';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {SelectField} from '../../../components/form/choiceFields';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {Form} from '../../../components/form/Form';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {GoneScreen} from '../../../components/GoneScreen';
import {recordName} from '../../../components/records/fieldText';
import {Screen} from '../../../components/Screen';
import {toast} from '../../../components/toast/toast';
import {Checkbox} from '../../../components/toggles';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {t as translate} from '../../../locales/i18n';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {UnsubmittedSheets} from '../collections/UnsubmittedSheets';

const schema = z.object({
  chosen: z.array(z.string()).min(1, 'notAChoice'),
  centerId: z.string().min(1, 'notAChoice'),
});

/** Each group, and the clients in none, who must go too if the center is to be closed. */
function partiesOf(book: Book, fromId: string) {
  const {groups, ungrouped} = centerRoster(book, fromId);
  const parties = groups.map(({group: {id, name}, openMembers: count}) => ({
    id,
    name,
    count,
    moveTo: (centerId: string) => [revision('group', id, {centerId})],
  }));
  if (ungrouped.length === 0) return parties;
  return parties.concat({
    id: fromId,
    name: translate('centers.members.ungrouped'),
    count: ungrouped.length,
    moveTo: centerId => ungrouped.map(({id}) => revision('client', id, {centerId})),
  });
}

export function MoveGroupsScreen({route: {params}}: ScreenProps<'MoveGroups'>) {
  const center = useRecord('center', params.centerId);
  return center ? (
    <Mover center={center} groupId={params.groupId} />
  ) : (
    <GoneScreen entity="center" />
  );
}

function Mover({center, groupId}: {center: Center; groupId?: string}) {
  const {t} = useTranslation();
  const store = useStore();
  const parties = useBook(book => partiesOf(book, center.id), [center.id]);
  const others = useRecords('center').filter(({id, closed}) => id !== center.id && !closed);
  const form = useSchemaForm(schema, {chosen: groupId ? [groupId] : [], centerId: ''});
  const leave = useLeaveGuard(form.formState.isDirty);
  const [chosen, centerId] = useWatch({control: form.control, name: ['chosen', 'centerId']});
  const moving = parties.filter(({id}) => chosen.includes(id));
  const destination = others.find(({id}) => id === centerId);
  const officerOf = ({officerId}: Center) => recordName('officer', officerId, store.book);
  const choose = (ids: string[]) =>
    form.setValue('chosen', ids, {shouldDirty: true, shouldValidate: form.formState.isSubmitted});

  const save = form.submit(async () => {
    const outcome = await store.save(moving.flatMap(party => party.moveTo(centerId)));
    if (!outcome.ok) return form.showProblems(outcome.problems);
    toast.success(t('groupMoves.moved', {center: recordName('center', centerId, store.book)}));
    leave();
  });

  if (parties.length === 0) {
    return (
      <Screen title={t('groupMoves.title')}>
        <EmptyRecords icon="account-group" title={t('groupMoves.nothing')} />
      </Screen>
    );
  }
  const count = moving.reduce((sum, party) => sum + party.count, 0);
  return (
    <Screen
      title={t('groupMoves.title')}
      footer={<Button tone="success" label={t('groupMoves.move', {count})} onPress={save} />}>
      <UnsubmittedSheets beside={{centerId: center.id}} />
      <Form form={form} onSubmit={save}>
        <Card>
          <FieldFrame
            name="chosen"
            label={t('groupMoves.from', {center: center.name})}
            hint={t('groupMoves.effect')}
            error={form.formState.errors.chosen?.message}>
            {parties.length > 1 && (
              <Checkbox
                label={t('groupMoves.all')}
                value={moving.length === parties.length}
                onChange={isOn => choose(isOn ? parties.map(({id}) => id) : [])}
              />
            )}
            {parties.map(({id, name, count: members}) => (
              <Checkbox
                key={id}
                label={t('groupMoves.choice', {
                  name,
                  members: t('groups.members', {count: members}),
                })}
                value={chosen.includes(id)}
                onChange={isOn =>
                  choose(isOn ? [...chosen, id] : chosen.filter(each => each !== id))
                }
              />
            ))}
          </FieldFrame>
        </Card>
        <Card>
          <SelectField
            required
            name="centerId"
            icon="home-group"
            label={t('groupMoves.to')}
            emptyText={t('groupMoves.noCenters')}
            options={others.sort(byName).map(({id, name}) => ({value: id, label: name}))}
            hint={
              destination && destination.officerId !== center.officerId
                ? t('groupMoves.otherOfficer', {
                    from: officerOf(center),
                    to: officerOf(destination),
                  })
                : undefined
            }
          />
        </Card>
      </Form>
    </Screen>
  );
}
