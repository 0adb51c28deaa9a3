import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack speak `message`. */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibility(message);
}
