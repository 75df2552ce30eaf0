import {isPending} from '@field/offline/store/action';
import {useStoreValue} from '../../../components/context/storeHooks';

/** How many saves the server does not have yet. */
export const usePendingCount = () => useStoreValue(({actions}) => actions.filter(isPending).length);
