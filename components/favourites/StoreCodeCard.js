import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors, radii, spacing } from '../../styles/theme';
import { formatGameName } from '../../utils/games';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Logo, Text } from '../ui';

const MAX_CODE_SIZE = 400;
const MAX_HEIGHT_FRACTION = 0.46;
// Larger text above the code would push it off a small screen.
const MAX_HEADING_SCALE = 1.2;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns a lower bound of the modules on a side, so the quiet zone is never too narrow. */
function estimateModuleCount(storeCode) {
  return Math.max(21, 3 * Math.sqrt(storeCode.length));
}

/** What a store scans. It is also the shared image, so it holds all that a buyer needs to know. */
export default function StoreCodeCard({ favourite, ref }) {
  const { game, withBonus, lines, printName, storeCode, costCents } = favourite;
  const { width, height } = useWindowDimensions();
  const size = Math.floor(
    Math.min(width - 2 * spacing.lg, height * MAX_HEIGHT_FRACTION, MAX_CODE_SIZE),
  );

  // Android cannot capture a view that layout has collapsed into its parent.
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      {printName ? (
        <View style={styles.caption}>
          <Text
            variant="overline"
            color="inkMuted"
            align="center"
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
          >
            Prints on your ticket
          </Text>
          <Text
            variant="title"
            color="onBright"
            align="center"
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
          >
            {printName}
          </Text>
        </View>
      ) : (
        <Logo withName color={colors.onBright} />
      )}
      <View accessible role="img" aria-label="Store code">
        <QRCode
          value={storeCode}
          size={size}
          ecl="M"
          color={colors.black}
          backgroundColor={colors.white}
          quietZone={(size * QUIET_ZONE_MODULE_COUNT) / estimateModuleCount(storeCode)}
        />
      </View>
      <View style={styles.caption}>
        <Text variant="subheading" color="onBright" align="center">
          {formatGameName(game, withBonus)} · {formatCount(lines.length, 'line')}
        </Text>
        <Text variant="small" weight="medium" color="inkMuted" align="center">
          {formatCents(costCents)} a draw at any Fantail store
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.white,
  },
  caption: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
