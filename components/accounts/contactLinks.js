import { Linking } from 'react-native';

import { SUPPORT_EMAIL } from '../../constants/help';
import { showToast } from '../ui';

/** A device with no app for `url` shows `contact` instead. */
async function openContactUrl(url, contact) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(`This device can’t do that. Use ${contact} from another.`, { tone: 'warning' });
  }
}

/** `scheme` is 'tel' or 'sms'. */
export function openPhoneLink(scheme, phoneNumber) {
  return openContactUrl(`${scheme}:${phoneNumber.replaceAll(' ', '')}`, phoneNumber);
}

export function emailSupport(subject) {
  const url = `mailto:${SUPPORT_EMAIL}?subject=${encodeURIComponent(subject)}`;
  return openContactUrl(url, SUPPORT_EMAIL);
}
