import { EMPTY_SCRATCH, extendStroke, listClearedCells, startStroke } from '../../utils/scratch';
import { calculateStopRotation } from '../../utils/wheel';

function drawStroke(scratch, ...coordinates) {
  const [first, ...others] = coordinates.map(([x, y]) => ({ x, y }));
  return others.reduce(extendStroke, startStroke(scratch, first));
}

it('leaves cells covered after one thin pass', () => {
  expect(listClearedCells(drawStroke(EMPTY_SCRATCH, [0, 50], [300, 50]))).toEqual([]);
});

it('clears the cells between the distant points of a fast scratch', () => {
  const scratch = drawStroke(EMPTY_SCRATCH, [0, 32], [300, 32], [300, 68], [0, 68]);

  expect(listClearedCells(scratch)).toEqual([0, 1, 2]);
});

it('does not scratch between two strokes', () => {
  const scratch = drawStroke(drawStroke(EMPTY_SCRATCH, [0, 50]), [300, 50]);

  expect(scratch.coveredSamples[1]).toEqual(EMPTY_SCRATCH.coveredSamples[1]);
});

it.each([0, 7, 23])('stops the centre of segment %i under the pointer', (stopIndex) => {
  const centreDegrees = stopIndex * 15 + 7.5;

  expect((centreDegrees + calculateStopRotation(stopIndex, 24)) % 360).toBe(0);
});
