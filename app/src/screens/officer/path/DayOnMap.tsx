import type {Visit} from '@field/core/paths/visit';
import type {IsoDate} from '@field/core/values/dates';
import {chunkTable, unsentCount} from '@field/offline/tracking/points';
import {ReadState} from '../../../components/api/ReadState';
import {Card} from '../../../components/Card';
import {useLocalTable, useStoreValue} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {PlaceMap} from '../../../components/map/PlaceMap';
import {useWording} from '../../../components/records/useWording';
import {IconLine} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {StatRow, StatTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {VisitRow} from '../visits/VisitRow';
import {mergedByTime, useDayPath} from './useDayPath';

export function DayOnMap({officerId, date}: {officerId: string; date: IsoDate}) {
  const {t} = useTranslation();
  const {book, formats} = useWording();
  const {read, points, lines, distance, isVisible} = useDayPath(officerId, date);
  const isOwnToday = useToday() === date && isVisible;
  const unsent = unsentCount(
    useLocalTable(chunkTable).filter(chunk => isVisible && chunk.dayDate === date),
    useStoreValue(({pullState}) => pullState.epoch),
  );
  const onPhone = book
    .find('visit', 'officerId', officerId)
    .filter(({at}) => formats.day(at) === date);
  const visits = mergedByTime([...(read.data?.visits ?? []), ...onPhone]);
  const [first, last] = [points[0], points.at(-1)];

  function captionOf({clientId, centerId, at}: Visit) {
    const name = book.get('client', clientId)?.displayName ?? book.get('center', centerId)?.name;
    return [formats.time(at), name].filter(Boolean).join(' · ');
  }

  const pins = visits.flatMap(visit => {
    const {id, lat, lng} = visit;
    return lat === undefined || lng === undefined ? [] : {id, lat, lng, title: captionOf(visit)};
  });

  const day = (
    <>
      <StatRow>
        <StatTile label={t('path.distance')} value={distance} />
        <StatTile label={t('visits.title')} value={visits.length} />
        <StatTile label={t('path.points')} value={points.length} />
      </StatRow>
      {first || pins.length > 0 ? (
        <Card>
          <PlaceMap lines={lines} pins={pins} height={300} label={t('path.map', {km: distance})} />
          {first && last && (
            <IconLine
              icon="clock-outline"
              text={t('path.span', {from: formats.time(first.at), to: formats.time(last.at)})}
            />
          )}
          {unsent > 0 && (
            <IconLine icon="cloud-upload-outline" text={t('path.unsent', {count: unsent})} />
          )}
        </Card>
      ) : (
        <EmptyState
          icon="map-marker-path"
          title={t('path.empty')}
          detail={t(isOwnToday ? 'path.emptyToday' : 'path.emptyOther')}
        />
      )}
      {visits.length > 0 && (
        <Section title={t('visits.title')}>
          <Card divided>
            {visits.map(visit => (
              <VisitRow key={visit.id} visit={visit} detail={captionOf(visit)} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
  // What this phone recorded needs no answer from the server.
  return isOwnToday || unsent > 0 ? day : <ReadState read={read}>{() => day}</ReadState>;
}
