import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '../../styles/theme';
import Icon from './Icon';

/** `color` is a key of `colors` or a six-digit hex colour. */
export default function IconTile({ icon, color = 'link', size = 46 }) {
  const tint = colors[color] ?? color;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: applyOpacity(tint, 0.16),
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.5)} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
