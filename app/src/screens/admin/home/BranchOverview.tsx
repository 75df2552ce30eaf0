import {StyleSheet} from 'react-native';
import type {WeeklyReport} from '@field/core/reports/weeks';
import {Unread} from '../../../components/api/ReadState';
import {useReadAfterSync} from '../../../components/api/useReadAfterSync';
import {useRecords} from '../../../components/context/storeHooks';
import {useIsDownloading} from '../../../components/EmptyRecords';
import {Column, Row} from '../../../components/layout';
import {BranchFigures} from './BranchFigures';
import {WaitingCard} from './WaitingCard';
import {WeeksChart} from './WeeksChart';

/** It is read after each sync, so it is as old as the figures above it say. */
function Weeks() {
  const read = useReadAfterSync<WeeklyReport>('/reports/weeks');
  return read.data ? <WeeksChart report={read.data} /> : <Unread read={read} />;
}

/** The administrator's part of Home. A branch with no centers shows only its first steps. */
export function BranchOverview() {
  const [centers, isDownloading] = [useRecords('center'), useIsDownloading()];
  if (centers.length === 0 && !isDownloading) return null;
  return (
    <>
      <BranchFigures />
      <Row wrap style={styles.panels}>
        <Column style={styles.chart}>
          <Weeks />
        </Column>
        <Column style={styles.waiting}>
          <WaitingCard />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  panels: {alignItems: 'stretch'},
  chart: {flexGrow: 3, flexShrink: 1, flexBasis: 600},
  waiting: {flexGrow: 2, flexShrink: 1, flexBasis: 340},
});
