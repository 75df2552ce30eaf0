import {
  type ExportKind,
  type ImportChoices,
  type ImportReport,
  SPREADSHEET_TYPES,
  type SpreadsheetFormat,
} from '@field/core/register/wire';
import type {Api} from '@field/offline/http/api';
import {requestHeaders} from '@field/offline/http/headers';
import {linkErrorOf} from '@field/offline/http/link';
import {LinkError} from '@field/offline/http/linkError';
import {shareFile} from '../../../device/share';
import type {PickedSpreadsheet} from '../../../device/spreadsheetPicker.types';
import {currentLanguage} from '../../../locales/languageChoice';

export type Upload = {file: PickedSpreadsheet; choices: ImportChoices};

/** Files pass outside the link, which carries only JSON and gives up after half a minute. */
const transfer = (api: Api, path: string, upload?: Upload) =>
  api.withToken(async token => {
    const form = new FormData();
    form.append('choices', JSON.stringify({...upload?.choices, language: currentLanguage()}));
    upload?.file.addTo(form);
    const response = await fetch(`${api.serverUrl}/register/${path}`, {
      headers: requestHeaders(token),
      ...(upload && {method: 'POST', body: form}),
    }).catch(() => {
      throw new LinkError('unreachable');
    });
    if (response.ok) return response;
    throw linkErrorOf(response.status, await response.json().catch(() => undefined));
  });

async function offerFile(response: Response, name: string, format: SpreadsheetFormat) {
  const content = new Uint8Array(await response.arrayBuffer());
  const outcome = await shareFile({
    name: `${name}.${format}`,
    mime: SPREADSHEET_TYPES[format],
    content,
  });
  if (outcome === 'failed') throw new Error('The file could not be shared.');
}

export const sendRegister = async (api: Api, step: 'preview' | 'import', upload: Upload) =>
  (await (await transfer(api, step, upload)).json()) as ImportReport;

/** The same for a register and for each download of its problems. */
export const baseNameOf = (name: string) => name.replace(/(?:-problems.*)?\.\w+$/, '');

export async function downloadProblems(api: Api, upload: Upload) {
  const {name} = upload.file;
  const format = /\.xlsx?$/i.test(name) ? 'xlsx' : 'csv';
  const response = await transfer(api, `problems?format=${format}`, upload);
  return offerFile(response, `${baseNameOf(name)}-problems`, format);
}

type Export = {
  kind: ExportKind;
  format: SpreadsheetFormat;
  wholeIds?: boolean;
  from?: string;
  to?: string;
};

export async function downloadExport(api: Api, name: string, request: Export) {
  const query = Object.entries(request).map(pair => pair.join('='));
  return offerFile(await transfer(api, `export?${query.join('&')}`), name, request.format);
}
