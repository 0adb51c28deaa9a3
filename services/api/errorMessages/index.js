import { accountsMessages } from './accounts';
import { commonMessages } from './common';
import { favouritesMessages } from './favourites';
import { playMessages } from './play';
import { scanMessages } from './scan';
import { subscriptionsMessages } from './subscriptions';
import { walletMessages } from './wallet';

const FALLBACK_MESSAGE = 'Something went wrong on our side. Please try again.';

/** @type {Record<string, string | ((details: Record<string, any>) => string)>} */
const MESSAGES_BY_CODE = {
  ...commonMessages,
  ...accountsMessages,
  ...favouritesMessages,
  ...playMessages,
  ...scanMessages,
  ...subscriptionsMessages,
  ...walletMessages,
};

/** Returns the player's words for `error.code`. */
export function getErrorMessage(error) {
  const message = MESSAGES_BY_CODE[error?.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error.details) : message;
}
