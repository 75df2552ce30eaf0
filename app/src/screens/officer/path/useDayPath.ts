import {useMemo} from 'react';
import {byTime, type DayPath} from '@field/core/tracks';
import type {IsoDate} from '@field/core/values/dates';
import {pathKm} from '@field/core/values/geo';
import {chunkShelf, pointsOn} from '@field/offline/tracking/points';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {useShelf} from '../../../components/context/storeHooks';
import {useFormats, useProfile} from '../../../components/context/workspace';
import {useTranslation} from '../../../locales/useTranslation';

export const mergedByTime = <Item extends {id: string; at: number}>(items: Item[]) =>
  [...new Map(items.map(item => [item.id, item])).values()].sort(byTime);

/** The server's points of a day together with the phone's own, so it is right offline too. */
export function useDayPath(officerId: string, date: IsoDate, options?: {staleTime: number}) {
  const {t} = useTranslation();
  const [formats, chunks] = [useFormats(), useShelf(chunkShelf)];
  const isHers = useProfile().id === officerId;
  const read = useOnlineRead<DayPath>('/tracks', {officerId, date}, options);
  const served = read.data?.points;
  const {points, km} = useMemo(() => {
    const all = mergedByTime([...(served ?? []), ...(isHers ? pointsOn(chunks, date) : [])]);
    return {points: all, km: pathKm(all)};
  }, [served, isHers, chunks, date]);
  const distance = t('path.km', {km: formats.number(Math.round(km * 10) / 10)});
  return {read, points, distance, isHers};
}
