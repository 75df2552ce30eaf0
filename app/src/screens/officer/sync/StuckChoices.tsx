import {useState} from 'react';
import {type PendingChange, isMergedSheet} from '@field/offline/store/pendingChange';
import {type Decision, lossOf} from '@field/offline/store/decisions';
import {type Dispute, isOverFields} from '@field/offline/store/dispute';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {confirm} from '../../../components/dialog/confirm';
import {Column} from '../../../components/layout';
import {useWording} from '../../../components/records/useWording';
import {useTranslation} from '../../../locales/useTranslation';
import {ChoiceButton} from './ChoiceButton';
import {correctionOf} from './correction';
import {describeKeepMine, describeLoss} from './describeChoices';
import {describeDiscard} from './describeDiscard';
import {FieldChoiceDialog} from './FieldChoiceDialog';

type Props = {pending: PendingChange; dispute?: Dispute; title: string};

/** The ways on from a stuck save, each with what it will do. */
export function StuckChoices({pending, dispute, title}: Props) {
  const {t} = useTranslation();
  const [store, wording] = [useStore(), useWording()];
  const [dialog, setDialog] = useState<'correction' | 'fields'>();
  const onClose = () => setDialog(undefined);
  const correction = correctionOf(pending, store);
  const loss = lossOf(pending, store);
  const byField = dispute && isOverFields(dispute) ? dispute : undefined;
  // The card itself shows all that goes, and what takes its place.
  const isLossShown =
    isMergedSheet(pending) ||
    (!!dispute && loss.discarded.flatMap(({changes}) => changes).length <= 1);

  const decide = async (decision: Decision) =>
    isSaved(await store.decide(pending, {...decision, shownVersion: dispute?.theirs.version}));

  async function giveUp() {
    const isSure =
      isLossShown ||
      (await confirm({
        title: t('sync.discard.title'),
        detail: describeDiscard(loss.discarded, store, wording.formats),
        confirmLabel: t('common.discard'),
        tone: 'danger',
      }));
    if (isSure) await decide({kind: 'keepServer'});
  }

  const isConflict = pending.state === 'conflict';
  const correct = () => setDialog('correction');
  return (
    <Column gap="sm">
      {isConflict && (
        <ChoiceButton
          variant={correction || byField?.clashing.length === 0 ? 'filled' : 'outline'}
          label={t('sync.conflict.keepMine')}
          outcome={describeKeepMine(pending, dispute, wording)}
          onPress={correction ? correct : () => decide({kind: 'keepMine'})}
        />
      )}
      {!isConflict && correction && (
        <ChoiceButton
          variant="filled"
          label={t('sync.failure.correct')}
          outcome={t('stuck.correct')}
          onPress={correct}
        />
      )}
      {!isConflict && (
        <ChoiceButton
          label={t('common.retry')}
          outcome={t('stuck.retry')}
          onPress={() => decide({kind: 'retry'})}
        />
      )}
      <ChoiceButton
        tone={isLossShown ? 'primary' : 'danger'}
        label={t(isConflict ? 'sync.conflict.keepServer' : 'common.discard')}
        outcome={describeLoss(pending, dispute, loss, wording)}
        onPress={giveUp}
      />
      {byField && byField.differing.length > 1 && (
        <ChoiceButton
          label={t('stuck.choose.short')}
          spokenLabel={t('stuck.choose.label')}
          outcome={t('stuck.choose.outcome')}
          onPress={() => setDialog('fields')}
        />
      )}
      {dialog === 'correction' && correction?.({title, onClose})}
      {dialog === 'fields' && byField && (
        <FieldChoiceDialog
          dispute={byField}
          onChoose={fromServer => decide({kind: 'choose', fromServer})}
          onClose={onClose}
        />
      )}
    </Column>
  );
}
