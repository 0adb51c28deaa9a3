import ExclusionCard from '../../components/accounts/ExclusionCard';
import HelplineCard from '../../components/accounts/HelplineCard';
import IconList from '../../components/accounts/IconList';
import PlayerContent from '../../components/accounts/PlayerContent';
import WeeklyLimitCard from '../../components/accounts/WeeklyLimitCard';
import { Card, ListCard, ListRow, Screen, SectionHeading, Skeleton } from '../../components/ui';
import { gameColors, radii } from '../../styles/theme';

const ADVICE = [
  { icon: 'wallet-outline', text: 'Only spend what you can afford to lose.' },
  { icon: 'dice-multiple-outline', text: 'Draws are random. No number is due.' },
  { icon: 'trending-down', text: 'Don’t play to win back what you’ve lost.' },
  { icon: 'account-heart-outline', text: 'If it’s stopped being fun, talk to someone.' },
];

const SKELETON = (
  <>
    <Skeleton height={216} radius={radii.hero} />
    <Skeleton height={76} radius={radii.card} />
    <Skeleton height={76} radius={radii.card} />
  </>
);

// The helpline is outside PlayerContent, so that a guest or an offline player can reach it.
export default function SaferPlayScreen({ navigation }) {
  return (
    <Screen title="Safer play">
      <PlayerContent
        icon="shield-check-outline"
        title="Stay in control"
        message="Sign in to set a weekly limit or take a break from playing."
        skeleton={SKELETON}
      >
        {(player) =>
          player.status === 'selfExcluded' ? (
            <ExclusionCard selfExcludedUntil={player.selfExcludedUntil} />
          ) : (
            <>
              <WeeklyLimitCard player={player} />
              <ListCard>
                <ListRow
                  icon="hand-back-right-outline"
                  iconColor={gameColors.target}
                  title="Self-exclusion"
                  subtitle="Stop playing for 1 month to 5 years"
                  onPress={() => navigation.navigate('SelfExclusion')}
                />
              </ListCard>
            </>
          )
        }
      </PlayerContent>
      <HelplineCard />
      <Card>
        <SectionHeading title="Keep it a game" />
        <IconList items={ADVICE} color={gameColors.target} />
      </Card>
    </Screen>
  );
}
