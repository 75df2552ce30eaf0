import {StyleSheet} from 'react-native';
import type {OfficerList} from '@field/core/protocol/signIn';
import {mattersToReview} from '@field/core/review/groups';
import {useReadAfterSync} from '../../../components/api/useReadAfterSync';
import {Card, Divider} from '../../../components/Card';
import {useBook, useCorrectedTime, useStore} from '../../../components/context/storeHooks';
import {useIsDownloading} from '../../../components/EmptyRecords';
import {Icon, type IconName} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {space, TOUCH_TARGET} from '../../../components/theme';
import {useTranslation} from '../../../locales/useTranslation';
import type {RouteWithoutParams} from '../../../navigation/SignedInStack';
import {useMissedMeetings} from '../../officer/meetings/MissedMeetings';
import {waitingLoans} from '../loanApplications/waitingLoans';
import {isSyncOverdue} from '../officers/syncOverdue';
import {WaitingRow} from '../WaitingRow';

type QueueProps = {
  count: number;
  icon: IconName;
  title: string;
  none: string;
  route: RouteWithoutParams;
};

/** It says that nothing waits only once the download has finished. */
function Queue({count, none, ...row}: QueueProps) {
  const isDownloading = useIsDownloading();
  if (count > 0) return <WaitingRow {...row} />;
  if (isDownloading) return null;
  return (
    <>
      <Divider />
      <Row style={styles.clear}>
        <Icon name="check-circle-outline" tone="success" />
        <Text tone="neutral">{none}</Text>
      </Row>
    </>
  );
}

/** It reads every center's whole calendar, which is too slow to repeat for each page of a download. */
function MissedMeetings() {
  const {t} = useTranslation();
  const missed = useMissedMeetings().length;
  return (
    <Queue
      count={missed}
      icon="calendar-alert"
      title={t('meetings.missed.count', {count: missed})}
      none={t('reports.home.noMissed')}
      route="MissedMeetings"
    />
  );
}

export function WaitingCard() {
  const {t} = useTranslation();
  const [store, isDownloading] = [useStore(), useIsDownloading()];
  const loans = useBook(waitingLoans, []).length;
  const reviews = useBook(book => mattersToReview(book).length, []);
  const {data, dataUpdatedAt} = useReadAfterSync<OfficerList>('/officers');
  const readAt = useCorrectedTime(dataUpdatedAt);
  const silent = data?.officers.filter(officer =>
    isSyncOverdue(officer, store.book, readAt),
  ).length;
  return (
    <Card dense style={styles.card}>
      <Column gap="none" style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('reports.home.waiting')}
        </Text>
        {isDownloading && <Text variant="detail">{t('reports.home.downloading')}</Text>}
      </Column>
      <Queue
        count={loans}
        icon="clipboard-check"
        title={t('backOffice.applications.waiting', {count: loans})}
        none={t('reports.home.noLoans')}
        route="LoanApplications"
      />
      <Queue
        count={reviews}
        icon="inbox-arrow-down"
        title={t('reviews.waiting', {count: reviews})}
        none={t('reports.home.noReviews')}
        route="Reviews"
      />
      {!isDownloading && <MissedMeetings />}
      {silent !== undefined && (
        <Queue
          count={silent}
          icon="cellphone-off"
          title={t('reports.home.notSynced', {count: silent})}
          none={t('reports.home.allSynced')}
          route="Officers"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  heading: {paddingVertical: space.md},
  clear: {minHeight: TOUCH_TARGET + space.sm},
});
