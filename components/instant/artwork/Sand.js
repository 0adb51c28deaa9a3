import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { beachColors } from '../../../styles/instant';
import { CELL_ORIGINS, CELL_SIZE, COVER_SIZE } from '../../../utils/scratch';

const SHORELINE = 'M0 0H300V8Q270 26 232 16T150 20 70 22 0 26Z';
const RIPPLES = [96, 106, 196, 206, 284]
  .map((y, index) => `M${-20 - index * 17} ${y}q25-9 50 0${'t50 0'.repeat(7)}`)
  .join('');
// Quadratic residues scatter the grains without a visible lattice.
const GRAINS = Array.from(
  { length: 260 },
  (_, index) =>
    `M${(index * index * 31 + index * 17) % 307} ${(index * index * 7 + index * 101) % 311}h0.1`,
).join('');
const CROSSES = CELL_ORIGINS.map(
  ({ x, y }) => `M${x + CELL_SIZE / 2 - 11} ${y + CELL_SIZE / 2 - 9}l22 22m0-22l-22 22`,
).join('');
const LINE = { fill: 'none', strokeLinecap: 'round' };

/** SVG elements that fill a viewBox of COVER_SIZE, with a cross on each spot. */
function Sand() {
  return (
    <G>
      <Rect width={COVER_SIZE} height={COVER_SIZE} fill={beachColors.sand} />
      <Path
        d={RIPPLES}
        {...LINE}
        stroke={beachColors.sandShade}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
      <Path
        d={GRAINS}
        {...LINE}
        stroke={beachColors.sandMark}
        strokeOpacity={0.35}
        strokeWidth={1.7}
      />
      <Path d={SHORELINE} transform="scale(1 1.45)" fill={beachColors.wetSand} />
      <Path d={SHORELINE} transform="scale(1 1.1)" fill={beachColors.foam} />
      <Path d={SHORELINE} transform="scale(1 0.8)" fill={beachColors.shallows} />
      <Path
        d={CROSSES}
        transform="translate(0 2)"
        {...LINE}
        stroke={beachColors.goldLight}
        strokeWidth={7}
      />
      <Path d={CROSSES} {...LINE} stroke={beachColors.sandMark} strokeWidth={7} />
    </G>
  );
}

export default memo(Sand);
