import type {ReviewItem} from '@field/core/review/reviewItem';
import type {Verdict} from '@field/core/review/groups';
import {type Input, revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {ReasonDialog} from '../../../components/form/FormDialog';
import {useTranslation} from '../../../locales/useTranslation';
import {describeHeld} from '../../officer/sync/describeHeld';

export type Choice = {
  label: string;
  status: Verdict;
  /** Further fields of the decision. */
  fields?: Input<'reviewItem'>;
  /** What the dialog says will happen. */
  outcome?: string;
};

/** A choice and the items that it decides, as they were when its button was tapped. */
export type Deciding = {choice: Choice; items: readonly ReviewItem[]};

export function DecisionDialog({choice, items, onClose}: Deciding & {onClose(): void}) {
  const {t} = useTranslation();
  const [store, formats] = [useStore(), useFormats()];
  const {label, status, fields, outcome} = choice;
  const titles = items.map(item => describeHeld(item, store, formats).title).join('\n');
  return (
    <ReasonDialog
      title={t(`reviews.${status}`, {count: items.length})}
      detail={outcome ? `${titles}\n\n${outcome}` : titles}
      confirmLabel={label}
      tone={status === 'applied' ? 'success' : 'danger'}
      onSave={reason =>
        store.save(items.map(({id}) => revision('reviewItem', id, {...fields, status, reason})))
      }
      onClose={onClose}
    />
  );
}
