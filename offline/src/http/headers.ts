import {APP_VERSION_HEADER, PROTOCOL, PROTOCOL_HEADER} from '@field/core/protocol/version';
import {version} from '../../package.json';

/** What every request carries. All the packages are released together, under one version. */
export const requestHeaders = (token?: string): Record<string, string> => ({
  [APP_VERSION_HEADER]: version,
  [PROTOCOL_HEADER]: String(PROTOCOL),
  ...(token && {Authorization: `Bearer ${token}`}),
});
