import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {checkedFileName, mimeOfName, pathSegment, randomFileName} from './fileNames';
import type {FileFolder, TransferRequest, UploadRequest} from './files.types';
import {pathOfUri, removePath} from './pickedFiles';
import {type ReportProgress, superviseTransfer, uploadStallMs} from './superviseTransfer';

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

/** `owner` is any text that tells one server's officer from another. */
export function openFiles(owner: string): FileFolder {
  const folder = `${DocumentDirectoryPath}/files/${pathSegment(owner)}`;
  const pathOf = (name: string) => `${folder}/${checkedFileName(name)}`;

  async function size(name: string) {
    return (await exists(pathOf(name))) ? (await stat(pathOf(name))).size : null;
  }

  async function moveIn(source: string, name: string) {
    await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
    // iOS refuses to move onto an existing file.
    await removePath(pathOf(name));
    await moveFile(source, pathOf(name));
  }

  return {
    size,
    list: async () => ((await exists(folder)) ? readdir(folder) : []),
    remove: async name => removePath(pathOf(name)),
    uriOf: async name => ((await exists(pathOf(name))) ? `file://${pathOf(name)}` : null),

    async keep(file) {
      const name = randomFileName(file.mime);
      await moveIn(pathOfUri(file.uri), name);
      return name;
    },

    async firstBytes(name, count) {
      const length = Math.min(count, (await size(name)) ?? 0);
      return length > 0
        ? toByteArray(await read(pathOf(name), length, 0, 'base64'))
        : new Uint8Array();
    },

    async upload(name, request) {
      const sizeBytes = await size(name);
      // Android would send a missing file as an empty part.
      return sizeBytes ? uploadFrom(pathOf(name), name, sizeBytes, request) : {kind: 'missing'};
    },

    async download(name, request) {
      // The library writes error pages and half-finished files too, so they land elsewhere first.
      const partial = `${CachesDirectoryPath}/${randomFileName(mimeOfName(checkedFileName(name)))}`;
      try {
        const outcome = await downloadTo(partial, request);
        if (outcome.kind === 'answered' && outcome.status === 200) {
          await moveIn(partial, name);
        }
        return outcome;
      } finally {
        await removePath(partial);
      }
    },

    async openPdf(name) {
      if (!(await size(name))) {
        return 'missing';
      }
      const opening =
        Platform.OS === 'android'
          ? BlobUtil.android.actionViewIntent(pathOf(name), 'application/pdf')
          : BlobUtil.ios.openDocument(pathOf(name));
      return opening.then(
        () => 'opened',
        () => 'noViewer',
      );
    },
  };
}
