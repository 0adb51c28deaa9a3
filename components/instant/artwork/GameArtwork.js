import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import { beachColors, wheelColors } from '../../../styles/instant';
import { buildStarPoints, listSegments } from '../../../utils/wheel';
import BeachSymbol from './BeachSymbol';
import PauaShell from './PauaShell';
import SouthernCross from './SouthernCross';
import WheelFace from './WheelFace';

function BeachScene({ size }) {
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={49} fill={beachColors.shallows} />
        <Path d="M1 50Q14 40 30 46T64 44 99 48A49 49 0 1 1 1 50Z" fill={beachColors.foam} />
        <Path d="M1.3 55Q14 46 30 52T64 50 98.8 54A49 49 0 0 1 1.3 55Z" fill={beachColors.sand} />
        <Circle cx={50} cy={48} r={25} fill={beachColors.goldShade} />
        <Circle cx={50} cy={48} r={21.5} fill={beachColors.gold} />
        <Polygon
          points={buildStarPoints(14, 6)}
          transform="translate(50 47)"
          fill={beachColors.goldLight}
        />
        <Path d="M16 76Q34 58 52 64T86 74Q50 86 16 76Z" fill={beachColors.sandShade} />
      </Svg>
      <View style={styles.starfish}>
        <BeachSymbol symbol="starfish" size={size * 0.32} />
      </View>
    </>
  );
}

function WheelScene({ wheels, size }) {
  return (
    <>
      <WheelFace segments={listSegments(wheels, 0)} size={size} />
      <View style={[styles.hub, { borderRadius: size, padding: size * 0.07 }]}>
        <SouthernCross size={size * 0.34} />
      </View>
    </>
  );
}

/** The emblem of an instant `game`, in a square of `size`. */
export default function GameArtwork({ game, size }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {game.mechanic === 'match' && <PauaShell size={size} />}
      {game.mechanic === 'scratch' && <BeachScene size={size} />}
      {game.mechanic === 'wheel' && <WheelScene wheels={game.wheels} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  starfish: { position: 'absolute', right: '14%', bottom: '6%' },
  hub: { position: 'absolute', backgroundColor: wheelColors.rim },
});
