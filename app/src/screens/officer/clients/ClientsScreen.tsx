import {useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {createSignal, type Signal, useSignal} from '../../../components/signal';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {ClientResults} from './ClientResults';
import {FilterBar} from './FilterBar';
import type {Filters} from './useClientList';

type QueryProps = {typed: Signal<string>; autoFocus?: boolean};

function QueryField({typed, autoFocus}: QueryProps) {
  const {t} = useTranslation();
  return (
    <SearchField
      label={t('clients.search')}
      value={useSignal(typed)}
      onChange={typed.set}
      autoFocus={autoFocus}
    />
  );
}

export function ClientsScreen({navigation, route: {params}}: ScreenProps<'Clients'>) {
  const {t} = useTranslation();
  // A signal, so that a keystroke redraws only the field and the results.
  const [typed] = useState(() => createSignal(''));
  const [filters, setFilters] = useState<Filters>({
    centerId: params?.centerId,
    groupId: params?.groupId,
    status: params?.status,
  });
  const {centerId, groupId} = filters;
  const add = () => navigation.push('Onboarding', {centerId, groupId});

  function showAll() {
    typed.set('');
    setFilters({});
  }

  return (
    <Screen
      wide
      title={t('clients.title')}
      scroll={false}
      actions={<IconButton icon="account-plus" label={t('home.newClient')} onPress={add} />}
      toolbar={
        <>
          <QueryField typed={typed} autoFocus={params?.focusSearch} />
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }>
      <ClientResults {...{typed, filters}} onFilter={setFilters} onShowAll={showAll} onAdd={add} />
    </Screen>
  );
}
