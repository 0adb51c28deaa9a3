import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../styles/theme';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

/** `modal` shows a close icon instead of the back arrow. */
export default function ScreenHeader({ title, right, modal = false, onBack }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.side}>
        {!isTabScreen && (
          <IconButton
            icon={modal ? 'close' : 'arrow-left'}
            label={modal ? 'Close' : 'Back'}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, fontSize: 18, lineHeight: 26 },
});
