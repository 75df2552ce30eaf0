import type {ListedCenter} from '@field/core/centers/directory';
import {dueToday} from '@field/core/lending/dues';
import {Card} from '../../../components/Card';
import {useBook, useRecords} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin, useToday} from '../../../components/context/workspace';
import {useIsDownloading} from '../../../components/EmptyRecords';
import {Pill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {BranchSetUp} from '../../admin/register/BranchSetUp';
import {useUnpostedCash} from '../collections/useUnpostedCash';
import {dotted, nextSlotText} from './meetingText';
import {useListedCenters} from './useListedCenters';

/** Home shows this many centers, and more only for today's meetings. */
const ROWS = {least: 3, most: 8};

export function CentersTile() {
  const {t} = useTranslation();
  const stack = useStack();
  return (
    <HomeTile
      icon="home-group"
      label={t('centers.title')}
      value={useRecords('center').filter(center => !center.closed).length}
      onPress={() => stack.navigate('Centers')}
    />
  );
}

export function MyCenters() {
  const {t} = useTranslation();
  const [today, stack, isAdmin] = [useToday(), useStack(), useIsAdmin()];
  const open = useListedCenters().filter(({nextOn}) => nextOn);
  const isDownloading = useIsDownloading();
  const title = t(isAdmin ? 'centers.ofBranch' : 'centers.mine');

  if (open.length === 0) {
    if (isDownloading) return null;
    return isAdmin ? (
      <BranchSetUp />
    ) : (
      <Section title={title}>
        <Card dense>
          <ListRow title={t('centers.none.title')} detail={t('centers.none.officer')} />
        </Card>
      </Section>
    );
  }

  const shown = open.filter(
    ({nextOn}, index) => index < (nextOn === today ? ROWS.most : ROWS.least),
  );
  const all = {
    label: t('centers.all', {count: open.length}),
    onPress: () => stack.navigate('Centers'),
  };
  return (
    <Section title={title} link={all}>
      <Card divided>
        {shown.map(listed => (
          <CenterRow key={listed.center.id} listed={listed} />
        ))}
      </Card>
    </Section>
  );
}

function CenterRow({listed}: {listed: ListedCenter}) {
  const {t} = useTranslation();
  const [formats, today, stack] = [useFormats(), useToday(), useStack()];
  const {center, openClients: count} = listed;
  const unposted = useUnpostedCash();
  const due = useBook(
    book => dueToday(book, center.id, today, unposted),
    [center.id, today, unposted],
  );
  return (
    <ListRow
      title={center.name}
      detail={dotted(nextSlotText(listed, today, formats), t('centers.clients', {count}))}
      trailing={
        listed.isDone ? (
          <Pill tone="success" label={t('meetings.today.done')} />
        ) : (
          due > 0 && <Pill label={t('collections.duePill', {amount: formats.money(due)})} />
        )
      }
      onPress={() => stack.navigate('Center', {centerId: center.id})}
    />
  );
}
