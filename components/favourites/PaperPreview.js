import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, spacing } from '../../styles/theme';
import { formatGameName, getLineLetter } from '../../utils/games';
import { Logo, Text } from '../ui';

const SHOWN_LINE_COUNT = 2;
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background];
const PRINTER_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

function formatPrintedLine({ numbers, bonus }, index) {
  const padNumber = (number) => String(number).padStart(2, '0');
  const bonusText = bonus ? `  BB ${padNumber(bonus)}` : '';
  return `${getLineLetter(index)}  ${numbers.map(padNumber).join(' ')}${bonusText}`;
}

/** The top of the ticket that a store prints. It is a picture, so its text does not scale. */
export default function PaperPreview({ game, withBonus, lines, printName }) {
  const label = printName
    ? `Ticket preview with the name ${printName}`
    : 'Ticket preview with no name';
  return (
    <View accessible role="img" aria-label={label} style={styles.preview}>
      <View style={styles.paper}>
        <Logo withName size={32} color={colors.ink} />
        <PrintedText style={styles.bold}>
          {formatGameName(game, withBonus).toUpperCase()}
        </PrintedText>
        <PrintedDivider />
        <PrintedText style={[styles.name, printName ? styles.bold : styles.placeholder]}>
          {printName ?? 'Your name here'}
        </PrintedText>
        <PrintedDivider />
        <View style={styles.lines}>
          {lines.slice(0, SHOWN_LINE_COUNT).map((line, index) => (
            <PrintedText key={index}>{formatPrintedLine(line, index)}</PrintedText>
          ))}
        </View>
      </View>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
    </View>
  );
}

function PrintedText({ style, children }) {
  return (
    <Text color="ink" align="center" allowFontScaling={false} style={[styles.text, style]}>
      {children}
    </Text>
  );
}

// iOS draws a dashed border only when all four sides have one, so three of them are clipped.
function PrintedDivider() {
  return (
    <View style={styles.divider}>
      <View style={styles.dashes} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: '100%', maxWidth: 300 },
  paper: {
    alignItems: 'center',
    gap: 6,
    padding: spacing.lg,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.paper,
  },
  text: { fontFamily: PRINTER_FONT, fontSize: 12, lineHeight: 18 },
  bold: { fontWeight: 'bold' },
  name: { fontSize: 20, lineHeight: 30 },
  placeholder: { color: colors.inkMuted },
  lines: { height: 36 },
  divider: { alignSelf: 'stretch', height: 1, marginVertical: 2, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.dim },
  fade: { position: 'absolute', right: -1, bottom: -1, left: -1, height: 30 },
});
