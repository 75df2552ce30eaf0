import type {Role} from '@field/core/branch';
import type {Feature, Placement} from './feature';
import * as registry from './registry';

export const allFeatures = (): Feature[] => Object.values(registry);

/** What the features put in one place of the shell, for this role, in order. */
export const partsFor = <Part extends Placement>(
  role: Role,
  pick: (feature: Feature) => Part[] | undefined,
): Part[] =>
  allFeatures()
    .flatMap(feature => pick(feature) ?? [])
    .filter(part => (part.role ?? role) === role)
    .sort((a, b) => a.order - b.order);
