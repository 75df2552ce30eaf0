import {useState} from 'react';
import type {EntityName} from '@field/core/records/record';
import {useStore} from '../../../components/context/storeHooks';

/** A record as it was when its form opened. A sync never changes it while the form is open. */
export function useOpened<Name extends EntityName>(entity: Name, id: string | undefined) {
  const store = useStore();
  const [opened] = useState(() => store.book.get(entity, id));
  return opened;
}
