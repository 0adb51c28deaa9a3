import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Button, IconButton, TextField } from '../ui';

const MAX_TOWN_LENGTH = 60;

export default function StoreSearchBar({ townQuery, onChangeTownQuery, isMapShown, onToggleMap }) {
  return (
    <View style={styles.bar}>
      <TextField
        label="Town or suburb"
        icon="magnify"
        placeholder="Like Taupō"
        value={townQuery}
        onChangeText={onChangeTownQuery}
        maxLength={MAX_TOWN_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="search"
        right={
          townQuery !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear town"
              size={20}
              color="dim"
              onPress={() => onChangeTownQuery('')}
              style={styles.clear}
            />
          )
        }
        style={styles.field}
      />
      <Button
        variant="secondary"
        icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
        label={isMapShown ? 'List' : 'Map'}
        onPress={onToggleMap}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  clear: { marginLeft: -spacing.md, marginRight: -spacing.md },
  toggle: { minWidth: 92 },
});
