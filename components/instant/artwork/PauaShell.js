import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { pauaColors } from '../../../styles/instant';
import { colors } from '../../../styles/theme';

const APEX = { x: -20, y: 8 };
const POINT_COUNT = 72;

/** Returns the shell's outline, shrunk towards APEX by `scale`, with waves of height `ripple`. */
function buildOutline(scale, ripple = 0, phase = 0) {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = (index / POINT_COUNT) * 2 * Math.PI;
    const wave = 1 + ripple * (Math.sin(7 * angle + phase) + 0.6 * Math.sin(4 * angle - 2 * phase));
    const x = 46 * Math.cos(angle) * wave;
    const y = 33 * Math.sin(angle) * (1 + 0.1 * Math.cos(angle)) * wave;
    return [APEX.x + (x - APEX.x) * scale, APEX.y + (y - APEX.y) * scale].map((n) => n.toFixed(1));
  });
  return `M${points.join('L')}Z`;
}

const RIM = buildOutline(1);
const BANDS = pauaColors.bands.map((color, index) => ({
  color,
  path: buildOutline(0.96 - index * 0.115, index === 0 ? 0 : 0.022 + index * 0.008, index * 1.3),
}));
const HOLES = [
  { cx: -17, cy: -19, r: 1.4 },
  { cx: -7, cy: -22.5, r: 1.8 },
  { cx: 4, cy: -24, r: 2.2 },
  { cx: 15, cy: -23, r: 2.5 },
  { cx: 25.5, cy: -19, r: 2.7 },
];

function PauaShell({ size, rotation = -28 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <G transform={`rotate(${rotation})`}>
        <Path d={RIM} fill={pauaColors.rim} stroke={pauaColors.rim} strokeWidth={3} />
        {BANDS.map(({ color, path }) => (
          <Path
            key={color}
            d={path}
            fill={color}
            stroke={pauaColors.rim}
            strokeOpacity={0.45}
            strokeWidth={0.7}
          />
        ))}
        {HOLES.map((hole) => (
          <Circle key={hole.cx} {...hole} fill={pauaColors.rim} />
        ))}
        <Path
          d="M6 26Q28 23 37 8"
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.6}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}

export default memo(PauaShell);
