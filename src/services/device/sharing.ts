import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import type { SharedFile, Sharing } from '../platform';

export const deviceSharing: Sharing = {
  async copyText(text: string): Promise<void> {
    await setStringAsync(text);
  },

  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
    // The file stays in the cache: on Android the receiving app can read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async openWebPage(url: string): Promise<void> {
    await openBrowserAsync(url);
  },
};
