import {openDB, type DBSchema} from 'idb';
import {checkedFileName, mimeOfName, randomFileName} from './fileNames';
import type {FileFolder, TransferRequest} from './files.types';
import {blobOfPicked, discardPicked} from './pickedFiles.web';
import {
  superviseTransfer,
  type ReportProgress,
  type RunningTransfer,
  uploadStallMs,
} from './superviseTransfer';

interface FileDatabase extends DBSchema {
  files: {key: string; value: Blob};
}

/** XMLHttpRequest, because `fetch` reports no upload progress. */
function send(
  xhr: XMLHttpRequest,
  {url, headers}: TransferRequest,
  report: ReportProgress,
  form?: FormData,
): RunningTransfer {
  xhr.open(form ? 'POST' : 'GET', url);
  xhr.responseType = form ? 'text' : 'blob';
  Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
  (form ? xhr.upload : xhr).onprogress = event => report(event.loaded, event.total);
  return {
    answer: new Promise((resolve, reject) => {
      xhr.onload = () => resolve({status: xhr.status, body: form ? xhr.responseText : ''});
      xhr.onerror = reject;
      xhr.send(form);
    }),
    cancel: () => xhr.abort(),
  };
}

export function openFiles(owner: string): FileFolder {
  const database = openDB<FileDatabase>(`files:${owner}`, 1, {
    upgrade: created => void created.createObjectStore('files'),
  });
  const uris = new Map<string, string>();

  const get = async (name: string) => (await database).get('files', checkedFileName(name));

  function forgetUri(name: string) {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  async function put(name: string, content: Blob) {
    // The type follows our own name for the file, so that no content can pose as a page.
    const blob = new Blob([await content.arrayBuffer()], {type: mimeOfName(name)});
    await (await database).put('files', blob, checkedFileName(name));
  }

  async function uriOf(name: string) {
    const blob = await get(name);
    if (!blob) {
      return null;
    }
    const uri = uris.get(name) ?? URL.createObjectURL(blob);
    uris.set(name, uri);
    return uri;
  }

  return {
    uriOf,
    size: async name => (await get(name))?.size ?? null,
    list: async () => (await database).getAllKeys('files'),

    async keep(file) {
      const name = randomFileName(file.mime);
      await put(name, blobOfPicked(file));
      await discardPicked(file);
      return name;
    },

    async firstBytes(name, count) {
      const blob = (await get(name)) ?? new Blob();
      return new Uint8Array(await blob.slice(0, count).arrayBuffer());
    },

    async remove(name) {
      await (await database).delete('files', checkedFileName(name));
      forgetUri(name);
    },

    async upload(name, request) {
      const blob = await get(name);
      if (!blob?.size) {
        return {kind: 'missing'};
      }
      const form = new FormData();
      Object.entries(request.fields).forEach(([field, value]) => form.append(field, value));
      form.append('file', blob, name);
      return superviseTransfer(
        request,
        report => send(new XMLHttpRequest(), request, report, form),
        uploadStallMs(blob.size),
      );
    },

    async download(name, request) {
      const xhr = new XMLHttpRequest();
      const outcome = await superviseTransfer(request, report => send(xhr, request, report));
      if (outcome.kind === 'answered' && outcome.status === 200) {
        await put(name, xhr.response);
        forgetUri(name);
      }
      return outcome;
    },

    async openPdf(name) {
      const href = await uriOf(name);
      if (!href) {
        return 'missing';
      }
      Object.assign(document.createElement('a'), {href, download: name}).click();
      return 'opened';
    },
  };
}
