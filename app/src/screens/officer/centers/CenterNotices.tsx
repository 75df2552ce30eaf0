import {clashesWith} from '@field/core/centers/assignment';
import type {Center} from '@field/core/centers/center';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useIsAdmin} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {clashText} from './meetingText';
import {useClosing} from './useClosing';

/** What stands in the way of the center's meetings. Only the administrator can mend it. */
export function CenterNotices({center}: {center: Center}) {
  const {t} = useTranslation();
  const [stack, isAdmin] = [useStack(), useIsAdmin()];
  const officer = useRecord('officer', center.officerId);
  const clashes = useBook(book => clashesWith(book, center), [center]);
  const {reopen} = useClosing(center);
  const edit = () => stack.navigate('CenterForm', {centerId: center.id});
  const mend = (label: string, onPress: () => unknown) => (isAdmin ? {label, onPress} : undefined);

  if (center.closed) {
    return (
      <Notice
        icon="calendar-remove"
        title={t('centers.closing.closed')}
        detail={t('centers.closing.closedDetail')}
        action={mend(t('centers.closing.reopen'), reopen)}
      />
    );
  }
  if (!officer) return null;
  if (!officer.active) {
    return (
      <Notice
        title={t('centers.detail.officerInactive', {name: officer.name})}
        detail={t('centers.detail.officerInactiveDetail')}
        action={mend(t('centers.detail.reassign'), edit)}
      />
    );
  }
  return (
    clashes.length > 0 && (
      <Notice
        title={t('centers.clash.title')}
        detail={clashText(officer.name, clashes)}
        action={mend(t('common.change'), edit)}
      />
    )
  );
}
