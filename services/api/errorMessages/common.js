const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

function formatWait(seconds = 0) {
  const minutes = Math.round(seconds / SECONDS_PER_MINUTE);
  if (minutes <= 1) return 'a minute';
  if (minutes <= 2 * MINUTES_PER_HOUR) return `${minutes} minutes`;
  return `${Math.ceil(minutes / MINUTES_PER_HOUR)} hours`;
}

export const commonMessages = {
  network_error: 'We couldn’t reach Fantail. Check your connection and try again.',
  timeout: 'Fantail is taking too long to answer. Please try again.',
  unauthorized: 'Please sign in again to continue.',
  not_found: 'We couldn’t find that. It may have been removed.',
  rate_limited: ({ retryAfterSeconds }) =>
    `That’s too many tries in a row. Wait ${formatWait(retryAfterSeconds)}, then try again.`,
  validation_failed: 'Some of those details aren’t right. Check them and try again.',
};
