import type {Phone} from './phone';

/** Every name, key, value and file that the app has stored in the browser, a byte to a character. */
export const storedBytes = ({page}: Phone) =>
  page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>(done => (request.onsuccess = () => done(request.result)));
    const parts = [JSON.stringify([localStorage, sessionStorage, document.cookie])];
    for (const {name} of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const table of database.objectStoreNames) {
        const rows = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([
          result(rows.getAllKeys()),
          result(rows.getAll()),
        ]);
        for (const [index, value] of values.entries()) {
          const bytes = value instanceof Blob && new Uint8Array(await value.arrayBuffer());
          const text = bytes && Array.from(bytes, byte => String.fromCharCode(byte)).join('');
          parts.push(`${name}/${keys[index]} ${text || JSON.stringify(value)}`);
        }
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      parts.push(...(await (await caches.open(name)).keys()).map(({url}) => url));
    }
    return parts.join('\n');
  });

/** Writes values into one of the app's databases, or with none, empties it. */
export const overwrite = ({page}: Phone, database: string, entries?: Record<string, unknown>) =>
  page.evaluate(
    async ([name, values]) => {
      const table = name.startsWith('files:') ? 'files' : 'entries';
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => opening.result.createObjectStore(table);
      await new Promise(done => (opening.onsuccess = done));
      const writing = opening.result.transaction(table, 'readwrite');
      if (!values) writing.objectStore(table).clear();
      for (const [key, value] of Object.entries(values ?? {})) {
        const stored = Array.isArray(value) ? new Blob([Uint8Array.from(value)]) : value;
        writing.objectStore(table).put(stored, key);
      }
      await new Promise(done => (writing.oncomplete = done));
    },
    [database, entries] as const,
  );

export const storeName = ({page}: Phone) =>
  page.evaluate(async () => {
    const names = (await indexedDB.databases()).map(({name}) => name!);
    return names.find(name => /^[\w-]+_40http[\w-]+(?<!-reads)$/.test(name))!;
  });
