import type {FileBytes} from '@field/offline/vault/ports';
import {mimeOfName} from './fileNames';
import type {FileFolder, TransferRequest} from './files.types';
import {
  superviseTransfer,
  type ReportProgress,
  type RunningTransfer,
  uploadStallMs,
} from './superviseTransfer';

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

export function openFiles(files: FileBytes): FileFolder {
  const uris = new Map<string, string>();

  async function get(name: string) {
    const bytes = await files.read(name);
    // The type follows our own name for the file, so that no content can pose as a page.
    return bytes && new Blob([bytes], {type: mimeOfName(name)});
  }

  const put = async (name: string, content: Blob) =>
    files.write(name, new Uint8Array(await content.arrayBuffer()));

  function forgetUri(name: string) {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  async function uriOf(name: string) {
    const blob = uris.has(name) ? undefined : await get(name);
    if (blob) uris.set(name, uris.get(name) ?? URL.createObjectURL(blob));
    return uris.get(name);
  }

  return {
    ...files,
    uriOf,

    async remove(name) {
      await files.remove(name);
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
