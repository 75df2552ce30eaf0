import {useState} from 'react';
import {withFields} from '@field/core/records/book';
import type {AnyRecord} from '@field/core/records/record';
import type {Edit} from '@field/offline/store/edits';
import type {Outcome, StoreWrite} from '@field/offline/store/store';
import {useTranslation} from '../../locales/useTranslation';
import {useStore} from '../context/storeHooks';
import {Dialog} from '../dialog/Dialog';
import {Column} from '../layout';
import {Text} from '../Text';
import {differencesBetween} from './differences';
import {FieldComparison} from './FieldComparison';
import {useWording} from './useWording';

export type SaveEdit = (edit: Edit, ...alongside: StoreWrite[]) => Promise<Outcome>;

type Review = {edit: Edit; opened: AnyRecord; current: AnyRecord; answer(goOn: boolean): void};

/**
 * Saves a form's `revision(entity, id, fields, {opened})`, and whatever goes with it. If the record
 * has changed since `opened`, it shows the difference first: draw `dialog` anywhere in the form.
 * When the user goes back to editing, the outcome is a refusal with no problems.
 */
export function useSaveEdit() {
  const store = useStore();
  const [review, setReview] = useState<Review>();

  async function save(edit: Edit, ...alongside: StoreWrite[]): Promise<Outcome> {
    const outcome = await store.save([edit, ...alongside]);
    const {opened} = edit;
    const current = outcome.ok ? undefined : outcome.problems.find(each => each.current)?.current;
    if (!current || !opened) return outcome;
    const goOn = await new Promise<boolean>(answer => setReview({edit, opened, current, answer}));
    setReview(undefined);
    return goOn ? save({...edit, reviewed: current}, ...alongside) : {ok: false, problems: []};
  }

  return {save, dialog: review && <ChangedMeanwhile {...review} />};
}

function ChangedMeanwhile({edit: {entity, fields = {}}, opened, current, answer}: Review) {
  const {t} = useTranslation();
  const wording = useWording();
  const theirs = differencesBetween(entity, [opened, current], wording);
  const mine = differencesBetween(entity, [opened, withFields(opened, definedIn(fields))], wording);
  return (
    <Dialog
      title={t('records.meanwhile.title')}
      onClose={() => answer(false)}
      cancel={{label: t('common.unsaved.keep')}}
      action={{label: t('records.meanwhile.save'), tone: 'success', onPress: () => answer(true)}}>
      <Text>{t('records.meanwhile.detail')}</Text>
      {theirs.map(difference => {
        const value = mine.find(each => each.field === difference.field)?.right;
        return (
          <Column key={difference.field} gap="xs">
            <FieldComparison
              differences={[difference]}
              titles={[t('records.meanwhile.before'), t('records.meanwhile.now')]}
            />
            {value !== undefined && (
              <Text variant="label" tone="warning">
                {t('records.meanwhile.clash', {value})}
              </Text>
            )}
          </Column>
        );
      })}
    </Dialog>
  );
}

const definedIn = (fields: object) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
