import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../styles/theme';
import { getInitials } from '../../utils/accountFields';
import { Text } from '../ui';

export default function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="heading" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.borderAccent,
    backgroundColor: colors.primary,
  },
});
