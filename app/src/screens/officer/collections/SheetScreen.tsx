import {useState} from 'react';
import {checkMeetingDate, sheetKey} from '@field/core/collections/collectionSheet';
import {sheetOn} from '@field/core/collections/pastMeetings';
import type {Problem} from '@field/core/problems/problem';
import {factsFor, sheetDrafts, submissionOf} from '@field/offline/lending/sheets';
import {useLedgerFrom, useOlderRecords} from '../../../components/api/olderRecords';
import {useSessionState} from '../../../components/context/session';
import {useRecord, useStoreValue} from '../../../components/context/storeHooks';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {useToday} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {Loading} from '../../../components/progress';
import {Screen} from '../../../components/Screen';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {LeftOutScreen} from '../sync/LeftOutScreen';
import {useLeftOutSheets} from '../sync/useLeftOut';
import {OpenSheet} from './OpenSheet';
import {SubmittedSheet} from './SubmittedSheet';

/** Submitted for a center that has gone to a colleague, so only the queue still holds it. */
function LeftBehindSheet({title}: {title: string}) {
  const {t} = useTranslation();
  const stack = useStack();
  return (
    <Screen title={title}>
      <EmptyState
        icon="clipboard-check"
        title={t('collections.leftBehind.title')}
        detail={t('collections.leftBehind.detail')}
        action={{label: t('collections.leftBehind.action'), onPress: () => stack.navigate('Sync')}}
      />
    </Screen>
  );
}

export function SheetScreen({route: {params}}: ScreenProps<'Sheet'>) {
  const {t} = useTranslation();
  const {centerId, date} = params;
  const key = sheetKey(centerId, date);
  const [today, {isClockWrong}] = [useToday(), useSessionState()];
  const center = useRecord('center', centerId);
  const sheet = useStoreValue(({book}) => sheetOn(book, centerId, date));
  const draftCenter = useStoreValue(
    ({localTables}) => localTables.get(sheetDrafts, key)?.centerName,
  );
  const hasDraft = draftCenter !== undefined;
  const title = center?.name ?? draftCenter ?? t('collections.formerCenter');
  const {centersDone, centersTotal, readyCenters} = useSyncOverview();
  const isArriving = centersDone < centersTotal && !(readyCenters === 'today' && date === today);
  const isQueued = useStoreValue(store => !!submissionOf(store, {centerId, meetingDate: date}));
  const otherCash = useStoreValue(store =>
    JSON.stringify(factsFor(store, centerId, date).unsubmitted),
  );
  const leftOut = useLeftOutSheets().find(
    each => sheetKey(each.centerId, each.meetingDate) === key,
  );
  // What was due at an earlier meeting follows from the payments since, and it may have a sheet.
  const [wasSubmitted] = useState(!!sheet && !hasDraft);
  const isOnServer = useStoreValue(({confirmedBook}) => !!confirmedBook.get('center', centerId));
  const isOlder = date < useLedgerFrom() && isOnServer && !wasSubmitted;
  const older = useOlderRecords(isOlder && `/reports/centers/${centerId}/meetings/${date}`);
  const lacking = isOlder && !older.data ? older : undefined;
  if (sheet && !hasDraft) return <SubmittedSheet title={title} sheet={sheet} />;
  if (isQueued && !center && !hasDraft) return <LeftBehindSheet title={title} />;
  if (leftOut && !hasDraft) return <LeftOutScreen {...leftOut.save} kind="sheet" title={title} />;

  function obstacle(): Problem | undefined {
    if (isClockWrong) return {code: 'clockWrong'};
    return center || hasDraft ? checkMeetingDate(date, today) : {code: 'notFound'};
  }
  const problem = obstacle();
  if (!problem && lacking && !lacking.error) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }
  // The key makes it look for rows again after the download, or a change to another open sheet.
  if (!problem)
    return (
      <OpenSheet
        key={`${key} ${isArriving} ${!lacking} ${otherCash}`}
        {...{title, isArriving}}
        failedRead={lacking}
        {...params}
      />
    );
  return (
    <Screen title={title}>
      <EmptyState
        icon="calendar-alert"
        title={t('collections.unavailable')}
        detail={problemText(problem)}
      />
    </Screen>
  );
}
