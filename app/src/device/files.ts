import type {FileBytes} from '@field/offline/vault/ports';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {cryptoPort} from './crypto';
import {writeBytes} from './fileBytes';
import {mimeOfName} from './fileNames';
import type {FileFolder, TransferRequest, UploadRequest} from './files.types';
import {onForeground} from './foreground';
import {readBytes, removePath} from './pickedFiles';
import {type ReportProgress, superviseTransfer, uploadStallMs} from './superviseTransfer';
import {temporaryPath, withTemporaryPath} from './temporaryFiles';

/** Following a redirect could carry the session token to another host. */
const NO_REDIRECTS = {followRedirect: false};

function uploadFrom(path: string, name: string, sizeBytes: number, request: UploadRequest) {
  const stallMs = uploadStallMs(sizeBytes);
  function start(report: ReportProgress) {
    // Left to itself, the native side gives up after 60 s of silence.
    const task = BlobUtil.config({...NO_REDIRECTS, timeout: stallMs}).fetch(
      'POST',
      request.url,
      {...request.headers, 'Content-Type': 'multipart/form-data'},
      [
        ...Object.entries(request.fields).map(([field, data]) => ({name: field, data})),
        {name: 'file', filename: name, type: mimeOfName(name), data: BlobUtil.wrap(path)},
      ],
    );
    task.uploadProgress(report);
    return {
      answer: task.then(async reply => ({status: reply.info().status, body: await reply.text()})),
      cancel: () => task.cancel(),
    };
  }
  return superviseTransfer(request, start, stallMs);
}

function downloadTo(path: string, request: TransferRequest) {
  return superviseTransfer(request, report => {
    const task = BlobUtil.config({...NO_REDIRECTS, path}).fetch(
      'GET',
      request.url,
      request.headers,
    );
    task.progress(report);
    return {
      answer: task.then(reply => ({status: reply.info().status, body: ''})),
      cancel: () => task.cancel(),
    };
  });
}

/** Neither viewer says when it is done, so the plain copy lasts until the app next returns to view. */
async function viewPdf(path: string) {
  const stop = onForeground(remove);
  function remove() {
    stop();
    return removePath(path).catch(() => {});
  }
  try {
    await (Platform.OS === 'android'
      ? BlobUtil.android.actionViewIntent(path, 'application/pdf')
      : BlobUtil.ios.openDocument(path));
    return 'opened';
  } catch {
    await remove();
    return 'noViewer';
  }
}

/** Native transfers and viewers take paths, so they get short-lived plain copies. */
export const openFiles = (files: FileBytes): FileFolder => ({
  ...files,

  async uriOf(name) {
    const bytes = await files.read(name);
    return bytes && `data:${mimeOfName(name)};base64,${cryptoPort.toText(bytes.buffer, 'base64')}`;
  },

  async upload(name, request) {
    const bytes = await files.read(name);
    if (!bytes?.length) return {kind: 'missing'};
    return withTemporaryPath(name, async path => {
      await writeBytes(path, bytes);
      return uploadFrom(path, name, bytes.length, request);
    });
  },

  download: (name, request) =>
    withTemporaryPath(name, async path => {
      const outcome = await downloadTo(path, request);
      // The library writes error pages and half-finished files too.
      if (outcome.kind === 'answered' && outcome.status === 200) {
        await files.write(name, await readBytes(path));
      }
      return outcome;
    }),

  async openPdf(name) {
    const [bytes, path] = [await files.read(name), temporaryPath(name)];
    if (!bytes?.length) return 'missing';
    await writeBytes(path, bytes);
    return viewPdf(path);
  },
});
