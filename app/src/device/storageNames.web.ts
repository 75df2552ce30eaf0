export const listStorageNames = async (): Promise<string[]> =>
  (await indexedDB.databases()).flatMap(({name}) => name ?? []);
