import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {holidayDaysForm, holidayForm, meetingsStoppedBy} from '@field/core/centers/calendarForms';
import {toTypedDate} from '@field/core/values/typedDates';
import {creation, deletion, revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useBook, useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Form} from '../../../components/form/Form';
import {TextField} from '../../../components/form/TextField';
import {DateField} from '../../../components/form/typedFields';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {IconButton} from '../../../components/IconButton';
import {recordName} from '../../../components/records/fieldText';
import {useSaveEdit} from '../../../components/records/useSaveEdit';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {dayText, dotted} from '../../officer/centers/meetingText';
import {MustUpdateNotice} from '../officers/MustUpdateNotice';

/** A long holiday in a large branch stops thousands. */
const MEETINGS_AT_A_TIME = 30;

function StoppedMeetings({id}: {id?: string}) {
  const {t} = useTranslation();
  const [formats, today, store] = [useFormats(), useToday(), useStore()];
  const [shown, setShown] = useState(MEETINGS_AT_A_TIME);
  const {from, to} = holidayDaysForm(useBranch()).safeParse(useWatch()).data ?? {};
  // Without their sheets, the phone cannot tell which older meetings were held.
  const isRecent = from && from >= (store.pullState.historyFrom ?? '');
  const stopped = useBook(
    book => (isRecent && to ? meetingsStoppedBy(book, {id, from, to}) : undefined),
    [id, from, to],
  );
  if (!stopped) return null;
  return (
    <Section title={t('holidays.stops', {count: stopped.length})}>
      {stopped.length > 0 && (
        <>
          <Text variant="detail">{t('holidays.effect')}</Text>
          <Card divided>
            {stopped.slice(0, shown).map(({center, date}) => (
              <ListRow
                key={center.id + date}
                title={center.name}
                detail={dotted(
                  t('centers.dayAndTime', {
                    day: dayText(date, today, formats),
                    time: center.meetingTime,
                  }),
                  recordName('officer', center.officerId, store.book),
                )}
              />
            ))}
          </Card>
          {stopped.length > shown && (
            <Button
              variant="outline"
              label={t('holidays.more')}
              onPress={() => setShown(shown + MEETINGS_AT_A_TIME)}
            />
          )}
        </>
      )}
    </Section>
  );
}

export function HolidayFormScreen({route: {params}}: ScreenProps<'HolidayForm'>) {
  const {t} = useTranslation();
  const [store, branch] = [useStore(), useBranch()];
  const [opened] = useState(() => store.book.get('holiday', params.holidayId));
  const form = useSchemaForm(holidayForm(branch), {
    name: opened?.name ?? '',
    from: opened ? toTypedDate(opened.from, branch.country) : '',
    to: opened && opened.to !== opened.from ? toTypedDate(opened.to, branch.country) : '',
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const edit = useSaveEdit();

  const save = form.submit(async fields => {
    const outcome = await edit.save(
      opened
        ? revision('holiday', opened.id, fields, {opened})
        : creation('holiday', store.newIds()(), fields),
    );
    if (outcome.ok) leave();
    else form.showProblems(outcome.problems);
  });

  async function remove(id: string, name: string) {
    const agreed = await confirm({
      title: t('holidays.deleteQuestion', {name}),
      detail: t('holidays.deleteDetail'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (agreed && isSaved(await store.save([deletion('holiday', id)]))) leave();
  }

  return (
    <Screen
      title={opened?.name ?? t('holidays.add')}
      actions={
        opened && (
          <IconButton
            icon="delete"
            label={t('holidays.delete')}
            onPress={() => remove(opened.id, opened.name)}
          />
        )
      }
      footer={<Button tone="success" label={t('common.save')} onPress={save} />}>
      <MustUpdateNotice />
      <Form form={form} onSubmit={save}>
        <Card>
          <TextField
            required
            name="name"
            icon="calendar-star"
            label={t('holidays.name')}
            autoCapitalize="words"
          />
          <DateField required name="from" label={t('holidays.from')} />
          <DateField name="to" label={t('holidays.to')} hint={t('holidays.toHint')} />
        </Card>
        <StoppedMeetings id={opened?.id} />
      </Form>
      {edit.dialog}
    </Screen>
  );
}
