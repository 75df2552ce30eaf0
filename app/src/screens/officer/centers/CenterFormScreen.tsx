import {useState} from 'react';
import {clashesWith} from '@field/core/centers/assignment';
import {centerForm, type CleanCenter, toTypedCenter} from '@field/core/centers/forms';
import type {Center} from '@field/core/centers/center';
import {creation, revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useIsAdmin, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Form} from '../../../components/form/Form';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {GoneScreen} from '../../../components/GoneScreen';
import {recordName} from '../../../components/records/fieldText';
import {useSaveEdit} from '../../../components/records/useSaveEdit';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {PlaceFields, ScheduleFields} from './centerFields';
import {clashText} from './meetingText';

export function CenterFormScreen({route: {params}}: ScreenProps<'CenterForm'>) {
  const {book} = useStore();
  const [opened] = useState(() => book.get('center', params.centerId));
  return params.centerId && !opened ? (
    <GoneScreen entity="center" />
  ) : (
    <CenterEditor opened={opened} />
  );
}

function CenterEditor({opened}: {opened?: Center}) {
  const {t} = useTranslation();
  const [store, stack, isAdmin] = [useStore(), useStack(), useIsAdmin()];
  // The day is held too: the form's choice of next meeting is counted from it.
  const [setting] = useState({branch: useBranch(), today: useToday(), opened});
  const form = useSchemaForm(centerForm(setting), toTypedCenter(setting));
  const leave = useLeaveGuard(form.formState.isDirty);
  const edit = useSaveEdit();

  /** Asks only about a clash that this save would bring about. */
  async function acceptsClashes(fields: CleanCenter) {
    const known = opened ? clashesWith(store.book, opened) : [];
    const clashes = clashesWith(store.book, {
      ...fields,
      id: opened?.id,
      meetingEveryWeeks: fields.meetingEveryWeeks ?? undefined,
      meetingWeekOfMonth: fields.meetingWeekOfMonth ?? undefined,
      firstMeetingOn: fields.firstMeetingOn ?? undefined,
    }).filter(other => !known.includes(other));
    if (clashes.length === 0) return true;
    return confirm({
      title: t('centers.clash.title'),
      detail: clashText(recordName('officer', fields.officerId, store.book), clashes),
      confirmLabel: t('centers.clash.saveAnyway'),
      cancelLabel: t('common.unsaved.keep'),
      tone: 'warning',
    });
  }

  const save = form.submit(async fields => {
    const centerId = opened?.id ?? store.newIds()();
    const change = opened
      ? revision('center', centerId, fields, {opened})
      : creation('center', centerId, fields);
    const refusals = store.problemsWith([change]).filter(({current}) => !current);
    if (refusals.length > 0) return form.showProblems(refusals);
    if (!(await acceptsClashes(fields))) return;
    const outcome = await edit.save(change);
    if (!outcome.ok) return form.showProblems(outcome.problems);
    leave(opened ? undefined : () => stack.replace('Center', {centerId}));
  });

  return (
    <Screen
      title={opened?.name ?? t('centers.newCenter')}
      footer={<Button tone="success" label={t('common.save')} onPress={save} />}>
      <Form form={form} onSubmit={save}>
        {isAdmin && <ScheduleFields today={setting.today} opened={opened} />}
        <PlaceFields />
      </Form>
      {!isAdmin && <Text variant="detail">{t('centers.form.adminOnly')}</Text>}
      {edit.dialog}
    </Screen>
  );
}
