import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareGateway } from '../ShareGateway';

export const systemShareSheet: ShareGateway = {
  async shareCalendarFile({ fileName, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
