import type {Rejected} from '@field/core/protocol/sync';
import type {Change} from '@field/core/records/change';
import type {EntityName} from '@field/core/records/record';
import {isProblemCode} from '@field/core/problems/texts';
import {type PendingChange, failureOf} from '@field/offline/store/pendingChange';
import {disputeOf} from '@field/offline/store/dispute';
import {Card, Divider} from '../../../components/Card';
import {usePendingChanges, useBook, useStore} from '../../../components/context/storeHooks';
import {Column, Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {subjectName} from '../../../components/records/clientName';
import {FactLine} from '../../../components/records/FactLine';
import {entityLabel, fieldLabel, recordName} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {refusalText} from '../../../locales/errorText';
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
  {isRevived}: PendingChange,
): string {
  if (code === 'waiting') return translate('sync.failure.lostParent');
  if (isRevived && code === 'notFound') return translate('sync.failure.notBackYet');
  if (entity === 'reviewItem' && code === 'notFound') return translate('sync.failure.reviewOrphan');
  // A newer server may know a rule that this app does not.
  if (!isProblemCode(code)) return refusalText({code, params, message: error});
  const problem =
    code === 'notFound' ? translate('sync.failure.gone') : problemText({code, params});
  if (LAST_ONE_CODES.includes(code)) return `${translate('stuck.lastOne')} ${problem}`;
  return field
    ? translate('sync.failure.field', {label: fieldLabel(entity, field), problem})
    : problem;
}

/** A pending change that is failed or in conflict: why, and the ways on. */
export function StuckCard({pending}: {pending: PendingChange}) {
  const [store, wording] = [useStore(), useWording()];
  const dispute = useBook(() => disputeOf(pending, store), [pending, usePendingChanges()]);
  const {title, detail} = describe(
    pending.changes,
    subjectName(pending, wording.book),
    wording.formats,
  );
  const {change, result} = (pending.refusal ? undefined : failureOf(pending)) ?? {};
  const [first] = pending.changes;
  const decided = first?.entity === 'reviewItem' && store.book.get('reviewItem', first.recordId);
  function nameOf(each: Change) {
    const record = each === dispute?.change ? dispute.theirs : recordOf(each, pending, wording);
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
          <StatusPill status={pending.state === 'conflict' ? 'conflict' : 'failed'} />
        </Row>
        {other && (
          <FactLine
            label={entityLabel(other.entity)}
            value={nameOf(other) || recordName(other.entity, other.recordId, store.book)}
          />
        )}
        {change && result?.status === 'conflict' && (
          <ConflictDetail {...{pending, change, result, dispute}} />
        )}
        {change && result?.status === 'rejected' && (
          <Text>{rejectionText(change.entity, result, pending)}</Text>
        )}
        {pending.refusal && <Text>{refusalText(pending.refusal)}</Text>}
      </Column>
      <Divider />
      <StuckChoices {...{pending, dispute, title}} />
    </Card>
  );
}
