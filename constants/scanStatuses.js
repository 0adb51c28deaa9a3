/** Presentation of each `ScanStatus`. `color` is a key of `colors`. */
export const SCAN_STATUSES = {
  checking: { label: 'Checking…', icon: 'magnify', color: 'link' },
  unchecked: { label: 'We couldn’t check this ticket yet', icon: 'help', color: 'warning' },
  not_recognised: { label: 'Ticket not recognised', icon: 'alert-circle-outline', color: 'error' },
  winner: { label: 'Winner', icon: 'trophy', color: 'money' },
  claim_in_person: { label: 'Claim in person', icon: 'trophy-award', color: 'jackpot' },
  not_winner: { label: 'Not a winner', icon: 'minus-circle-outline', color: 'dim' },
  not_drawn: { label: 'Draw not yet held', icon: 'clock-outline', color: 'info' },
  settling: { label: 'Prizes being calculated', icon: 'timer-sand', color: 'info' },
  in_progress: { label: 'Still in play', icon: 'progress-clock', color: 'link' },
  claimed: { label: 'Already paid', icon: 'check-decagram', color: 'muted' },
  expired: { label: 'Prize expired', icon: 'calendar-remove', color: 'warning' },
  cancelled: { label: 'Ticket cancelled', icon: 'cancel', color: 'error' },
};

/** Explanations for a barcode or a photo that adds no ticket. */
export const SCAN_NOTICES = {
  duplicate: {
    tone: 'success',
    icon: 'check-all',
    title: 'Already in your list',
    message: 'We count each ticket once.',
  },
  invalid_serial: {
    tone: 'error',
    icon: 'alert-circle-outline',
    title: 'Ticket not recognised',
    message: 'The barcode may be damaged. Try typing the number printed under it.',
  },
  store_code: {
    tone: 'info',
    icon: 'heart-outline',
    title: 'That’s a favourite’s store code',
    message: 'Show it at the counter to buy a ticket, then scan the ticket that the store prints.',
  },
  foreign: {
    tone: 'warning',
    icon: 'barcode-off',
    title: 'That isn’t a Fantail barcode',
    message: 'Look for the square code near the bottom of your ticket.',
  },
  no_barcode: {
    tone: 'warning',
    icon: 'image-search-outline',
    title: 'We couldn’t find a barcode in that photo',
    message: 'Try a closer, sharper photo of the square code, or type the number under it.',
  },
  unreadable_photo: {
    tone: 'error',
    icon: 'image-broken-variant',
    title: 'We couldn’t read that photo',
    message: 'Try another photo, or type the number under the barcode.',
  },
};
