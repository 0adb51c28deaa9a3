import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Path, Polygon } from 'react-native-svg';

import { beachColors } from '../../../styles/instant';
import { colors } from '../../../styles/theme';
import { buildStarPoints } from '../../../utils/wheel';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const DRAWINGS = {
  coin: (
    <G>
      <Circle r={48} fill={beachColors.goldShade} />
      <Circle r={44} fill={beachColors.gold} />
      <Circle
        r={39}
        {...LINE}
        stroke={beachColors.goldShade}
        strokeWidth={1.6}
        strokeDasharray="0.1 4.44"
      />
      <Path d="M-29-17A33 33 0 0 1-8-32" {...LINE} stroke={beachColors.goldLight} strokeWidth={3} />
    </G>
  ),
  jandal: (
    <G transform="rotate(24)">
      <Path
        d="M-3-44C14-44 22-30 21-14 20 0 14 8 15 24 16 38 9 44 0 44S-15 38-14 24C-13 12-11 6-16-8-22-26-18-44-3-44Z"
        fill={beachColors.jandal}
      />
      <Path d="M-12 8Q-13-12-3-26 14-12 16 6" {...LINE} stroke={colors.white} strokeWidth={5.5} />
    </G>
  ),
  starfish: (
    <G transform="translate(0 3) rotate(-10)">
      <Polygon
        points={buildStarPoints(39, 14)}
        fill={beachColors.starfish}
        stroke={beachColors.starfish}
        strokeWidth={9}
        strokeLinejoin="round"
      />
      {[0, 72, 144, 216, 288].map((angle) => (
        <Path
          key={angle}
          d="M0-9V-32"
          transform={`rotate(${angle})`}
          {...LINE}
          stroke={beachColors.goldLight}
          strokeWidth={3.4}
          strokeDasharray="0.1 9"
        />
      ))}
    </G>
  ),
  scallop: (
    <G>
      <Path d="M-17 38-13 20H13L17 38Z" fill={beachColors.scallopRib} />
      <Path
        d="M0 34-38 4Q-48-10-34-17-32-33-16-31-9-40 0-36 9-40 16-31 32-33 34-17 48-10 38 4Z"
        fill={beachColors.scallop}
      />
      <Path
        d="M-6 23-31-13M-3 21-15-26M0 20V-30M3 21 15-26M6 23 31-13"
        {...LINE}
        stroke={beachColors.scallopRib}
        strokeWidth={2.2}
      />
    </G>
  ),
  kina: (
    <G>
      <Polygon points={buildStarPoints(45, 22, 22)} fill={beachColors.kinaSpine} />
      <Circle r={26} fill={beachColors.kina} />
      {[10, 19].map((radius) => (
        <Circle
          key={radius}
          r={radius}
          {...LINE}
          stroke={beachColors.foam}
          strokeWidth={3}
          strokeDasharray={`0.1 ${(Math.PI * radius) / 5 - 0.1}`}
        />
      ))}
    </G>
  ),
  crab: (
    <G>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path
            d="M22 8 38 6 44 14M22 15 36 18 39 28M16 22 27 28 28 36M18 0Q32-4 31-16M8-4V-15"
            {...LINE}
            stroke={beachColors.crab}
            strokeWidth={4.5}
          />
          <Path d="M24-35 30-24 36-35A12 12 0 1 1 24-35Z" fill={beachColors.crab} />
          <Circle cx={8} cy={-16} r={5} fill={colors.white} />
          <Circle cx={8} cy={-16} r={2.2} fill={colors.ink} />
        </G>
      ))}
      <Ellipse cy={10} rx={26} ry={18} fill={beachColors.crab} />
    </G>
  ),
};

function BeachSymbol({ symbol, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {DRAWINGS[symbol]}
    </Svg>
  );
}

export default memo(BeachSymbol);
