import { useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, G, Mask, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/theme';
import {
  BRUSH_RADIUS,
  CELL_ORIGINS,
  CELL_SIZE,
  COVER_SIZE,
  EMPTY_SCRATCH,
  extendStroke,
  listClearedCells,
  startStroke,
} from '../../utils/scratch';
import Sand from './artwork/Sand';

const HOLE_INSET = 3;

/** Fills its parent with sand, and calls `onClear(index)` when most of a cell is scratched off. */
export default function ScratchCover({ clearedIndexes, onClear }) {
  const maskId = useId();
  const [width, setWidth] = useState(COVER_SIZE);
  const [scratch, setScratch] = useState(EMPTY_SCRATCH);
  const dueIndex = listClearedCells(scratch).find((index) => !clearedIndexes.includes(index));

  useEffect(() => {
    if (dueIndex !== undefined) onClear(dueIndex);
  }, [dueIndex, onClear]);

  const scalePoint = ({ x, y }) => ({ x: (x * COVER_SIZE) / width, y: (y * COVER_SIZE) / width });
  // With no minimum distance the pan activates before the enclosing ScrollView can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => setScratch((current) => startStroke(current, scalePoint(event))))
    .onUpdate((event) => setScratch((current) => extendStroke(current, scalePoint(event))));

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        testID="scratch-cover"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${COVER_SIZE} ${COVER_SIZE}`}>
          <Defs>
            <Mask
              id={maskId}
              maskUnits="userSpaceOnUse"
              x={0}
              y={0}
              width={COVER_SIZE}
              height={COVER_SIZE}
            >
              <Rect width={COVER_SIZE} height={COVER_SIZE} fill={colors.white} />
              {scratch.path !== '' && (
                <Path
                  d={scratch.path}
                  fill="none"
                  stroke={colors.black}
                  strokeWidth={BRUSH_RADIUS * 2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
              {clearedIndexes.map((index) => (
                <Rect
                  key={index}
                  x={CELL_ORIGINS[index].x + HOLE_INSET}
                  y={CELL_ORIGINS[index].y + HOLE_INSET}
                  width={CELL_SIZE - 2 * HOLE_INSET}
                  height={CELL_SIZE - 2 * HOLE_INSET}
                  rx={30}
                  fill={colors.black}
                />
              ))}
            </Mask>
          </Defs>
          <G mask={`url(#${maskId})`}>
            <Sand />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
