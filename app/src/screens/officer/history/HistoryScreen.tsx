import {useEffect, useRef, useState} from 'react';
import type {HistoryPage} from '@field/core/protocol/history';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {ReadState} from '../../../components/api/ReadState';
import {Button} from '../../../components/Button';
import {usePendingChanges, useStore} from '../../../components/context/storeHooks';
import {EmptyState} from '../../../components/EmptyState';
import {recordName} from '../../../components/records/fieldText';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {HistoryCard} from './HistoryCard';
import {unsentEntries} from './unsentEntries';

export function HistoryScreen({route}: ScreenProps<'History'>) {
  const {t} = useTranslation();
  const {entity, id} = route.params;
  const store = useStore();
  usePendingChanges();
  const unsent = unsentEntries(store, entity, id);
  const path = `/history/${entity}/${id}`;
  const read = useOnlineRead<HistoryPage>(path);
  const {refetch} = read;

  // What leaves the queue has reached the server, and is now part of its history.
  const unsentCount = useRef(unsent.length);
  useEffect(() => {
    if (unsent.length < unsentCount.current) void refetch();
    unsentCount.current = unsent.length;
  }, [unsent.length, refetch]);

  const applied = new Set(read.data?.entries.map(entry => entry.id));
  const isOnServer = !!store.confirmedBook.get(entity, id) || !!read.data;
  return (
    <Screen
      title={t('history.title')}
      onRefresh={() => refetch()}
      summary={
        <Text variant="strong" numberOfLines={2}>
          {recordName(entity, id, store.book)}
        </Text>
      }>
      {unsent
        .filter(entry => !applied.has(entry.id))
        .map(entry => (
          <HistoryCard key={entry.id} entry={entry} state={entry.state} />
        ))}
      {isOnServer && (
        <ReadState read={read}>
          {page =>
            page.entries.length + unsent.length > 0 ? (
              <Entries path={path} page={page} />
            ) : (
              <EmptyState
                icon="history"
                title={t('history.empty')}
                detail={t('history.emptyDetail')}
              />
            )
          }
        </ReadState>
      )}
    </Screen>
  );
}

function Entries({path, page: {entries, older}}: {path: string; page: HistoryPage}) {
  const {t} = useTranslation();
  const [wantsOlder, setWantsOlder] = useState(false);
  return (
    <>
      {entries.map(entry => (
        <HistoryCard key={entry.officerId + entry.id} entry={entry} />
      ))}
      {older !== undefined &&
        (wantsOlder ? (
          <OlderEntries path={path} before={older} />
        ) : (
          <Button
            variant="outline"
            label={t('history.older')}
            onPress={() => setWantsOlder(true)}
          />
        ))}
    </>
  );
}

function OlderEntries({path, before}: {path: string; before: number}) {
  const read = useOnlineRead<HistoryPage>(path, {before: String(before)});
  return <ReadState read={read}>{page => <Entries path={path} page={page} />}</ReadState>;
}
