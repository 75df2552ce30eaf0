import {type ReactNode, useMemo, useState} from 'react';
import {type Action, dependantsOf, isStuck} from '@field/offline/store/action';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useActions, useSyncStatus} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {UploadRows} from '../../../components/files/UploadRows';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/progress';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {QueuedRow, ReviewRow} from './actionRows';
import {FirstDownload} from './FirstDownload';
import {StuckCard} from './StuckCard';
import {SyncSummary} from './SyncSummary';
import {usePendingCount} from './usePendingCount';

const SHOWN_AT_ONCE = 50;

type SectionProps = {title: string; actions: Action[]; children(shown: Action[]): ReactNode};

/** After weeks offline the queue can hold thousands, so it is drawn a part at a time. */
function ActionSection({title, actions, children}: SectionProps) {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_ONCE);
  if (actions.length === 0) return null;
  const count = Math.min(SHOWN_AT_ONCE, actions.length - limit);
  return (
    <Section title={title}>
      {children(actions.slice(0, limit))}
      {count > 0 && (
        <Button
          variant="link"
          label={t('sync.showMore', {count})}
          onPress={() => setLimit(limit + count)}
        />
      )}
    </Section>
  );
}

function PushProgress({queued}: {queued: number}) {
  const {t} = useTranslation();
  const {phase, sent} = useSyncStatus(status => status);
  if (phase !== 'pushing' || queued === 0) return null;
  const label = t('sync.sending', {sent, total: sent + queued});
  return (
    <Column gap="xs">
      <ProgressBar share={sent / (sent + queued)} label={label} />
      <Text variant="detail">{label}</Text>
    </Column>
  );
}

export function SyncScreen() {
  const {t} = useTranslation();
  const {store, syncer} = useWorkspace();
  const actions = useActions();
  const {stuck, heldUp, queued, inReview} = useMemo(() => {
    const needHer = actions.filter(isStuck);
    return {
      stuck: needHer,
      heldUp: new Set(needHer.flatMap(action => dependantsOf(action, actions))),
      queued: actions.filter(({state}) => state === 'queued'),
      inReview: actions.filter(({state}) => state === 'review'),
    };
  }, [actions]);
  const isSettled = usePendingCount() === 0 && inReview.length === 0;
  const {size: unreadable} = store.unreadable;

  return (
    <Screen
      title={t('sync.title')}
      onRefresh={syncer.syncNow}
      footer={<Button icon="sync" label={t('sync.now')} onPress={syncer.syncNow} />}>
      <Card dense>
        <SyncSummary />
      </Card>
      <PushProgress queued={queued.length} />
      <FirstDownload />
      {unreadable > 0 && (
        <Notice
          tone="danger"
          title={t('sync.unreadable.title', {count: unreadable})}
          detail={t('sync.unreadable.detail')}
        />
      )}
      <ActionSection title={t('sync.sections.stuck')} actions={stuck}>
        {shown => shown.map(action => <StuckCard key={action.seq} action={action} />)}
      </ActionSection>
      <ActionSection title={t('sync.sections.waiting')} actions={queued}>
        {shown => (
          <Card divided>
            {shown.map(action => (
              <QueuedRow key={action.seq} action={action} isHeldUp={heldUp.has(action)} />
            ))}
          </Card>
        )}
      </ActionSection>
      <UploadRows />
      <ActionSection title={t('sync.sections.review')} actions={inReview}>
        {shown => (
          <Card divided>
            {shown.map(action => (
              <ReviewRow key={action.seq} action={action} />
            ))}
          </Card>
        )}
      </ActionSection>
      {isSettled && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('sync.empty.title')}
          detail={t('sync.empty.detail')}
        />
      )}
    </Screen>
  );
}
