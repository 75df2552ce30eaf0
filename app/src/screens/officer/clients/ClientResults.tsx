import type {Client} from '@field/core/clients/client';
import {Button} from '../../../components/Button';
import {useRecords} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {Column} from '../../../components/layout';
import {List} from '../../../components/List';
import {Page} from '../../../components/Page';
import {type Signal, useSignal} from '../../../components/signal';
import {Text} from '../../../components/Text';
import {useIsDesk} from '../../../components/useIsDesk';
import {useTranslation} from '../../../locales/useTranslation';
import {DraftCard} from '../onboarding/DraftCard';
import {CLIENT_CARD_HEIGHT, ClientCard} from './ClientCard';
import {ClientTable} from './ClientTable';
import {UnregisteredCard} from './UnregisteredCard';
import {type Filters, useClientList} from './useClientList';

/** More would push the clients off the screen. */
const DRAFTS_ABOVE_CLIENTS = 3;

const cardOf = (client: Client) => <ClientCard client={client} />;

type Props = {
  typed: Signal<string>;
  filters: Filters;
  onFilter(filters: Filters): void;
  onShowAll(): void;
  onAdd(): void;
};

export function ClientResults({typed, filters, onFilter, onShowAll, onAdd}: Props) {
  const {t} = useTranslation();
  const query = useSignal(typed);
  const [{syncer}, isDesk] = [useWorkspace(), useIsDesk()];
  const {clients, drafts, unregistered} = useClientList(query, filters);
  const hasUnfinished = drafts.length + unregistered.length > 0;
  const hasClients = useRecords('client').length > 0;
  const {centerId, groupId, status} = filters;

  const empty =
    hasClients && (query.trim() || status) ? (
      <EmptyRecords
        isSearch
        icon="account-search-outline"
        title={t('clients.noMatch.title')}
        detail={t('clients.noMatch.detail')}
        action={{label: t('clients.noMatch.clear'), variant: 'outline', onPress: onShowAll}}
      />
    ) : (
      <EmptyRecords
        icon="account-group-outline"
        title={t('clients.empty.title')}
        detail={t('clients.empty.detail')}
        action={{label: t('clients.add'), icon: 'account-plus', tone: 'success', onPress: onAdd}}
      />
    );
  const shownDrafts = clients.length > 0 ? drafts.slice(0, DRAFTS_ABOVE_CLIENTS) : drafts;
  const unfinished = (
    <Column>
      {unregistered.map(save => (
        <UnregisteredCard key={save.pending.seq} {...save} />
      ))}
      {shownDrafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {shownDrafts.length < drafts.length && (
        <Button
          variant="link"
          label={t('clients.allDrafts', {count: drafts.length})}
          onPress={() => onFilter({...filters, status: 'draft'})}
        />
      )}
    </Column>
  );
  const count = (
    <Text variant="detail" center>
      {t('clients.count', {count: clients.length})}
    </Text>
  );

  const subject = [query, centerId, groupId, status].join();
  if (isDesk && clients.length > 0) {
    return (
      <Page onRefresh={syncer.syncNow}>
        {hasUnfinished && unfinished}
        <ClientTable {...{clients, subject}} />
      </Page>
    );
  }
  return (
    <List
      subject={subject}
      items={clients}
      keyOf={client => client.id}
      renderItem={cardOf}
      rowHeight={CLIENT_CARD_HEIGHT}
      header={hasUnfinished ? unfinished : undefined}
      footer={clients.length > 0 ? count : undefined}
      empty={hasUnfinished ? <Column /> : empty}
      onRefresh={syncer.syncNow}
    />
  );
}
