import Svg, { Circle, G, Path, Polygon, Text as SvgText } from 'react-native-svg';

import { wheelColors } from '../../../styles/instant';
import { colors } from '../../../styles/theme';
import { fontFamilies } from '../../../styles/typography';
import { formatCentsCompact } from '../../../utils/money';
import { buildStarPoints, getPolarPoint } from '../../../utils/wheel';

const RADIUS = 136;

function getSegmentColor({ prizeCents, isStar }, index, segments) {
  if (isStar) return colors.jackpot;
  if (prizeCents === 0) return wheelColors.blank[index % 2];
  const amounts = segments.map((segment) => segment.prizeCents);
  const isHighest = prizeCents === Math.max(...amounts);
  if (amounts.includes(0)) return wheelColors.prize[isHighest ? 1 : 0];
  return isHighest ? wheelColors.topPrize : wheelColors.star[index % 2];
}

function SegmentLabel({ prizeCents, isStar }) {
  if (isStar) {
    return (
      <Polygon
        points={buildStarPoints(13, 5.5)}
        transform="translate(0 -114)"
        fill={colors.onBright}
      />
    );
  }
  if (prizeCents === 0) return <Circle cy={-114} r={1.8} fill={colors.dim} />;
  const label = formatCentsCompact(prizeCents);
  return (
    <SvgText
      y={-110}
      textAnchor="middle"
      fontFamily={fontFamilies.bold}
      fontSize={label.length > 3 ? 14 : 18}
      fill={colors.onBright}
    >
      {label}
    </SvgText>
  );
}

/** Draws equal `segments` clockwise from the top. */
export default function WheelFace({ segments, size = '100%' }) {
  const segmentAngle = 360 / segments.length;
  const { x, y } = getPolarPoint(RADIUS, segmentAngle / 2);
  const stud = getPolarPoint(RADIUS + 6, segmentAngle / 2);
  const segmentPath = `M0 0L${-x} ${y}A${RADIUS} ${RADIUS} 0 0 1 ${x} ${y}Z`;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-150 -150 300 300">
      <Circle r={148} fill={wheelColors.rim} stroke={colors.link} strokeWidth={2} />
      {segments.map((segment, index) => (
        <G key={index} transform={`rotate(${(index + 0.5) * segmentAngle})`}>
          <Path
            d={segmentPath}
            fill={getSegmentColor(segment, index, segments)}
            stroke={wheelColors.rim}
          />
          <SegmentLabel {...segment} />
          <Circle cx={stud.x} cy={stud.y} r={2.2} fill={wheelColors.star[0]} />
        </G>
      ))}
    </Svg>
  );
}
