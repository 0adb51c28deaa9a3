import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { getLineLetter } from '../../utils/games';
import { isDraftBlank, isDraftComplete } from '../../utils/lineDrafts';
import { Chip } from '../ui';

export default function LineTabs({ editor, onAddSeveral }) {
  const { drafts, activeIndex, activeDraft, rules, withBonus, dispatch } = editor;
  const scrollRef = useRef(null);

  useEffect(() => {
    if (activeIndex === 0) scrollRef.current?.scrollTo({ x: 0 });
  }, [activeIndex]);

  function revealAddedLine() {
    if (activeIndex > 0 && activeIndex === drafts.length - 1) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealAddedLine}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label="Line to edit" style={styles.lines}>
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
      {editor.remainingLineCount > 0 && (
        <>
          <Chip
            icon="plus"
            label="Add"
            aria-label="Add line"
            disabled={isDraftBlank(activeDraft)}
            onPress={editor.addLine}
          />
          <Chip
            icon="shuffle-variant"
            label="Several"
            aria-label="Quick pick several lines"
            onPress={onAddSeveral}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  lines: { flexDirection: 'row', gap: spacing.sm },
});
