import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';
import Touchable from './Touchable';

export default function Card({ onPress, style, ...viewProps }) {
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
