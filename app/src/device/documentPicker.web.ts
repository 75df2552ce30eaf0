import {DOCUMENT_MIMES, type PickDocument} from './documentPicker.types';
import {chooseFile, pickedFileOf} from './pickedFiles.web';

export const pickDocument: PickDocument = async maxBytes => {
  const file = await chooseFile(DOCUMENT_MIMES.join());
  if (!file) {
    return {kind: 'cancelled'};
  }
  return file.size > maxBytes
    ? {kind: 'tooLarge', name: file.name}
    : {kind: 'picked', file: pickedFileOf(file, file.name)};
};
