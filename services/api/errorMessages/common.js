export const commonMessages = {
  network_error: 'We couldn’t reach Fantail. Check your connection and try again.',
  timeout: 'Fantail is taking too long to answer. Please try again.',
  unauthorized: 'Please sign in again to continue.',
  not_found: 'We couldn’t find that. It may have been removed.',
  rate_limited: 'That’s too many tries in a row. Wait a minute, then try again.',
  validation_failed: 'Some of those details aren’t right. Check them and try again.',
};
