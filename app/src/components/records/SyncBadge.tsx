import {blockerOfRecord} from '@field/offline/store/syncStates';
import {useTranslation} from '../../locales/useTranslation';
import {useStack} from '../../navigation/useStack';
import {useSyncState, useStoreValue} from '../context/storeHooks';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {IconLine} from '../rows';
import {Touchable} from '../Touchable';

const LOOKS = {
  unsynced: {icon: 'cloud-upload-outline', tone: 'neutral', label: 'records.unsynced'},
  review: {icon: 'clipboard-clock-outline', tone: 'warning', label: 'words.status.review'},
  failed: {icon: 'alert-circle-outline', tone: 'danger', label: 'words.status.failed'},
  conflict: {icon: 'call-split', tone: 'danger', label: 'words.status.conflict'},
} as const;

/** How a record's own changes stand. It draws nothing once the server has them all. */
export function SyncBadge({id}: {id: string}) {
  const {t} = useTranslation();
  const syncState = useSyncState(id);
  if (!syncState) return null;
  const {icon, tone, label} = LOOKS[syncState];
  return <IconLine icon={icon} tone={tone} text={t(label)} singleLine />;
}

/** A `SyncBadge` that leads to the card of a stuck save. It cannot stand inside another button. */
export function SyncLink({id}: {id: string}) {
  const stack = useStack();
  const seq = useStoreValue(({pendingChanges}) => blockerOfRecord(pendingChanges, id)?.seq);
  if (seq === undefined) return <SyncBadge id={id} />;
  return (
    <Touchable onPress={() => stack.push('StuckChange', {seq})}>
      <Row gap="none">
        <SyncBadge id={id} />
        <Icon name="chevron-right" size={20} tone="danger" />
      </Row>
    </Touchable>
  );
}
