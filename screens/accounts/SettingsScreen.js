import { StyleSheet, View } from 'react-native';

import MenuSection from '../../components/accounts/MenuSection';
import SignOutButton from '../../components/accounts/SignOutButton';
import ReminderSettings from '../../components/notifications/ReminderSettings';
import { OfflineNotice, Screen, SignInRequired } from '../../components/ui';
import { usePlayer } from '../../hooks/usePlayer';
import { gameColors, spacing } from '../../styles/theme';
import { formatCentsCompact } from '../../utils/money';
import { formatDate } from '../../utils/time';

const ACCOUNT_ITEMS = [
  { route: 'Profile', title: 'Your profile', icon: 'account-outline' },
  { route: 'ChangeEmail', title: 'Change email', icon: 'email-outline' },
  { route: 'ChangePassword', title: 'Change password', icon: 'lock-outline' },
  {
    route: 'CloseAccount',
    title: 'Close account',
    icon: 'account-off-outline',
    iconColor: 'error',
  },
];

function buildSaferPlayItems(player) {
  const isExcluded = player?.status === 'selfExcluded';
  return [
    {
      route: 'SaferPlay',
      title: 'Weekly limit',
      icon: 'speedometer',
      iconColor: gameColors.target,
      value: player && formatCentsCompact(player.weeklySpendLimit),
    },
    {
      route: 'SelfExclusion',
      title: 'Self-exclusion',
      icon: 'hand-back-right-outline',
      iconColor: gameColors.target,
      subtitle: isExcluded ? `Until ${formatDate(player.selfExcludedUntil)}` : undefined,
    },
  ];
}

// Nothing here waits for the player to load, so that signing out works without the server.
export default function SettingsScreen() {
  const { data: player } = usePlayer();

  return (
    <Screen title="Settings">
      <SignInRequired
        icon="cog-outline"
        title="Make Fantail yours"
        message="Sign in to set jackpot reminders, your weekly limit and more."
      >
        <OfflineNotice message="Connect to the internet to change your settings." />
        <ReminderSettings />
        <MenuSection title="Safer play" items={buildSaferPlayItems(player)} />
        <MenuSection title="Account" items={ACCOUNT_ITEMS} />
        <View style={styles.signOut}>
          <SignOutButton />
        </View>
      </SignInRequired>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.sm },
});
