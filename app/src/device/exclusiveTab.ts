import type {HoldStore} from './exclusiveTab.types';

/** A phone runs one copy of the app. */
export const holdStore: HoldStore = async () => ({release() {}});
