import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {DOCUMENT_MIMES, type PickDocument} from './documentPicker.types';
import {randomFileName} from './fileNames';
import {discardPicked, pickedFileAt} from './pickedFiles';

const IOS_TYPES = ['public.jpeg', 'public.png', 'com.adobe.pdf'];
/** A second tap while the picker is opening is no failure. */
const NOT_FAILURES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

export const isPickerClosed = (error: unknown) =>
  isErrorWithCode(error) && NOT_FAILURES.includes(error.code);

export const pickDocument: PickDocument = async maxBytes => {
  try {
    const [chosen] = await pick({type: Platform.OS === 'ios' ? IOS_TYPES : DOCUMENT_MIMES});
    const mime = chosen.type ?? '';
    const fileName = randomFileName(mime);
    const name = chosen.name ?? fileName;
    if ((chosen.size ?? 0) > maxBytes) {
      return {kind: 'tooLarge', name};
    }

    const [copy] = await keepLocalCopy({
      files: [{uri: chosen.uri, fileName}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      return {kind: 'unreadable'};
    }
    const file = await pickedFileAt(copy.localUri, name, mime);
    if (file.sizeBytes > maxBytes) {
      await discardPicked(file);
      return {kind: 'tooLarge', name};
    }
    return {kind: 'picked', file};
  } catch (error) {
    return {kind: isPickerClosed(error) ? 'cancelled' : 'unreadable'};
  }
};
