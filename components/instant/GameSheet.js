import { StyleSheet, View } from 'react-native';

import { MECHANICS } from '../../constants/instantGames';
import { usePlayPurchase } from '../../hooks/useInstantGames';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWallet } from '../../hooks/useWallet';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useIsSignedIn } from '../../state/session';
import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { BottomSheet, Button, Notice, Text } from '../ui';
import GameArtwork from './artwork/GameArtwork';
import InstantPrizeTable from './InstantPrizeTable';

function PurchaseFooter({ game, purchase }) {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const { data: wallet } = useWallet();
  const balance = wallet && `You have ${formatCents(wallet.availableCents)} to play with`;
  const caption = isOnline ? balance : 'You’re offline. Connect to play.';

  return (
    <>
      {purchase.error && <Notice tone="error" message={getErrorMessage(purchase.error)} />}
      {caption && (
        <Text variant="caption" color={isOnline ? 'muted' : 'warning'} align="center">
          {caption}
        </Text>
      )}
      <Button
        variant={isSignedIn ? 'money' : 'primary'}
        label={isSignedIn ? `Play for ${formatCents(game.priceCents)}` : 'Sign in to play'}
        busy={purchase.isPending}
        disabled={!isOnline}
        onPress={() => purchase.submit(game.id)}
      />
    </>
  );
}

/** The rules, prizes and odds of `game`, and the one place to buy a play. Null hides the sheet. */
export default function GameSheet({ game, canPlay = true, onClose }) {
  const purchase = usePlayPurchase(onClose);
  if (game === null) return null;
  const { rules, fairness } = MECHANICS[game.mechanic];

  function closeSheet() {
    if (purchase.isPending) return;
    purchase.reset();
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={game.name}
      onClose={closeSheet}
      footer={canPlay && <PurchaseFooter game={game} purchase={purchase} />}
    >
      <View style={styles.introduction}>
        <GameArtwork game={game} size={64} />
        <Text variant="small" color="muted" style={styles.rules}>
          {rules}
        </Text>
      </View>
      <InstantPrizeTable game={game} />
      <Text variant="caption" color="dim">
        {`Over time, this game pays back ${game.returnPercent}% of what is spent on it. Each result is picked at random when you pay, whatever happened before. ${fairness}`}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rules: { flex: 1 },
});
