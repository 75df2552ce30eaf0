import type {Problem} from '@field/core/problems/problem';
import {checkFile, FILE_HEAD_BYTES, fileTooLarge} from '@field/core/values/files';
import type {KeptFile} from '@field/offline/uploads/uploads';
import type {FileFolder, PickOutcome} from '../../device/files.types';
import {discardPicked} from '../../device/pickedFiles';
import {t} from '../../locales/i18n';
import {problemText} from '../../locales/problemText';
import {toast} from '../toast/toast';

function refuse(reason: Problem | string): undefined {
  toast.error(typeof reason === 'string' ? reason : problemText(reason));
}

/** Moves what was picked into private storage and checks it, or says why not. */
export async function keepPicked(
  folder: FileFolder,
  outcome: PickOutcome,
  {mustBePhoto}: {mustBePhoto: boolean},
): Promise<KeptFile | undefined> {
  if (outcome.kind === 'tooLarge') return refuse(fileTooLarge(outcome.name));
  if (outcome.kind === 'denied') return refuse(t('files.galleryDenied'));
  if (outcome.kind === 'unreadable') return refuse(t('files.unreadable'));
  if (outcome.kind !== 'picked') return undefined;

  const {file} = outcome;
  const name = await folder.keep(file).catch(() => discardPicked(file));
  if (!name) return refuse({code: 'saveFailed'});
  const bytes = (await folder.read(name)) ?? new Uint8Array();
  const checked = checkFile({...file, head: bytes.subarray(0, FILE_HEAD_BYTES)});
  if (checked.ok && !(mustBePhoto && checked.value === 'application/pdf')) {
    return {name, mime: checked.value, sizeBytes: file.sizeBytes};
  }
  await folder.remove(name);
  return refuse(checked.ok ? t('files.notAPhoto', {name: file.name}) : checked.problem);
}
