import {MEGABYTE, REGISTER_LIMITS} from '@field/core/register/sheet';
import type {ImportChoices, ImportReport} from '@field/core/register/wire';
import {useCallback, useEffect, useState} from 'react';
import {useWorkspace} from '../../../components/context/workspace';
import {toast} from '../../../components/toast/toast';
import {pickSpreadsheet} from '../../../device/spreadsheetPicker';
import {errorText} from '../../../locales/errorText';
import {t} from '../../../locales/i18n';
import {baseNameOf, sendRegister, type Upload} from './registerApi';

type Check = {upload: Upload; report?: ImportReport; failure?: string};

/** What was chosen for a file serves its mended rows too, wherever their columns now are. */
function carriedOver(
  {map, sheet, ...choices}: ImportChoices,
  before?: ImportReport,
  after?: ImportReport,
) {
  const headerAt = (index: unknown) =>
    before?.columns.find(column => column.index === index)?.header;
  const kept = map?.flatMap(({header, column}) => {
    const [same, twin] = after?.columns.filter(each => each.header === headerAt(header)) ?? [];
    return same && !twin ? {header: same.index, column} : [];
  });
  return {...choices, map: kept};
}

/** A chosen file, and the server's report on it, which is asked for again after each choice. */
export function useImport() {
  const {api} = useWorkspace();
  const [upload, setUpload] = useState<Upload>();
  const [check, setCheck] = useState<Check>();
  const [isAsking, setAsking] = useState(false);
  const isChecking = upload !== check?.upload;

  // One request at a time, since a large file takes seconds and choices come faster.
  useEffect(() => {
    if (!upload || !isChecking || isAsking) return;
    setAsking(true);
    void sendRegister(api, 'preview', upload)
      .then(
        report => setCheck({upload, report}),
        (error: unknown) =>
          setCheck(last => ({
            upload,
            report: last?.upload.file === upload.file ? last.report : undefined,
            failure: errorText(error),
          })),
      )
      .finally(() => setAsking(false));
  }, [api, upload, isChecking, isAsking]);

  /** Resolves to whether a file was chosen. */
  async function pick(): Promise<boolean> {
    const mb = REGISTER_LIMITS.fileMb;
    const file = await pickSpreadsheet(mb * MEGABYTE);
    if (!file) return false;
    if (file.sizeBytes > mb * MEGABYTE) {
      toast.error(t('register.import.tooLarge', {name: file.name, mb}));
      return false;
    }
    const isMended = upload && baseNameOf(file.name) === baseNameOf(upload.file.name);
    const choices = isMended ? upload.choices : {};
    const report = choices.map?.length
      ? await sendRegister(api, 'preview', {file, choices: {}})
      : undefined;
    setUpload({file, choices: carriedOver(choices, check?.report, report)});
    return true;
  }

  const choose = useCallback(
    (changed: ImportChoices) =>
      setUpload(last => last && {...last, choices: {...last.choices, ...changed}}),
    [],
  );

  return {
    upload,
    report: check?.upload.file === upload?.file ? check?.report : undefined,
    failure: isChecking ? undefined : check?.failure,
    isChecking,
    pick,
    choose,
  };
}
