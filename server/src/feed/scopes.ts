import type {Ownership} from '@field/core/ownership';
import type {EntityName} from '@field/core/records/record';

export const BRANCH_SCOPE = 'branch';
export const centerScope = (centerId: string) => `center:${centerId}`;
export const officerScope = (officerId: string) => `officer:${officerId}`;

export const centerIdOf = (scope: string) => /^center:(.*)/.exec(scope)?.[1];
export const officerIdOf = (scope: string) => /^officer:(.*)/.exec(scope)?.[1];

export function scopeOf({centerId, officerId}: Ownership): string {
  if (centerId) return centerScope(centerId);
  return officerId ? officerScope(officerId) : BRANCH_SCOPE;
}

/** What can move from one center to another. Each takes its whole bundle along. */
export const MOVABLE = ['group', 'client'] as const;

/** No id holds `!`, so a group never shares a sheet's bundle. */
export const movableBundle = (entity: (typeof MOVABLE)[number], id: string) =>
  entity === 'group' ? `b!${id}` : `c${id}`;

/** Bundles sort so that a center comes first, and then its groups, its sheets and its clients. */
export function bundleOf(
  {centerId, clientId, sheetId}: Ownership,
  entity: EntityName,
  recordId: string,
): string {
  if (clientId) return movableBundle('client', clientId);
  if (entity === 'group') return movableBundle(entity, recordId);
  return sheetId ? `b${sheetId}` : `a${centerId ?? recordId}`;
}
