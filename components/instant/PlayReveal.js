import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MECHANICS } from '../../constants/instantGames';
import { useInstantReveal } from '../../hooks/useInstantReveal';
import { spacing } from '../../styles/theme';
import { formatInstantOdds } from '../../utils/instantPlays';
import { formatCents } from '../../utils/money';
import { navigateToTab } from '../../utils/navigation';
import { formatDayAndTime } from '../../utils/time';
import { Button, ButtonRow, IconButton, Screen, Text } from '../ui';
import GameSheet from './GameSheet';
import PlayCard from './PlayCard';
import PrizeNotice from './PrizeNotice';

function getInstruction({ mechanic }, revealedSteps) {
  const isStarSpin = mechanic === 'wheel' && revealedSteps.length > 0;
  return isStarSpin ? 'A star! Now spin the star wheel' : MECHANICS[mechanic].instruction;
}

export default function PlayReveal({ game, play }) {
  const navigation = useNavigation();
  const reveal = useInstantReveal(play);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  if (reveal.revealedSteps === undefined) return <Screen title={game.name} />;

  function leaveScreen() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigateToTab(navigation, 'Tickets');
  }

  // Play again opens the sheet with the price, so a second tap on Reveal all cannot spend.
  const footer = reveal.isComplete ? (
    <ButtonRow>
      <Button variant="secondary" label="Play again" onPress={openSheet} />
      <Button label="Done" onPress={leaveScreen} />
    </ButtonRow>
  ) : (
    <Button label="Reveal all" onPress={reveal.revealAll} />
  );

  return (
    <Screen
      title={game.name}
      headerRight={
        <IconButton icon="information-outline" label="Prizes and odds" onPress={openSheet} />
      }
      footer={footer}
    >
      <PlayCard game={game} play={play} reveal={reveal} />
      {reveal.isComplete ? (
        <PrizeNotice play={play} isUnreported={reveal.isUnreported} onRetry={reveal.retryReport} />
      ) : (
        <Text variant="subheading" align="center">
          {getInstruction(game, reveal.revealedSteps)}
        </Text>
      )}
      <View style={styles.facts}>
        <Text variant="caption" color="dim" align="center">
          {`${formatCents(play.stakeCents)} a play · ${formatInstantOdds(game.odds)} plays wins a prize`}
        </Text>
        <Text variant="caption" color="dim" align="center">
          {reveal.isComplete
            ? `Played ${formatDayAndTime(play.at)}`
            : 'Your result was set when you paid.'}
        </Text>
      </View>
      <GameSheet
        game={isSheetOpen ? game : null}
        canPlay={reveal.isComplete}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: spacing.sm },
});
