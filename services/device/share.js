import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const share = {
  text: (message) => Share.share({ message }),

  async csv(fileName, text) {
    const file = new File(Paths.cache, `${fileName}.csv`);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async picture(fileName, viewRef) {
    const path = await captureRef(viewRef, { format: 'png', fileName });
    // iOS answers with a bare path, Android with a file URL.
    await shareAsync(path.replace(/^\//, 'file:///'), { mimeType: 'image/png', UTI: 'public.png' });
  },
};
