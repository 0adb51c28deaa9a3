import SourceChooser from '../../components/subscriptions/SourceChooser';
import SubscriptionForm from '../../components/subscriptions/SubscriptionForm';
import { Screen, SignInRequired } from '../../components/ui';
import { TICKET_GAME_CODES } from '../../constants/games';

/** Without a `game`, the player first chooses where the numbers come from. */
export default function NewSubscriptionScreen({ navigation, route }) {
  const { game, lines, withBonus } = route.params ?? {};
  if (TICKET_GAME_CODES.includes(game)) {
    return <SubscriptionForm key={game} selection={{ game, lines, withBonus }} />;
  }

  return (
    <Screen title="New subscription">
      <SignInRequired
        icon="autorenew"
        title="Sign in to subscribe"
        message="A subscription buys your numbers from your wallet, every draw or once a week."
      >
        <SourceChooser onSelect={(selection) => navigation.push('NewSubscription', selection)} />
      </SignInRequired>
    </Screen>
  );
}
