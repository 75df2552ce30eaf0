import {useState} from 'react';
import type {Rejected} from '@field/core/changes/change';
import type {EntityName} from '@field/core/entities/records';
import {isProblemCode} from '@field/core/problems/texts';
import {type Action, dependantsOf, failureOf} from '@field/offline/store/action';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {Column, Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {fieldLabel} from '../../../components/records/fieldText';
import {Text} from '../../../components/Text';
import {t as translate} from '../../../locales/i18n';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {ConflictDetail} from './ConflictDetail';
import {correctionOf} from './correction';
import {describe} from './describe';
import {describeDiscard} from './describeDiscard';
import {describeHeld} from './describeHeld';

function rejectionText(
  entity: EntityName,
  {code, field, params, error}: Rejected,
  {isRevived}: Action,
): string {
  if (code === 'waiting') return translate('sync.failure.lostParent');
  if (isRevived && code === 'notFound') return translate('sync.failure.notBackYet');
  if (entity === 'reviewItem' && code === 'notFound') return translate('sync.failure.reviewOrphan');
  // A newer server may know a rule that this app does not.
  if (!isProblemCode(code)) return error;
  const problem =
    code === 'notFound' ? translate('sync.failure.gone') : problemText({code, params});
  return field
    ? translate('sync.failure.field', {label: fieldLabel(entity, field), problem})
    : problem;
}

/** An action that is failed or in conflict: why, and the ways on. */
export function StuckCard({action}: {action: Action}) {
  const {t} = useTranslation();
  const store = useStore();
  const formats = useFormats();
  const [isCorrecting, setCorrecting] = useState(false);
  const {title} = describe(action.changes, action.subject.name, formats);
  const failure = action.refusal ? undefined : failureOf(action);
  const {change, result} = failure ?? {};
  const decided = change?.entity === 'reviewItem' && store.book.get('reviewItem', change.recordId);
  const isConflict = result?.status === 'conflict';

  const correction = correctionOf(action, store);

  const decide = async (kind: 'keepMine' | 'keepServer' | 'retry') =>
    isSaved(await store.decide(action, {kind}));

  async function discard() {
    const dropped = [action, ...dependantsOf(action, store.actions)];
    // The card itself names a lone edit, and shows what takes its place.
    const isPlain = isConflict && result.code !== 'duplicateIdentifier' && dropped.length === 1;
    const isSure =
      isPlain ||
      (await confirm({
        title: t('sync.discard.title'),
        detail: describeDiscard(dropped, store, formats),
        confirmLabel: t('common.discard'),
        tone: 'danger',
      }));
    if (isSure) await decide('keepServer');
  }

  const correct = () => setCorrecting(true);
  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Column grow gap="none">
            <Text variant="strong">{title}</Text>
            {decided && <Text variant="detail">{describeHeld(decided, store, formats).title}</Text>}
          </Column>
          <StatusPill status={isConflict ? 'conflict' : 'failed'} />
        </Row>
        {failure && result?.status === 'conflict' && (
          <ConflictDetail {...failure} {...{action, result}} />
        )}
        {change && result?.status === 'rejected' && (
          <Text>{rejectionText(change.entity, result, action)}</Text>
        )}
        {action.refusal && <Text>{action.refusal.message}</Text>}
      </Column>
      {isConflict ? (
        <ButtonRow>
          <Button
            grow
            variant="outline"
            label={t('sync.conflict.keepMine')}
            onPress={correction ? correct : () => decide('keepMine')}
          />
          <Button grow variant="outline" label={t('sync.conflict.keepServer')} onPress={discard} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            grow
            variant="outline"
            tone="danger"
            label={t('common.discard')}
            onPress={discard}
          />
          <Button
            grow
            variant="outline"
            label={t('common.retry')}
            onPress={() => decide('retry')}
          />
          {correction && <Button grow label={t('sync.failure.correct')} onPress={correct} />}
        </ButtonRow>
      )}
      {isCorrecting && correction?.({title, onClose: () => setCorrecting(false)})}
    </Card>
  );
}
