import {pick} from '@react-native-documents/picker';
import {isPickerClosed} from './documentPicker';
import type {PickSpreadsheet} from './spreadsheetPicker.types';

/** Phones disagree about a CSV file's type, so any file can be picked, and the server judges it. */
export const pickSpreadsheet: PickSpreadsheet = async () => {
  try {
    const [{uri, name, size}] = await pick();
    const part = {uri, name: 'register', type: 'application/octet-stream'};
    return {
      name: name ?? part.name,
      sizeBytes: size ?? 0,
      addTo: form => form.append('file', part),
    };
  } catch (error) {
    if (isPickerClosed(error)) return undefined;
    throw error;
  }
};
