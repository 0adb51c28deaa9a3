import { StyleSheet, View } from 'react-native';

import { HELPLINE } from '../../constants/saferPlay';
import { gameColors, spacing } from '../../styles/theme';
import { Button, ButtonRow, HeroCard, IconTile, Text } from '../ui';
import { openPhoneLink } from './contactLinks';

export default function HelplineCard() {
  const { phoneNumber, textNumber } = HELPLINE;

  return (
    <HeroCard variant="neutral" style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="hand-heart" color={gameColors.target} />
        <View style={styles.text}>
          <Text role="heading" variant="subheading">
            Gambling Helpline
          </Text>
          <Text variant="small" color="muted">
            Free, confidential support for you or your whānau.
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          compact
          variant="translucent"
          icon="phone"
          label={phoneNumber}
          aria-label={`Call ${phoneNumber}`}
          onPress={() => openPhoneLink('tel', phoneNumber)}
        />
        <Button
          compact
          variant="translucent"
          icon="message-text"
          label={`Text ${textNumber}`}
          onPress={() => openPhoneLink('sms', textNumber)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
