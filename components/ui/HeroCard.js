import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, gradients, radii } from '../../styles/theme';

const BORDER_COLORS = {
  hero: colors.borderAccent,
  win: applyOpacity(colors.money, 0.45),
  neutral: colors.border,
};

/** @param {{ variant?: 'hero' | 'win' | 'neutral', gradient?: string[] }} props */
export default function HeroCard({
  variant = 'hero',
  gradient = gradients[variant],
  style,
  ...viewProps
}) {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, { borderColor: BORDER_COLORS[variant] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: radii.hero, borderWidth: 1, overflow: 'hidden' },
});
