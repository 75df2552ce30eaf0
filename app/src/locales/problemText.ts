import type {Problem} from '@field/core/problems/problem';
import {t} from './i18n';

export function problemText({code, params}: Problem): string {
  return t(`problems.${code}`, {replace: params, count: Number(params?.count ?? 1)});
}
