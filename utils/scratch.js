import { GRID_COLUMN_COUNT } from '../constants/instantGames';
import { createRange } from './arrays';

// Lengths are in the units of the cover's viewBox.
export const CELL_SIZE = 100;
export const COVER_SIZE = CELL_SIZE * GRID_COLUMN_COUNT;
export const BRUSH_RADIUS = 19;

const MIN_MOVE_DISTANCE = 4;
const SAMPLE_OFFSETS = [22, 36, 50, 64, 78];
// A cell opens when at most this many of its 25 samples are still covered.
const MAX_COVERED_SAMPLE_COUNT = 6;

export const CELL_ORIGINS = createRange(0, GRID_COLUMN_COUNT ** 2 - 1).map((index) => ({
  x: (index % GRID_COLUMN_COUNT) * CELL_SIZE,
  y: Math.floor(index / GRID_COLUMN_COUNT) * CELL_SIZE,
}));

/** `path` is SVG path data; `coveredSamples` holds the unscratched sample points of each cell. */
export const EMPTY_SCRATCH = {
  path: '',
  lastPoint: null,
  coveredSamples: CELL_ORIGINS.map(({ x, y }) =>
    SAMPLE_OFFSETS.flatMap((left) => SAMPLE_OFFSETS.map((top) => ({ x: x + left, y: y + top }))),
  ),
};

function measureDistanceToSegment(point, start, end) {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const projection =
    ((point.x - start.x) * width + (point.y - start.y) * height) / (width ** 2 + height ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - start.x - fraction * width, point.y - start.y - fraction * height);
}

/** Scratches the whole segment from `lastPoint`, since a fast finger reports distant points. */
function addSegment({ path, lastPoint, coveredSamples }, point) {
  return {
    path: `${path}L${Math.round(point.x)} ${Math.round(point.y)}`,
    lastPoint: point,
    coveredSamples: coveredSamples.map((samples) =>
      samples.filter((sample) => measureDistanceToSegment(sample, lastPoint, point) > BRUSH_RADIUS),
    ),
  };
}

export function startStroke(scratch, point) {
  const path = `${scratch.path}M${Math.round(point.x)} ${Math.round(point.y)}`;
  return addSegment({ ...scratch, path, lastPoint: point }, point);
}

export function extendStroke(scratch, point) {
  const { lastPoint } = scratch;
  if (lastPoint === null) return startStroke(scratch, point);
  const distance = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y);
  return distance < MIN_MOVE_DISTANCE ? scratch : addSegment(scratch, point);
}

export function listClearedCells({ coveredSamples }) {
  return [...coveredSamples.keys()].filter(
    (index) => coveredSamples[index].length <= MAX_COVERED_SAMPLE_COUNT,
  );
}
