import type {FileBytes} from '@field/offline/vault/ports';
import {type DBSchema, openDB} from 'idb';

interface FileDatabase extends DBSchema {
  files: {key: string; value: Blob};
}

export function openFileBytes(owner: string): FileBytes {
  const database = openDB<FileDatabase>(`files:${owner}`, 1, {
    upgrade: created => void created.createObjectStore('files'),
  });
  const get = async (name: string) => (await database).get('files', name);

  return {
    list: async () => (await database).getAllKeys('files'),
    size: async name => (await get(name))?.size,
    async read(name) {
      const blob = await get(name);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    async write(name, bytes) {
      await (await database).put('files', new Blob([bytes]), name);
    },
    remove: async name => (await database).delete('files', name),
  };
}
