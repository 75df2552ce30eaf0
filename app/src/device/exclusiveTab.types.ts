export interface StoreHold {
  release(): void;
}

/**
 * Resolves with null when another browser tab has the store open. With `takeOver` it is always
 * granted, and that tab's `onLost` is called: it must stop writing at once.
 */
export type HoldStore = (
  name: string,
  onLost: () => void,
  options?: {takeOver?: boolean},
) => Promise<StoreHold | null>;
