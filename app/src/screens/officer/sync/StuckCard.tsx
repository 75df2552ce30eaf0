import type {Change, Rejected} from '@field/core/changes/change';
import type {EntityName} from '@field/core/entities/records';
import {isProblemCode} from '@field/core/problems/texts';
import {type Action, failureOf} from '@field/offline/store/action';
import {disputeOf} from '@field/offline/store/dispute';
import {Card, Divider} from '../../../components/Card';
import {useActions, useBook, useStore} from '../../../components/context/storeHooks';
import {Column, Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {FactLine} from '../../../components/records/FactLine';
import {entityLabel, fieldLabel, recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {t as translate} from '../../../locales/i18n';
import {problemText} from '../../../locales/problemText';
import {ConflictDetail} from './ConflictDetail';
import {describe} from './describe';
import {describeHeld} from './describeHeld';
import {describeRecord, recordOf} from './describeRecord';
import {StuckChoices} from './StuckChoices';

/** The phone refuses these itself, so the server can do so only after somebody else's change. */
const LAST_ONE_CODES = ['needsIdentifier', 'needsAddress', 'needsPrimaryAddress'];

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
  if (LAST_ONE_CODES.includes(code)) return `${translate('stuck.lastOne')} ${problem}`;
  return field
    ? translate('sync.failure.field', {label: fieldLabel(entity, field), problem})
    : problem;
}

/** An action that is failed or in conflict: why, and the ways on. */
export function StuckCard({action}: {action: Action}) {
  const [store, wording] = [useStore(), useWording()];
  const dispute = useBook(() => disputeOf(action, store), [action, useActions()]);
  const {title, detail} = describe(action.changes, action.subject.name, wording.formats);
  const {change, result} = (action.refusal ? undefined : failureOf(action)) ?? {};
  const [first] = action.changes;
  const decided = first?.entity === 'reviewItem' && store.book.get('reviewItem', first.recordId);
  function nameOf(each: Change) {
    const record = each === dispute?.change ? dispute.theirs : recordOf(each, action, wording);
    return describeRecord(each.entity, record, wording);
  }
  const subtitle = decided
    ? describeHeld(decided, store, wording.formats).title
    : (first && nameOf(first)) || (!dispute && detail);
  // Where a save changes several records, the trouble may lie in one that its title does not name.
  const other = change !== first && result?.code !== 'duplicateIdentifier' && change;
  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Column grow gap="none">
            <Text variant="strong">{title}</Text>
            {!!subtitle && <Text variant="detail">{subtitle}</Text>}
          </Column>
          <StatusPill status={action.state === 'conflict' ? 'conflict' : 'failed'} />
        </Row>
        {other && (
          <FactLine
            label={entityLabel(other.entity)}
            value={nameOf(other) || recordName(other.entity, other.recordId, store.book)}
          />
        )}
        {change && result?.status === 'conflict' && (
          <ConflictDetail {...{action, change, result, dispute}} />
        )}
        {change && result?.status === 'rejected' && (
          <Text>{rejectionText(change.entity, result, action)}</Text>
        )}
        {action.refusal && <Text>{action.refusal.message}</Text>}
      </Column>
      <Divider />
      <StuckChoices {...{action, dispute, title}} />
    </Card>
  );
}
