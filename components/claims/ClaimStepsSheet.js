import { StyleSheet, View } from 'react-native';

import { SUPPORT_EMAIL } from '../../constants/help';
import { spacing } from '../../styles/theme';
import { formatDate } from '../../utils/time';
import { emailSupport } from '../accounts/contactLinks';
import { BottomSheet, Button, Card, IconTile, Text } from '../ui';

const PAPER_TICKET_STEP = {
  icon: 'lock-outline',
  title: 'Keep the ticket safe',
  text: 'Whoever holds it can claim. Don’t share a photo of it or its validation code.',
};

// The prize office's address is the operator's, so the app only says whom to ask for it.
const BOOKING_STEP = {
  icon: 'calendar-clock',
  title: 'Book a time',
  text: `Email your reference to ${SUPPORT_EMAIL}. We’ll reply with a time and the address of our prize office.`,
};

function listSteps(claimBy, isPaperTicket) {
  const collectionStep = {
    icon: 'card-account-details-outline',
    title: `Collect by ${formatDate(claimBy)}`,
    text: isPaperTicket
      ? 'Bring the paper ticket and photo ID.'
      : 'Bring photo ID with the name and date of birth on your account.',
  };
  return [...(isPaperTicket ? [PAPER_TICKET_STEP] : []), BOOKING_STEP, collectionStep];
}

export default function ClaimStepsSheet({ visible, claimBy, reference, isPaperTicket, onClose }) {
  function contactOperator() {
    onClose();
    emailSupport(`Claiming a prize: ${reference}`);
  }

  const footer = <Button icon="email-outline" label="Email Fantail" onPress={contactOperator} />;

  return (
    <BottomSheet visible={visible} title="How to claim" footer={footer} onClose={onClose}>
      <Card style={styles.reference}>
        <Text variant="caption" color="dim">
          Your reference
        </Text>
        <Text variant="subheading" selectable>
          {reference}
        </Text>
      </Card>
      {listSteps(claimBy, isPaperTicket).map(({ icon, title, text }, index) => (
        <View key={title} accessible style={styles.step}>
          <IconTile icon={icon} color="jackpot" size={40} />
          <View style={styles.stepText}>
            <Text variant="label">
              {index + 1}. {title}
            </Text>
            <Text variant="small" color="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reference: { gap: 0, paddingVertical: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1 },
});
