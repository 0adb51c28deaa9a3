import { memo } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { wheelColors } from '../../../styles/instant';
import { buildStarPoints } from '../../../utils/wheel';

const SOUTHERN_CROSS = [
  { x: 52, y: 14, radius: 11 },
  { x: 20, y: 46, radius: 11 },
  { x: 80, y: 38, radius: 9 },
  { x: 47, y: 85, radius: 13 },
  { x: 66, y: 58, radius: 5 },
];

/** The five stars of the Southern Cross. */
function SouthernCross({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {SOUTHERN_CROSS.map(({ x, y, radius }) => (
        <Polygon
          key={x}
          points={buildStarPoints(radius, radius * 0.42)}
          transform={`translate(${x} ${y})`}
          fill={wheelColors.star[0]}
        />
      ))}
    </Svg>
  );
}

export default memo(SouthernCross);
