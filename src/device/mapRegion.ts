import type { Coordinates } from './types';

const PADDING_FACTOR = 1.6;
const MIN_SPAN_DEGREES = 0.012;
const ROMANIA_REGION = { latitude: 45.9, longitude: 25, latitudeDelta: 6, longitudeDelta: 10 };

function measureAxis(values: number[], maxSpan: number) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** Returns a map region that contains `points` with a margin, or Romania when there are none. */
export function getEnclosingRegion(points: readonly Coordinates[]) {
  if (points.length === 0) return ROMANIA_REGION;
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const vertical = measureAxis(latitudes, 170);
  const horizontal = measureAxis(longitudes, 350);
  return {
    latitude: vertical.center,
    longitude: horizontal.center,
    latitudeDelta: vertical.span,
    longitudeDelta: horizontal.span,
  };
}
