import { captureRef } from 'react-native-view-shot';

/** Downloads the image that a phone would share. */
export const browserImageSharing = {
  async shareView(viewRef, title) {
    const link = document.createElement('a');
    link.href = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    link.download = `${title}.png`;
    link.click();
  },
};
