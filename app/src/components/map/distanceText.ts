import type {Formats} from '@field/core/values/formats';
import {t} from '../../locales/i18n';

/** "350 m" or "1.2 km". A phone's position is good to about ten meters at best. */
export function distanceText(meters: number, formats: Formats): string {
  const tens = Math.round(meters / 10) * 10;
  return tens < 1000
    ? t('map.meters', {length: tens})
    : t('map.kilometers', {length: formats.number(Math.round(meters / 100) / 10)});
}
