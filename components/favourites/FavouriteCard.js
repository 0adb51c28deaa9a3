import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatFavouriteTitle } from '../../utils/favourites';
import { getSelection } from '../../utils/tickets';
import { Button, ButtonRow, IconButton, TicketCard, Touchable } from '../ui';
import FavouriteSummary from './FavouriteSummary';

export default function FavouriteCard({ favourite, onOpenOptions }) {
  const navigation = useNavigation();
  const title = formatFavouriteTitle(favourite);
  const params = { favouriteId: favourite.id };

  const actions = (
    <ButtonRow>
      <Button
        compact
        icon="qrcode"
        label="Show in store"
        aria-label={`Show in store: ${title}`}
        onPress={() => navigation.navigate('ShowInStore', params)}
      />
      <Button
        compact
        variant="secondary"
        label="Play online"
        aria-label={`Play online: ${title}`}
        onPress={() => navigation.navigate('Buy', getSelection(favourite))}
      />
    </ButtonRow>
  );

  // The tap to edit is a shortcut. As a button, it would hide the lines from a screen reader, which
  // reaches Edit through the options.
  return (
    <TicketCard footer={actions}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => navigation.navigate('EditFavourite', params)}
      >
        <FavouriteSummary
          showPrintBadge
          favourite={favourite}
          right={
            <IconButton
              icon="dots-horizontal"
              color="muted"
              label={`Options for ${title}`}
              onPress={onOpenOptions}
              style={styles.options}
            />
          }
        />
      </Touchable>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  options: { marginRight: -spacing.sm },
});
