import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { isChecked, sumUnclaimedCents } from '../../utils/scanStatus';
import { formatCount } from '../../utils/text';
import { Button, ListRow, Text } from '../ui';
import ScanRow from './ScanRow';

// The height that the header, the viewfinder, the buttons and the tab bar need.
const RESERVED_HEIGHT = 430;
const MIN_PANEL_HEIGHT = 136;
const MAX_WINDOW_FRACTION = 0.34;

function describeProgress(scans) {
  const checkedCount = scans.filter(isChecked).length;
  const ticketCount = formatCount(scans.length, 'ticket');
  return `${checkedCount < scans.length ? `${checkedCount} of ` : ''}${ticketCount} checked`;
}

function useMaxPanelHeight() {
  const { height } = useWindowDimensions();
  const availableHeight = Math.min(height - RESERVED_HEIGHT, height * MAX_WINDOW_FRACTION);
  return Math.max(MIN_PANEL_HEIGHT, availableHeight);
}

/** The tickets scanned since the app opened, with their running total. */
export default function SessionPanel({ scans, onOpenScan, onClear }) {
  const maxHeight = useMaxPanelHeight();
  const scrollRef = useRef(null);
  const totalCents = sumUnclaimedCents(scans);
  const newestSerial = scans[0].serial;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [newestSerial]);

  return (
    <View style={[styles.panel, { maxHeight }]}>
      <View style={styles.heading}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.3}>
          {describeProgress(scans)}
        </Text>
        {totalCents > 0 && (
          <Text variant="subheading" color="money" maxFontSizeMultiplier={1.3} style={styles.total}>
            {formatCents(totalCents)} to claim
          </Text>
        )}
      </View>
      <ScrollView ref={scrollRef} indicatorStyle="white" contentContainerStyle={styles.rows}>
        {scans.map((scan) => (
          <ScanRow
            key={scan.serial}
            scan={scan}
            onPress={() => onOpenScan(scan.serial)}
            style={styles.row}
          />
        ))}
        {scans.length > 1 && <Button variant="link" label="Start a new list" onPress={onClear} />}
      </ScrollView>
    </View>
  );
}

export function EmptySessionPanel() {
  const isOnline = useIsOnline();
  const maxHeight = useMaxPanelHeight();

  return (
    <View style={[styles.panel, { maxHeight }]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
        <ListRow
          icon={isOnline ? 'qrcode-scan' : 'wifi-off'}
          iconColor={isOnline ? 'link' : 'warning'}
          title={isOnline ? 'Point at the square code' : 'You’re offline'}
          subtitle={
            isOnline
              ? 'Scan one ticket after another and we’ll add up your winnings.'
              : 'Scan anyway. We’ll check your tickets when you’re back online.'
          }
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + 2,
  },
  total: { fontSize: 18, lineHeight: 26 },
  rows: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg + spacing.xs },
  row: { paddingVertical: spacing.xs + 2 },
});
