/** A phone never evicts an app's own data, so there is nothing to ask for. */
export function askForDurableStorage(): void {}
