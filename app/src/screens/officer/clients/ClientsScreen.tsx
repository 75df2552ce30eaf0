import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useRecords} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Column} from '../../../components/layout';
import {List} from '../../../components/List';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/params';
import {DraftCard} from '../onboarding/DraftCard';
import {CLIENT_CARD_HEIGHT, ClientCard} from './ClientCard';
import {FilterBar} from './FilterBar';
import {type Filters, useClientList} from './useClientList';

/** More would push the clients off the screen. */
const DRAFTS_ABOVE_CLIENTS = 3;

export function ClientsScreen({navigation, route: {params}}: ScreenProps<'Clients'>) {
  const {t} = useTranslation();
  const {syncer} = useWorkspace();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({
    centerId: params?.centerId,
    groupId: params?.groupId,
    status: params?.status,
  });
  const query = useDeferredValue(typed);
  const {clients, drafts} = useClientList(query, filters);
  const hasClients = useRecords('client').length > 0;
  const {centerId, groupId, status} = filters;
  const add = () => navigation.push('Onboarding', {centerId, groupId});

  function showAll() {
    setTyped('');
    setFilters({});
  }

  const empty =
    hasClients && (query.trim() || status) ? (
      <EmptyState
        icon="account-search-outline"
        title={t('clients.noMatch.title')}
        detail={t('clients.noMatch.detail')}
        action={{label: t('clients.noMatch.clear'), variant: 'outline', onPress: showAll}}
      />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title={t('clients.empty.title')}
        detail={t('clients.empty.detail')}
        action={{label: t('clients.add'), icon: 'account-plus', tone: 'success', onPress: add}}
      />
    );
  const shownDrafts = clients.length > 0 ? drafts.slice(0, DRAFTS_ABOVE_CLIENTS) : drafts;
  const draftCards = (
    <Column>
      {shownDrafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {shownDrafts.length < drafts.length && (
        <Button
          variant="link"
          label={t('clients.allDrafts', {count: drafts.length})}
          onPress={() => setFilters({...filters, status: 'draft'})}
        />
      )}
    </Column>
  );
  const count = (
    <Text variant="detail" center>
      {t('clients.count', {count: clients.length})}
    </Text>
  );

  return (
    <Screen
      title={t('clients.title')}
      scroll={false}
      actions={<IconButton icon="account-plus" label={t('home.newClient')} onPress={add} />}
      toolbar={
        <>
          <SearchField
            label={t('clients.search')}
            value={typed}
            onChange={setTyped}
            autoFocus={params?.focusSearch}
          />
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }>
      <List
        // Each new search starts at the top.
        key={[query, centerId, groupId, status].join()}
        items={clients}
        keyOf={client => client.id}
        renderItem={client => <ClientCard client={client} />}
        rowHeight={CLIENT_CARD_HEIGHT}
        header={drafts.length > 0 ? draftCards : undefined}
        footer={clients.length > 0 ? count : undefined}
        empty={drafts.length > 0 ? <Column /> : empty}
        onRefresh={syncer.syncNow}
      />
    </Screen>
  );
}
