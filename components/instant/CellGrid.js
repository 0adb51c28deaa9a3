import { StyleSheet, View } from 'react-native';

import { GRID_COLUMN_COUNT } from '../../constants/instantGames';
import { splitIntoChunks } from '../../utils/arrays';

/** A square grid with the element of `renderCell(cell, index)` for each of `cells`. */
export default function CellGrid({ cells, cellPadding, renderCell }) {
  return (
    <View style={styles.grid}>
      {splitIntoChunks([...cells.keys()], GRID_COLUMN_COUNT).map((indexes) => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map((index) => (
            <View key={index} style={[styles.cell, { padding: cellPadding }]}>
              {renderCell(cells[index], index)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', aspectRatio: 1 },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
});
