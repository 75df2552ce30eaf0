import {metersBetween, type Point} from '@field/core/values/geo';

const MARGIN = 36;
/** A lone pin shows this much around it. */
const MIN_SPAN_M = 200;
const METERS_PER_DEGREE = metersBetween({lat: 0, lng: 0}, {lat: 1, lng: 0});

/** The largest of 1, 2, 5, 10, 20 and so on that is at most `limit`. */
function roundLength(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
}

function extentOf(values: number[]) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return {middle: (least + most) / 2, span: Math.max(most - least, MIN_SPAN_M)};
}

/** Fits points into a box, north up and true to shape. */
export function canvasFrame(points: readonly [Point, ...Point[]], width: number, height: number) {
  const [origin] = points;
  const squeeze = Math.cos((origin.lat * Math.PI) / 180);
  // The short way round, for a path that crosses the date line.
  const east = ({lng}: Point) =>
    (((lng - origin.lng + 540) % 360) - 180) * METERS_PER_DEGREE * squeeze;
  const north = ({lat}: Point) => (lat - origin.lat) * METERS_PER_DEGREE;
  const [across, up] = [extentOf(points.map(east)), extentOf(points.map(north))];
  const room = (side: number) => Math.max(1, side - 2 * MARGIN);
  const perMeter = Math.min(room(width) / across.span, room(height) / up.span);
  const scaleMeters = roundLength(width / 3 / perMeter);
  return {
    place: (point: Point) => ({
      x: width / 2 + (east(point) - across.middle) * perMeter,
      y: height / 2 - (north(point) - up.middle) * perMeter,
    }),
    scale: {meters: scaleMeters, length: scaleMeters * perMeter},
  };
}
