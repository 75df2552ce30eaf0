/** Asks the browser not to evict unsynced work when the disk runs low. It may decline. */
export function askForDurableStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}
