import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import FavouritePicker from '../../components/favourites/FavouritePicker';
import { LineEditor } from '../../components/lines';
import CostBar from '../../components/play/CostBar';
import HowToPlaySheet from '../../components/play/HowToPlaySheet';
import {
  ConfirmDialog,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  OfflineNotice,
  QueryFallback,
  Screen,
  showToast,
  Skeleton,
  Stepper,
} from '../../components/ui';
import { GAMES, TICKET_GAME_CODES } from '../../constants/games';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLineEditor } from '../../hooks/useLineEditor';
import { radii, sizes } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import { formatCount } from '../../utils/text';
import { calculateTicketCost } from '../../utils/ticketCost';
import { formatDayAndTime } from '../../utils/time';

const SKELETON = (
  <>
    <Skeleton width={160} height={sizes.touchTarget} radius={radii.chip} />
    <Skeleton height={sizes.touchTarget} radius={radii.control} />
    <Skeleton height={380} radius={radii.card} />
  </>
);

export default function BuyScreen({ navigation, route }) {
  // A deep link can name any game, also while Buy is open for another.
  const game = TICKET_GAME_CODES.includes(route.params?.game) ? route.params.game : 'main';
  return (
    <TicketForm key={game} game={game} initialSelection={route.params} navigation={navigation} />
  );
}

function TicketForm({ game, initialSelection, navigation }) {
  const editor = useLineEditor({ ...initialSelection, game });
  const { rules, bonusRules, lines, withBonus, pricedLineCount } = editor;
  const [drawCount, setDrawCount] = useState(1);
  const [openSheet, setOpenSheet] = useState(null);
  const [hasTriedReview, setHasTriedReview] = useState(false);
  // A completed purchase removes this screen from under Confirm, which must not ask.
  const isFocused = useIsFocused();
  const { dialogProps } = useDiscardGuard(isFocused && editor.isDirty);

  if (!rules) {
    return (
      <Screen title={GAMES[game].name}>
        <QueryFallback
          query={editor.rulesQuery}
          skeleton={SKELETON}
          errorTitle="We couldn’t load this game"
        />
      </Screen>
    );
  }

  function requireValidLines(onValid) {
    setHasTriedReview(!editor.isValid);
    if (editor.isValid) {
      onValid();
      return;
    }
    playHaptic('warning');
    editor.selectUnfinishedLine();
  }

  function loadFavourite(favourite) {
    if (editor.startedLineCount === 0) {
      editor.replaceLines(favourite.lines, favourite.withBonus);
    } else if (favourite.lines.length <= editor.remainingLineCount) {
      editor.appendLines(favourite.lines);
      showToast(`${formatCount(favourite.lines.length, 'line')} added to your ticket`);
    } else {
      showToast(`That would make more than ${rules.maxLineCount} lines. Remove some first.`, {
        tone: 'warning',
      });
    }
  }

  const reviewTicket = () =>
    navigation.navigate('Confirm', {
      game,
      lines,
      withBonus,
      drawCount,
      drawId: rules.nextDraw?.id,
    });
  const saveFavourite = () => navigation.navigate('EditFavourite', { game, lines, withBonus });

  return (
    <Screen
      title={GAMES[game].name}
      headerRight={
        <IconButton
          icon="information-outline"
          label="How to play"
          onPress={() => setOpenSheet('howToPlay')}
        />
      }
      footer={
        <CostBar
          lineCount={pricedLineCount}
          drawCount={drawCount}
          costCents={calculateTicketCost({ ...editor, lineCount: pricedLineCount, drawCount })}
          error={hasTriedReview ? editor.validationMessage : null}
          onReview={() => requireValidLines(reviewTicket)}
        />
      }
    >
      <OfflineNotice message="You can choose numbers now, and buy when you’re back online." />
      {rules.salesSuspended && (
        <Notice
          tone="warning"
          title="Sales are paused"
          message="You can still choose numbers and save them as a favourite."
        />
      )}
      <LineEditor
        editor={editor}
        action={{
          label: 'Favourite',
          icon: 'heart-outline',
          onPress: () => setOpenSheet('favourites'),
        }}
      />
      <ListCard>
        <ListRow
          title="Draws"
          subtitle={rules.nextDraw && `From ${formatDayAndTime(rules.nextDraw.drawAt)}`}
          right={
            <Stepper
              label="draws"
              value={drawCount}
              max={rules.maxDrawCount}
              onChange={setDrawCount}
            />
          }
        />
        <ListRow
          title="Save as favourite"
          subtitle="Play these numbers again later"
          onPress={() => requireValidLines(saveFavourite)}
        />
      </ListCard>
      <FavouritePicker
        visible={openSheet === 'favourites'}
        game={game}
        onSelect={loadFavourite}
        onClose={() => setOpenSheet(null)}
      />
      <HowToPlaySheet
        visible={openSheet === 'howToPlay'}
        rules={rules}
        bonusRules={bonusRules}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmDialog
        {...dialogProps}
        title="Discard these numbers?"
        message="You haven’t bought this ticket."
        cancelLabel="Keep them"
      />
    </Screen>
  );
}
