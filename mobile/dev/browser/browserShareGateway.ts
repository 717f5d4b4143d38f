import { setStringAsync } from 'expo-clipboard';
import type { ShareGateway } from '../../src/gateways/ShareGateway';

/** Downloads a shared file and copies shared text to the clipboard. */
export const browserShareGateway: ShareGateway = {
  async shareCalendarFile({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/calendar' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async shareText(text) {
    await setStringAsync(text);
  },
};
