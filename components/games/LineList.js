import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import LineRow from './LineRow';

/** `matches[index]` and `renderRight(line, index)` supply each LineRow's `match` and `right`. */
export default function LineList({ game, lines, matches, maxLines, size, renderRight, style }) {
  return (
    <View style={[styles.list, style]}>
      {lines.slice(0, maxLines).map((line, index) => (
        <LineRow
          key={index}
          game={game}
          line={line}
          index={index}
          match={matches?.[index]}
          size={size}
          right={renderRight?.(line, index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
