import { Linking } from 'react-native';

import { showToast } from '../ui';

/** Opens a tel:, sms: or mailto: link. A device with no app for it shows `contact` instead. */
export async function openContactLink(scheme, contact) {
  try {
    await Linking.openURL(`${scheme}:${contact.replaceAll(' ', '')}`);
  } catch {
    showToast(`This device can’t do that. Use ${contact} from another.`, { tone: 'warning' });
  }
}
