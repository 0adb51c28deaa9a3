import { StyleSheet, View } from 'react-native';

import { LEAD_HOUR_CHOICES } from '../../constants/notifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useNotificationPreferences,
  useSaveNotificationPreferences,
} from '../../hooks/useNotifications';
import { usePlayer } from '../../hooks/usePlayer';
import { usePushPermission } from '../../hooks/usePushPermission';
import { getErrorMessage } from '../../services/api/errorMessages';
import { gameColors, radii, spacing } from '../../styles/theme';
import {
  ChipGroup,
  ListCard,
  Notice,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  SwitchRow,
  Text,
} from '../ui';
import PushPermissionNotice from './PushPermissionNotice';

const LEAD_OPTIONS = LEAD_HOUR_CHOICES.map((hours) => ({ value: hours, label: `${hours} hours` }));

/** The notifications section of Settings, for a signed-in player. */
export default function ReminderSettings() {
  const query = useNotificationPreferences();

  return (
    <>
      <SectionHeading variant="overline" title="Notifications" />
      <PushPermissionNotice reason="We’ll tell you when your results are ready or your account needs attention." />
      {query.data ? <ReminderControls savedPreferences={query.data} /> : <Fallback query={query} />}
    </>
  );
}

function Fallback({ query }) {
  if (query.isError) {
    return (
      <Notice
        tone="error"
        title="We couldn’t load your reminder settings"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={76} radius={radii.card} />
    </SkeletonGroup>
  );
}

function ReminderControls({ savedPreferences }) {
  const isOnline = useIsOnline();
  const isSelfExcluded = usePlayer().data?.status === 'selfExcluded';
  const { permission, requestPermission } = usePushPermission();
  const saving = useSaveNotificationPreferences();
  const preferences = saving.isPending ? saving.variables : savedPreferences;
  const isDisabled = !isOnline || isSelfExcluded;
  const isOn = preferences.jackpotReminder && !isSelfExcluded;

  function toggleReminder(jackpotReminder) {
    saving.mutate({ ...preferences, jackpotReminder });
    if (jackpotReminder && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="alarm"
          iconColor={gameColors.bonus}
          title="Jackpot reminders"
          subtitle={describeReminder({ isOnline, isSelfExcluded })}
          value={isOn}
          disabled={isDisabled}
          onChange={toggleReminder}
        />
        {isOn && (
          <View style={styles.leadTime}>
            <Text variant="small" color="muted">
              How long before sales close
            </Text>
            <ChipGroup
              label="How long before sales close"
              options={LEAD_OPTIONS}
              value={preferences.leadHours}
              disabled={isDisabled}
              chipStyle={styles.leadOption}
              onChange={(leadHours) => saving.mutate({ ...preferences, leadHours })}
            />
          </View>
        )}
      </ListCard>
      {saving.isError && (
        <Notice
          tone="error"
          title="That change wasn’t saved"
          message={getErrorMessage(saving.error)}
        />
      )}
    </>
  );
}

function describeReminder({ isOnline, isSelfExcluded }) {
  if (isSelfExcluded) return 'Off while you’re self-excluded';
  if (!isOnline) return 'Go online to change this';
  return 'The Bonus Ball jackpot, before each Big Six draw';
}

const styles = StyleSheet.create({
  leadTime: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  // Narrow enough for the three options to share a row on a 320-point screen.
  leadOption: { paddingHorizontal: spacing.sm },
});
