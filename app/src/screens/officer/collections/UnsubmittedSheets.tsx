import {unsubmittedSheets} from '@field/core/collections/unpostedCash';
import {sheetDrafts} from '@field/offline/lending/sheets';
import {useLocalTable} from '../../../components/context/storeHooks';
import {useBranch, useFormats} from '../../../components/context/workspace';
import {Notice} from '../../../components/Notice';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteParams} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';

/** Points to each sheet that was begun and not submitted or, `beside` one, to its center's others. */
export function UnsubmittedSheets({beside}: {beside?: Partial<RouteParams['Sheet']>}) {
  const {t} = useTranslation();
  const [branch, {money, shortDate}, stack] = [useBranch(), useFormats(), useStack()];
  const drafts = useLocalTable(sheetDrafts).filter(
    ({centerId, date}) => !beside || (centerId === beside.centerId && date !== beside.date),
  );
  return unsubmittedSheets(drafts, branch).map(({id, centerId, centerName, date, cash}) => (
    <Notice
      key={id}
      title={t('collections.unsubmitted.title')}
      detail={t('collections.unsubmitted.detail', {
        center: centerName,
        date: shortDate(date),
        cash: money(cash),
      })}
      action={{label: t('common.open'), onPress: () => stack.push('Sheet', {centerId, date})}}
    />
  ));
}
