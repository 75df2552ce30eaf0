import {useState} from 'react';

/** With neither, it is the whole branch. */
export type Scope = {officerId?: string; centerId?: string};

const LEVELS = ['officer', 'center', 'client'] as const;
export type Level = (typeof LEVELS)[number];

/** The ways to break a scope down, and the one that is chosen. */
export function useLevels({officerId, centerId}: Scope = {}) {
  const levels = LEVELS.filter(
    level => level === 'client' || (!centerId && (level === 'center' || !officerId)),
  );
  const [level, onLevel] = useState<Level>(levels[0] ?? 'client');
  return {levels, level, onLevel};
}
