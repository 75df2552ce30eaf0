import {chooseFile} from './pickedFiles.web';
import type {PickSpreadsheet} from './spreadsheetPicker.types';

export const pickSpreadsheet: PickSpreadsheet = async maxBytes => {
  const file = await chooseFile('.xlsx,.xls,.csv,.tsv,.txt');
  if (!file) return undefined;
  // A copy, so that what is imported is what was previewed, even if the file is saved again.
  const content = file.size > maxBytes ? file : new Blob([await file.arrayBuffer()]);
  const {name, size: sizeBytes} = file;
  return {name, sizeBytes, addTo: form => form.append('file', content, name)};
};
