import {useMemo} from 'react';
import {percentOf} from '@field/core/reports/portfolio';
import {useFormats} from '../../components/context/workspace';
import {useIsDesk} from '../../components/useIsDesk';
import {useTranslation} from '../../locales/useTranslation';

export function useFigureFormats() {
  const {t} = useTranslation();
  const [formats, isDesk] = [useFormats(), useIsDesk()];
  return useMemo(
    () => ({
      ...formats,
      /** Half a phone's width has no room for every digit. */
      cardMoney: isDesk ? formats.money : formats.shortMoney,
      percent: (part: number, whole: number) =>
        t('reports.percent', {percent: formats.number(percentOf(part, whole))}),
    }),
    [formats, isDesk, t],
  );
}
