import {useIsOnline, useSyncStatus} from '../../components/context/storeHooks';
import {useFormats, useToday} from '../../components/context/workspace';
import {Notice} from '../../components/Notice';
import {whenText} from '../../components/records/whenText';
import {useTranslation} from '../../locales/useTranslation';

/** Says how old the figures are, whenever the phone cannot bring them up to date. */
export function FiguresAge({at}: {at: number}) {
  const {t} = useTranslation();
  const [formats, today, isOnline] = [useFormats(), useToday(), useIsOnline()];
  const hasTrouble = useSyncStatus(({trouble}) => !!trouble);
  if (isOnline && !hasTrouble) return null;
  return (
    <Notice
      icon="history"
      title={t('reports.asOf', {when: whenText(at, today, formats)})}
      detail={t('reports.asOfDetail')}
    />
  );
}
