const NO_FIX_STATE = {
  icon: 'crosshairs-question',
  badge: '?',
  title: 'We couldn’t find you',
  message:
    'Your phone didn’t give a location in time. Turning on Wi-Fi or moving near a window can help.',
  remedy: 'retry',
};

/** The gate's content for each reason. `remedy` selects its main button. */
const GATE_STATES = {
  location_not_requested: {
    icon: 'map-marker-radius-outline',
    title: 'Play is for people in New Zealand',
    message:
      'Fantail checks your location each time you buy, play or top up. An approximate location is enough, and we don’t keep it.',
    remedy: 'request',
  },
  location_denied: {
    icon: 'map-marker-off-outline',
    badge: '!',
    title: 'Location is needed to play',
    message:
      'Play is only allowed inside New Zealand, so buying, instant games and top-ups are blocked without it.',
    remedy: 'request',
  },
  location_blocked: {
    icon: 'map-marker-off-outline',
    badge: '!',
    title: 'Location is off for Fantail',
    message:
      'Play is only allowed inside New Zealand. In Settings, choose Location and allow it while using the app.',
    remedy: 'settings',
  },
  location_services_off: {
    icon: 'crosshairs-off',
    badge: '!',
    title: 'Your phone’s location is off',
    message:
      'Play is only allowed inside New Zealand. Turn on location in your phone’s settings, then come back.',
    remedy: 'retry',
  },
  location_mocked: {
    icon: 'map-marker-question-outline',
    badge: '!',
    title: 'We can’t confirm where you are',
    message:
      'Another app is setting your phone’s location. Turn off mock locations, then try again.',
    remedy: 'retry',
  },
  outside_new_zealand: {
    icon: 'earth',
    badge: '!',
    title: 'You’re outside New Zealand',
    message:
      'You can buy, play and top up again when you’re back. Tickets you already have stay in their draws.',
    remedy: 'retry',
  },
  server_unreachable: {
    icon: 'cloud-off-outline',
    badge: '!',
    title: 'We couldn’t check your location',
    message:
      'Fantail can’t be reached, so play is paused for now. Check your connection and try again.',
    remedy: 'retry',
  },
};

/** A missing, stale or future-dated fix has one remedy, so those reasons share a state. */
export function getGateState(reason) {
  return GATE_STATES[reason] ?? NO_FIX_STATE;
}
