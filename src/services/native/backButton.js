import { BackHandler } from 'react-native';

export const backButton = {
  subscribeToPress(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        // Keeps the press from the navigator, which would close the screen.
        return true;
      },
    );
    return () => subscription.remove();
  },
};
