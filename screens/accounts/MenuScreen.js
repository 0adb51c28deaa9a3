import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import GuestCard from '../../components/accounts/GuestCard';
import MenuSection from '../../components/accounts/MenuSection';
import ProfileCard from '../../components/accounts/ProfileCard';
import VerificationBanner from '../../components/accounts/VerificationBanner';
import AppHeader from '../../components/navigation/AppHeader';
import { Notice, OfflineNotice, Screen, Skeleton, SkeletonGroup, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlayer } from '../../hooks/usePlayer';
import { useIsSignedIn } from '../../state/session';
import { gameColors, radii, spacing } from '../../styles/theme';

const SECTIONS = [
  {
    title: 'Play',
    items: [
      { route: 'Wallet', title: 'Wallet', icon: 'wallet', iconColor: 'money' },
      { route: 'Subscriptions', title: 'Subscriptions', icon: 'autorenew', iconColor: 'link' },
      { route: 'Results', title: 'Results', icon: 'trophy', iconColor: 'jackpot' },
      { route: 'Stores', title: 'Stores', icon: 'map-marker', iconColor: gameColors.keno },
    ],
  },
  {
    title: 'Account',
    items: [
      { route: 'Settings', title: 'Settings', icon: 'cog', iconColor: 'info' },
      {
        route: 'SaferPlay',
        title: 'Safer play',
        subtitle: 'Limits, breaks and support',
        icon: 'shield-check',
        iconColor: gameColors.target,
      },
    ],
  },
  {
    title: 'About',
    items: [
      { route: 'Help', title: 'Help', icon: 'help-circle', iconColor: 'muted' },
      { route: 'Terms', title: 'Terms of use', icon: 'file-document', iconColor: 'muted' },
      { route: 'Privacy', title: 'Privacy policy', icon: 'lock', iconColor: 'muted' },
    ],
  },
];

function PlayerSummary({ onPress }) {
  const isOnline = useIsOnline();
  const { data: player, isError, refetch } = usePlayer();

  if (player) return <ProfileCard player={player} onPress={onPress} />;
  if (!isOnline) return <OfflineNotice message="Your profile will load when you reconnect." />;
  if (isError) {
    return (
      <Notice
        tone="error"
        title="We couldn’t load your profile"
        action={{ label: 'Try again', onPress: () => refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={116} radius={radii.hero} />
    </SkeletonGroup>
  );
}

export default function MenuScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();

  return (
    <Screen header={<AppHeader />}>
      {isSignedIn ? (
        <PlayerSummary onPress={() => navigation.navigate('Profile')} />
      ) : (
        <GuestCard />
      )}
      <VerificationBanner />
      {SECTIONS.map((section) => (
        <MenuSection key={section.title} {...section} />
      ))}
      <Text variant="caption" color="dim" align="center" style={styles.version}>
        Fantail {Constants.expoConfig?.version} · For players aged 18 and over
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginVertical: spacing.md },
});
