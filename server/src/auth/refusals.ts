import {ApiError} from '../http/errors';

const NOT_ENABLED = 'Account not enabled, contact your branch';

export const notEnabled = () => new ApiError(403, 'notEnabled', NOT_ENABLED);

export const deactivated = () => new ApiError(403, 'deactivated', NOT_ENABLED);

export const adminOnly = () =>
  new ApiError(403, 'adminOnly', 'Only a branch administrator can do this.');

export const notSignedIn = () =>
  new ApiError(401, 'notSignedIn', 'The token is missing, wrong or expired. Sign in again.');

export const signedOut = () =>
  new ApiError(401, 'signedOut', 'Your branch signed this phone out. Sign in again.');
