import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import { Dialog, Divider, KeyValueRow } from '../ui';

/** @param {import('../../constants/spendRefusals').RefusalContent & { onClose: () => void }} props */
export default function SpendDialog({ iconColor = 'warning', rows, link, onClose, ...content }) {
  const navigation = useNavigation();

  function openLink() {
    onClose();
    navigation.navigate(link.route, link.params);
  }

  const actions = link
    ? [
        { label: link.label, variant: link.variant ?? 'primary', onPress: openLink },
        { label: 'Not now', onPress: onClose },
      ]
    : [{ label: 'OK', onPress: onClose }];

  return (
    <Dialog visible {...content} iconColor={iconColor} actions={actions} onClose={onClose}>
      {rows && (
        <View style={styles.rows}>
          {rows.slice(0, -1).map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
          <Divider />
          <KeyValueRow {...rows[rows.length - 1]} emphasis valueColor="warning" />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
