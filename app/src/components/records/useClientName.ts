import {useTranslation} from '../../locales/useTranslation';
import {useStore} from '../context/storeHooks';
import {distinctName} from './clientName';

/** Names clients so that namesakes can be told apart. The caller follows their records. */
export function useClientName() {
  const [{t}, store] = [useTranslation(), useStore()];
  return ({id}: {id: string}) => distinctName(id, store.book, t) ?? t('collections.formerClient');
}
