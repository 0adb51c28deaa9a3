/** How each `identityStatus` of the player is shown. `tone` is also a key of `toneColors`. */
export const IDENTITY_STATUSES = {
  required: {
    label: 'Not verified',
    tone: 'warning',
    icon: 'card-account-details-outline',
    title: 'Verification pending',
    message: 'Send a photo of your ID to play.',
  },
  inReview: {
    label: 'ID in review',
    tone: 'info',
    icon: 'clock-outline',
    title: 'We’re checking your ID',
    message: 'We’ll let you know as soon as you can play.',
  },
  rejected: {
    label: 'Not verified',
    tone: 'error',
    icon: 'alert-circle-outline',
    title: 'We couldn’t verify your ID',
    message: 'See why, and send another photo.',
  },
  verified: { label: 'Verified', tone: 'success', icon: 'check-decagram' },
};

export const REJECTION_MESSAGES = {
  unreadable: 'The photo was blurred, dark or cut off. Take another in good light.',
  expired: 'That ID has expired. Send one that is current.',
  mismatch: 'The name or date of birth didn’t match your profile. Correct it, then try again.',
  unsupported: 'We can’t accept that kind of document. Send one from the list below.',
};
