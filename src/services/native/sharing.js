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
    return success;
  },
};
