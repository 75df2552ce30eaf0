import {accept, refuse, type Parsed} from '../problems/problem';
import {plainText} from './text';

export type Point = {lat: number; lng: number};

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
const LONGEST_COORDINATES = 100;

export function metersBetween(a: Point, b: Point): number {
  const northing = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const easting = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine =
    northing * northing + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * easting * easting;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function pathKm(points: readonly Point[]): number {
  let meters = 0;
  let previous: Point | undefined;
  for (const point of points) {
    if (previous) meters += metersBetween(previous, point);
    previous = point;
  }
  return meters / 1000;
}

export function compassDirection(from: Point, to: Point): CompassDirection {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const eastward = (to.lng - from.lng) * RADIANS;
  const bearing = Math.atan2(
    Math.sin(eastward) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(eastward),
  );
  return COMPASS_DIRECTIONS[(Math.round(bearing / (45 * RADIANS)) + 8) % 8] ?? 'north';
}

/** Ways in which the two coordinates are told apart, the surest first. */
const PAIRS = [
  /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/,
  /^([^,;/]+)[,;/]([^,;/]+)$/,
  /^([^°]+°[^°]*) ([+-]?[\d.]+ ?°[^°]*)$/,
  /^(\S+) (\S+)$/,
];
const ANGLE = /^([+-])? ?(?:(\d+(?:\.\d+)?)|(\d+) (\d+(?:\.\d+)?)|(\d+) (\d+) (\d+(?:\.\d+)?))$/;

type Angle = {degrees: number; hemisphere: string};

function readAngle(text: string): Angle | undefined {
  const hemisphere = /[NSEW]/.exec(text)?.[0] ?? '';
  const match = ANGLE.exec(
    text
      .replace(hemisphere, '')
      .replace(/[°'":,;/ ]+/g, ' ')
      .trim(),
  );
  if (!match) return undefined;
  const [, sign, ...parts] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = parts.filter(Boolean).map(Number);
  if (minutes >= 60 || seconds >= 60 || (sign === '-' && /[NE]/.test(hemisphere))) return undefined;
  const size = degrees + minutes / 60 + seconds / 3600;
  return {degrees: sign === '-' || /[SW]/.test(hemisphere) ? 0 - size : size, hemisphere};
}

function readPair(text: string): Angle[] {
  const marked = text
    .toUpperCase()
    .replace(/^GEO:|LAT(?:ITUDE)?:?|(?:LONGITUDE|LONG?|LNG):?|[()]/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘″”“]/g, "'")
    .replace(/٫/g, '.')
    .replace(/،/g, ',');
  const dotted = plainText(marked.includes('.') ? marked : marked.replace(/(\d+),(\d+)/g, '$1.$2'));
  const halves = PAIRS.map(pair => pair.exec(dotted)).find(Boolean);
  return halves?.slice(1).flatMap(half => readAngle(half) ?? []) ?? [];
}

/** Latitude comes first, unless N, S, E and W say otherwise. */
export function parseCoordinates(text: string): Parsed<Point> {
  const plain = plainText(text);
  if (!plain) return refuse('required');
  if (plain.length > LONGEST_COORDINATES) return refuse('notCoordinates');
  const angles = readPair(plain);
  const [lat, lng] = /[EW]/.test(angles[0]?.hemisphere ?? '') ? angles.reverse() : angles;
  if (!lat || !lng || /[EW]/.test(lat.hemisphere) || /[NS]/.test(lng.hemisphere)) {
    return refuse('notCoordinates');
  }
  if (Math.abs(lat.degrees) > 90 || Math.abs(lng.degrees) > 180) return refuse('offTheGlobe');
  return accept({lat: lat.degrees, lng: lng.degrees});
}

/** Six decimals, which is about 10 cm. */
export const toTypedCoordinates = ({lat, lng}: Point): string =>
  `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
