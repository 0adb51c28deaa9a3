import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSignedIn } from '../../state/session';
import { gradients, spacing } from '../../styles/theme';
import { Button, Logo } from '../ui';
import BalanceButton from './BalanceButton';
import InboxButton from './InboxButton';

const NARROW_WINDOW_WIDTH = 360;

/** The header of the tab screens. */
export default function AppHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isSignedIn = useIsSignedIn();

  return (
    <LinearGradient
      colors={gradients.header}
      style={[styles.header, { paddingTop: insets.top + 10 }]}
    >
      <Logo withName size={width < NARROW_WINDOW_WIDTH ? 34 : 42} />
      {isSignedIn ? (
        <View style={styles.actions}>
          <BalanceButton />
          <InboxButton />
        </View>
      ) : (
        <Button
          compact
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
          style={styles.signIn}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  actions: { flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  signIn: { paddingHorizontal: 20 },
});
