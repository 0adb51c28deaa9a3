import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { getLineLetter } from '../../utils/games';
import { isDraftBlank, isDraftComplete, MAX_LINE_COUNT } from '../../utils/lineDrafts';
import { Chip } from '../ui';

export default function LineTabs({ editor }) {
  const { drafts, activeIndex, activeDraft, rules, withBonus, dispatch } = editor;
  const scrollRef = useRef(null);
  const isLastLineActive = activeIndex === drafts.length - 1;

  useEffect(() => {
    if (activeIndex === 0) scrollRef.current?.scrollTo({ x: 0 });
  }, [activeIndex]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => isLastLineActive && scrollRef.current?.scrollToEnd()}
        style={styles.scroll}
      >
        <View role="radiogroup" aria-label="Line to edit" style={styles.row}>
          {drafts.map((draft, index) => {
            const label = `Line ${getLineLetter(index)}`;
            const isComplete = isDraftComplete(draft, rules, withBonus);
            return (
              <Chip
                key={index}
                label={label}
                aria-label={`${label}, ${isComplete ? 'complete' : 'not finished'}`}
                trailingIcon={isComplete ? 'check' : undefined}
                selected={index === activeIndex}
                onPress={() => dispatch({ type: 'selectLine', index })}
              />
            );
          })}
        </View>
      </ScrollView>
      {drafts.length < MAX_LINE_COUNT && (
        <Chip
          icon="plus"
          label="Add"
          aria-label="Add line"
          disabled={isDraftBlank(activeDraft)}
          onPress={() => dispatch({ type: 'addLine' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  scroll: { flexGrow: 0 },
});
