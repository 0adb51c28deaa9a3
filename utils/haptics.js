import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {keyof typeof HAPTIC_EFFECTS} effect */
export async function playHaptic(effect) {
  try {
    await HAPTIC_EFFECTS[effect]();
  } catch {
    // A device without a vibration motor rejects; every haptic accompanies a visible change.
  }
}
