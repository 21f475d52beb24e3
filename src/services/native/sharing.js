import { Platform } from 'react-native';
import Share from 'react-native-share';

export const sharing = {
  async shareFile({ uri, mimeType, title }) {
    const { success } = await Share.open({
      url: uri,
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    if (success) {
      return 'shared';
    }
    // On Android, a share target that sets no activity result also gives `success: false`.
    return Platform.OS === 'android' ? 'unknown' : 'canceled';
  },
};
