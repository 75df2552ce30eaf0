import {useCallback, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import type {ScreenProps} from '../../../navigation/params';
import {ClientResults} from './ClientResults';
import {FilterBar} from './FilterBar';
import type {Filters} from './useClientList';

export function ClientsScreen({navigation, route: {params}}: ScreenProps<'Clients'>) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({
    centerId: params?.centerId,
    groupId: params?.groupId,
    status: params?.status,
  });
  const query = useDeferredValue(typed);
  const {centerId, groupId} = filters;
  const add = useCallback(
    () => navigation.push('Onboarding', {centerId, groupId}),
    [navigation, centerId, groupId],
  );
  const showAll = useCallback(() => {
    setTyped('');
    setFilters({});
  }, []);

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
      <ClientResults {...{query, filters}} onFilter={setFilters} onShowAll={showAll} onAdd={add} />
    </Screen>
  );
}
