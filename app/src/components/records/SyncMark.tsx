import {useTranslation} from '../../locales/useTranslation';
import {useMark} from '../context/storeHooks';
import {IconLine} from '../rows';

const LOOKS = {
  unsynced: {icon: 'cloud-upload-outline', tone: 'neutral', label: 'records.unsynced'},
  review: {icon: 'clipboard-clock-outline', tone: 'warning', label: 'words.status.review'},
  failed: {icon: 'alert-circle-outline', tone: 'danger', label: 'words.status.failed'},
  conflict: {icon: 'call-split', tone: 'danger', label: 'words.status.conflict'},
} as const;

/** How a record's own changes stand. It draws nothing once the server has them all. */
export function SyncMark({id}: {id: string}) {
  const {t} = useTranslation();
  const mark = useMark(id);
  if (!mark) return null;
  const {icon, tone, label} = LOOKS[mark];
  return <IconLine icon={icon} tone={tone} text={t(label)} singleLine />;
}
