import {useMemo} from 'react';
import {byTime, type DayPath} from '@field/core/paths/tracks';
import {travelOf} from '@field/core/paths/travel';
import type {IsoDate} from '@field/core/values/dates';
import {chunkTable, pointsOn} from '@field/offline/tracking/points';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {useLocalTable} from '../../../components/context/storeHooks';
import {useFormats, useProfile} from '../../../components/context/workspace';
import {useTranslation} from '../../../locales/useTranslation';

export const mergedByTime = <Item extends {id: string; at: number}>(items: Item[]) =>
  [...new Map(items.map(item => [item.id, item])).values()].sort(byTime);

/** The server's points of a day together with the phone's own, so it is right offline too. */
export function useDayPath(officerId: string, date: IsoDate, options?: {staleTime: number}) {
  const {t} = useTranslation();
  const [formats, chunks] = [useFormats(), useLocalTable(chunkTable)];
  const isVisible = useProfile().id === officerId;
  const read = useOnlineRead<DayPath>('/tracks', {officerId, date}, options);
  const served = read.data?.points;
  const {points, lines, km} = useMemo(() => {
    const all = mergedByTime([...(served ?? []), ...(isVisible ? pointsOn(chunks, date) : [])]);
    return {points: all, ...travelOf(all)};
  }, [served, isVisible, chunks, date]);
  const distance = t('path.km', {km: formats.number(Math.round(km * 10) / 10)});
  return {read, points, lines, distance, isVisible};
}
