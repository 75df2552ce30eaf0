import type {Problem} from '@field/core/problems/problem';
import {checkFile, FILE_HEAD_BYTES, fileTooLarge, mimeOfContent} from '@field/core/values/files';
import {PHOTO_BUDGETS, type PhotoShape} from '@field/core/values/photoBudgets';
import {withoutMetadata} from '@field/core/values/photoMetadata';
import type {KeptFile} from '@field/offline/uploads/uploads';
import {pickDocument} from '../../device/documentPicker';
import {randomFileName} from '../../device/fileNames';
import type {FileFolder, PickOutcome} from '../../device/files.types';
import {shrinkPhoto} from '../../device/photos';
import type {CropLabels} from '../../device/photos.types';
import {bytesOfPicked, discardPicked, firstBytesOf} from '../../device/pickedFiles';
import {t} from '../../locales/i18n';
import {problemText} from '../../locales/problemText';
import {toast} from '../toast/toast';

/** Shrinking a larger photo could use up a cheap phone's memory. */
const LARGEST_CHOSEN_BYTES = 30 * 1024 * 1024;

function refuse(reason: Problem | string): undefined {
  toast.error(typeof reason === 'string' ? reason : problemText(reason));
}

/** Checks what was picked and moves it into private storage without its metadata, or says why not. */
export async function keepPicked(
  folder: FileFolder,
  outcome: PickOutcome,
  shape: PhotoShape,
): Promise<KeptFile | undefined> {
  if (outcome.kind === 'tooLarge') return refuse(fileTooLarge(outcome.name));
  if (outcome.kind === 'denied') return refuse(t('files.galleryDenied'));
  if (outcome.kind === 'unreadable') return refuse(t('files.unreadable'));
  if (outcome.kind !== 'picked') return undefined;

  const {file} = outcome;
  const checked = checkFile({...file, head: await firstBytesOf(file, FILE_HEAD_BYTES)});
  if (!checked.ok || (shape === 'portrait' && checked.value === 'application/pdf')) {
    await discardPicked(file);
    return refuse(checked.ok ? t('files.notAPhoto', {name: file.name}) : checked.problem);
  }
  const mime = checked.value;
  try {
    const [name, bytes] = [randomFileName(mime), withoutMetadata(await bytesOfPicked(file))];
    await folder.write(name, bytes);
    return {name, mime, sizeBytes: bytes.length};
  } catch {
    return refuse({code: 'saveFailed'});
  } finally {
    await discardPicked(file);
  }
}

/** Lets the officer choose a file from storage. A large photo is shrunk as one from the camera is. */
export async function keepChosenFile(
  folder: FileFolder,
  shape: PhotoShape,
  labels: CropLabels,
): Promise<KeptFile | undefined> {
  const chosen = await pickDocument(LARGEST_CHOSEN_BYTES);
  if (chosen.kind !== 'picked') return keepPicked(folder, chosen, shape);
  const {file} = chosen;
  const isLargePhoto =
    file.sizeBytes > PHOTO_BUDGETS[shape].bytes &&
    mimeOfContent(await firstBytesOf(file, FILE_HEAD_BYTES))?.startsWith('image/');
  const small = isLargePhoto ? await shrinkPhoto(file, shape, labels) : chosen;
  const kept = await keepPicked(folder, small, shape);
  return kept && {...kept, originalName: file.name};
}
