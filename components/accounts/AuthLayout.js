import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors, gameColors, gradients, spacing } from '../../styles/theme';
import { Button, Logo, OfflineNotice, Screen, Text } from '../ui';

const SHORT_WINDOW_HEIGHT = 640;
const DISCS = [
  { cx: '96%', cy: '7%', r: 190, color: colors.primary, opacity: 0.5 },
  { cx: '-4%', cy: '52%', r: 150, color: gameColors.bonus, opacity: 0.12 },
  { cx: '92%', cy: '98%', r: 170, color: gameColors.keno, opacity: 0.13 },
];

function Backdrop() {
  const id = useId();

  return (
    <LinearGradient colors={gradients.header} locations={[0, 0.55]} style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          {DISCS.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${id}-${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={opacity / 5} />
            </RadialGradient>
          ))}
        </Defs>
        {DISCS.map(({ cx, cy, r, color }, index) => (
          <Circle key={color} cx={cx} cy={cy} r={r} fill={`url(#${id}-${index})`} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

/**
 * The frame of the authentication screens. `alternative` is `{ prompt, label, onPress }`, and
 * `compact` shrinks the heading for a long form.
 */
export default function AuthLayout({
  title,
  message,
  alternative,
  compact = false,
  children,
  ...screenProps
}) {
  const { height } = useWindowDimensions();
  const hasLargeHeading = !compact && height >= SHORT_WINDOW_HEIGHT;

  return (
    <Screen background={<Backdrop />} contentStyle={styles.content} {...screenProps}>
      <View style={styles.heading}>
        {hasLargeHeading && <Logo size={64} />}
        <Text role="heading" variant="title" style={hasLargeHeading && styles.largeTitle}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      <OfflineNotice message="Connect to the internet to continue." />
      {children}
      {alternative && (
        <View style={styles.alternative}>
          <Text color="muted">{alternative.prompt}</Text>
          <Button variant="link" label={alternative.label} onPress={alternative.onPress} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: 20 },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  largeTitle: { marginTop: spacing.xs, fontSize: 30, lineHeight: 40 },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: 'auto',
  },
});
