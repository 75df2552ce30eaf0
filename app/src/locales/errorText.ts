import {LinkError, type ServerRefusal} from '@field/offline/http/linkError';
import {t} from './i18n';

/** Worded from its code. If that is unknown, or came without its values, the server is quoted. */
export function refusalText({code, params, message}: ServerRefusal): string {
  const keys = [`link.refused.${code}`, `problems.${code}`, `registerProblems.${code}`];
  const text: string = t(keys, {replace: params, defaultValue: ''});
  return text && (params || !text.includes('{{'))
    ? text
    : t('link.refused.other', {cause: message});
}

/** Words for anything that was thrown. */
export function errorText(error: unknown): string {
  if (!(error instanceof LinkError)) return t('common.failed');
  if (error.kind !== 'refused') return t(`link.error.${error.kind}`);
  const [row, value] = [error.params?.inRow, refusalText(error)];
  return row ? t('common.labelled', {label: t('register.problems.row', {row}), value}) : value;
}
