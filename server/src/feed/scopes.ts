import type {Ownership} from '@field/core/ownership';

export const BRANCH_SCOPE = 'branch';
export const centerScope = (centerId: string) => `center:${centerId}`;
export const officerScope = (officerId: string) => `officer:${officerId}`;

export const centerIdOf = (scope: string) => /^center:(.*)/.exec(scope)?.[1];

export function scopeOf({centerId, officerId}: Ownership): string {
  if (centerId) return centerScope(centerId);
  return officerId ? officerScope(officerId) : BRANCH_SCOPE;
}

export const clientBundle = (clientId: string) => `c${clientId}`;

/** Bundles sort so that a center and its groups come before its sheets, and those before clients. */
export function bundleOf({centerId, clientId, sheetId}: Ownership, recordId: string): string {
  if (clientId) return clientBundle(clientId);
  return sheetId ? `b${sheetId}` : `a${centerId ?? recordId}`;
}
