import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const deviceImageSharing = {
  /** Opens the system's share sheet with a PNG of the view that `viewRef` points to. */
  async shareView(viewRef, title) {
    // The file is not released here: the receiving app may read it after the sheet has closed.
    const path = await captureRef(viewRef, { format: 'png' });
    // iOS returns a bare path, and Android a file URL.
    const fileUrl = path.startsWith('file:') ? path : `file://${path}`;
    await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  },
};
