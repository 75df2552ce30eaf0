import {isPending} from '@field/offline/store/action';
import {useStoreValue} from '../../../components/context/storeHooks';
import {usePendingUploadCount} from '../../../components/files/uploadHooks';

/** How many saves and files the server does not have yet. */
export const usePendingCount = () =>
  useStoreValue(({actions}) => actions.filter(isPending).length) + usePendingUploadCount();
