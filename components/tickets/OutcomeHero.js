import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { formatCents } from '../../utils/money';
import { Confetti, HeroCard, Icon, Text } from '../ui';

// The screen's gutters, and the card's edges, where the confetti rests.
const HORIZONTAL_INSET = 100;
// The mean advance of Saira Bold's digits and separators, in ems.
const CHARACTER_WIDTH = 0.62;

function Amount({ cents }) {
  const { width } = useWindowDimensions();
  const text = formatCents(cents);
  const fittingSize = (width - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH);
  const fontSize = Math.min(typography.display.fontSize, Math.floor(fittingSize));

  return (
    <Text
      variant="display"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.22 }}
    >
      {text}
    </Text>
  );
}

/** The headline of a ticket or a draw. `amountCents` is sized to fit one line. */
export default function OutcomeHero({
  variant = 'hero',
  icon,
  iconColor = 'link',
  title,
  amountCents,
  message,
  hasConfetti = false,
  children,
}) {
  const hasAmount = amountCents !== undefined;

  return (
    <HeroCard variant={variant} style={styles.hero}>
      {hasConfetti && <Confetti />}
      <Icon name={icon} size={40} color={iconColor} />
      <Text role="heading" variant={hasAmount ? 'subheading' : 'heading'} align="center">
        {title}
      </Text>
      {hasAmount && <Amount cents={amountCents} />}
      {Boolean(message) && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingVertical: 20 },
  message: { maxWidth: 260 },
});
