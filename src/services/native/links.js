import { Linking } from 'react-native';

export const links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
