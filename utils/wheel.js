import { formatCentsCompact } from './money';

const SPIN_TURN_COUNT = 4;

/** Returns the point at `radius` and `degrees` clockwise from the top, around the origin. */
export function getPolarPoint(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns SVG points for a star around the origin. */
export function buildStarPoints(outerRadius, innerRadius, tipCount = 5) {
  return Array.from({ length: tipCount * 2 }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const { x, y } = getPolarPoint(radius, (index * 180) / tipCount);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}

/**
 * Returns the clockwise rotation in degrees that ends with the centre of segment `stopIndex` under
 * the pointer. A wheel never stops near an edge, where the next segment would look narrowly missed.
 */
export function calculateStopRotation(stopIndex, segmentCount) {
  return 360 * (SPIN_TURN_COUNT + 1) - ((stopIndex + 0.5) * 360) / segmentCount;
}

/** Spin 0 is on the main wheel and spin 1 on the star wheel. */
export function listSegments(wheels, spinIndex) {
  if (spinIndex > 0) return wheels.star.map((prizeCents) => ({ prizeCents, isStar: false }));
  return wheels.main.map((prizeCents, index) => ({
    prizeCents,
    isStar: index === wheels.starIndex,
  }));
}

export function describeSegment({ prizeCents, isStar }) {
  if (isStar) return 'the star';
  return prizeCents === 0 ? 'no prize' : formatCentsCompact(prizeCents);
}
