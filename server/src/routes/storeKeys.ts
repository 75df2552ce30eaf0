import {
  STORE_KEY_PATHS,
  storeKeySchema,
  unwrapReplySchema,
  wrappedKeysSchema,
} from '@field/core/protocol/storeKey';
import {isFreshFromPassword, unwrapStoreKey, wrapStoreKey} from '../auth/storeKeys';
import {ApiError} from '../http/errors';
import type {Routes} from './routes';

/** A deactivated officer's store must open too, to hand in its work. */
const OPTIONS = {config: {openToDeactivated: true}, bodyLimit: 8192};

export const storeKeyRoutes: Routes = (api, {database: {db}, now}) => {
  api.post(
    STORE_KEY_PATHS.wrap,
    {
      ...OPTIONS,
      schema: {
        summary: "Wrap the key of a phone's store, for the phone to keep",
        body: storeKeySchema,
        response: {200: wrappedKeysSchema},
      },
    },
    async ({caller, body}) => ({wrappedKeys: await wrapStoreKey(db, caller, body.key)}),
  );

  api.post(
    STORE_KEY_PATHS.unwrap,
    {
      ...OPTIONS,
      schema: {
        summary: "Get a store's key back, within 30 minutes of a sign-in and before any refresh",
        body: wrappedKeysSchema,
        response: {200: unwrapReplySchema},
      },
    },
    async ({bearer, caller, body}) => {
      if (!(await isFreshFromPassword(db, bearer?.sessionId ?? '', now()))) {
        throw new ApiError(403, 'needsPassword', 'Sign in with your password first.');
      }
      return {key: await unwrapStoreKey(db, caller, body.wrappedKeys)};
    },
  );
};
