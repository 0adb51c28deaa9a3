import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServerTime } from '../../hooks/useServerTime';
import { colors, radii, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatDrawDate, isAwaitingResult, isCancelled, isSettling } from '../../utils/tickets';
import { Text, Touchable } from '../ui';

// Keeps the edge of the previous draw visible, which shows that the row scrolls.
const SCROLL_MARGIN = 48;

function describeOutcome({ ticket, draw, isConcealed, now }) {
  if (isCancelled(ticket)) return { text: 'Not entered', color: 'dim' };
  if (isConcealed) return { text: 'Ready to watch', color: 'link' };
  if (isAwaitingResult(draw, now)) return { text: 'Result to come', color: 'info' };
  if (draw.result === null) return { text: 'Not drawn', color: 'dim' };
  if (isSettling(draw)) return { text: 'Calculating', color: 'info' };
  if (draw.prizeCents === 0) return { text: 'No prize', color: 'dim' };
  return { text: formatCents(draw.prizeCents), color: 'money' };
}

/** A tab for each of `ticket.draws`, with its outcome. A one-draw ticket renders nothing. */
export default function DrawSelector({ ticket, selectedDraw, concealedDraws = [], onSelect }) {
  const scrollRef = useRef(null);
  const now = useServerTime();
  if (ticket.draws.length === 1) return null;

  function scrollToTab({ nativeEvent }) {
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - SCROLL_MARGIN, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <View role="tablist" aria-label="Draws" style={styles.tabs}>
        {ticket.draws.map((draw) => {
          const isSelected = draw.id === selectedDraw.id;
          const date = formatDrawDate(ticket.game, draw);
          const isConcealed = concealedDraws.includes(draw);
          const outcome = describeOutcome({ ticket, draw, isConcealed, now });
          return (
            <Touchable
              key={draw.id}
              role="tab"
              aria-label={`Draw ${draw.number}, ${date}: ${outcome.text}`}
              aria-selected={isSelected}
              onPress={() => onSelect(draw)}
              onLayout={(event) => isSelected && scrollToTab(event)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text variant="small" weight="semibold">
                {date}
              </Text>
              <Text variant="caption" weight="medium" color={isSelected ? 'text' : outcome.color}>
                {outcome.text}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  tabs: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  tab: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
