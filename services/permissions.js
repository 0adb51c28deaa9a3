/** @typedef {'granted' | 'undetermined' | 'denied' | 'blocked'} Permission */

/**
 * Converts an Expo permission response.
 *
 * @returns {Permission} `blocked` can only be changed in the system settings.
 */
export function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
