import {useCallback, useState} from 'react';
import type {Client} from '@field/core/clients/client';
import {likelyDuplicatesOf} from '@field/core/clients/lookAlikes';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {GoneScreen} from '../../../components/GoneScreen';
import {List} from '../../../components/List';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {useStack} from '../../../navigation/useStack';
import {CLIENT_CARD_HEIGHT, ClientCard} from '../../officer/clients/ClientCard';
import {MergeComparison} from './MergeComparison';

/** Without `otherId` it asks for the other record first. */
export function MergeScreen({route: {params}}: ScreenProps<'Merge'>) {
  const [first, second] = [
    useRecord('client', params.clientId),
    useRecord('client', params.otherId),
  ];
  if (!first) return <GoneScreen entity="client" />;
  return second ? (
    <MergeComparison first={first} second={second} />
  ) : (
    <OtherRecords client={first} />
  );
}

function OtherRecords({client}: {client: Client}) {
  const {t} = useTranslation();
  const [{searchClients}, stack] = [useWorkspace(), useStack()];
  const [query, setQuery] = useState('');
  const {id: clientId, displayName: name} = client;
  const found = useBook(
    book =>
      (query ? searchClients(book, query) : likelyDuplicatesOf(book, client)).filter(
        other => other.id !== clientId && !other.mergedIntoId,
      ),
    [searchClients, query, client],
  );
  const renderOther = useCallback(
    (other: Client) => (
      <ClientCard
        client={other}
        onPress={() => stack.push('Merge', {clientId, otherId: other.id})}
      />
    ),
    [stack, clientId],
  );
  return (
    <Screen
      title={t('merge.title')}
      scroll={false}
      toolbar={
        <>
          <Text>{t(!query && found.length > 0 ? 'merge.suggested' : 'merge.find', {name})}</Text>
          <SearchField label={t('clients.search')} value={query} onChange={setQuery} />
        </>
      }>
      <List
        items={found}
        keyOf={({id}) => id}
        renderItem={renderOther}
        rowHeight={CLIENT_CARD_HEIGHT}
        subject={query}
        empty={
          <EmptyRecords
            icon="account-search"
            title={t('merge.none.title')}
            detail={t('merge.none.detail')}
          />
        }
      />
    </Screen>
  );
}
