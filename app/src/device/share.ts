import {mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import Share, {type ShareOptions} from 'react-native-share';
import {removePath} from './pickedFiles';
import type {SharedFile, ShareOutcome} from './share.types';
import {SHARED_FOLDER} from './temporaryFiles';

const offer = (options: ShareOptions): Promise<ShareOutcome> =>
  Share.open({...options, failOnCancel: false}).then(
    () => 'offered',
    () => 'failed',
  );

/** Opens the share sheet. A browser copies the text instead. */
export const shareText = (message: string) => offer({message});

/** The receiving app may read the file after the sheet has closed, so it stays until the next one. */
async function writeShared({name, content}: SharedFile) {
  const path = `${SHARED_FOLDER}/${name.replace(/[\\/:*?"<>|#%]/g, '-')}`;
  await removePath(SHARED_FOLDER);
  await mkdir(SHARED_FOLDER);
  await (typeof content === 'string'
    ? writeFile(path, content, 'utf8')
    : writeFile(path, fromByteArray(content), 'base64'));
  return `file://${encodeURI(path)}`;
}

/** Opens the share sheet. A browser saves the file instead. */
export const shareFile = (file: SharedFile): Promise<ShareOutcome> =>
  writeShared(file).then(
    url => offer({url, type: file.mime}),
    () => 'failed',
  );
