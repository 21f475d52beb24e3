import { AppState } from 'react-native';

// iOS reports 'inactive' behind a permission prompt or Control Center, with the app still visible.
const getIsActive = () => AppState.currentState !== 'background';

export const appState = {
  getIsActive,
  subscribeToChange(listener) {
    let wasActive = getIsActive();
    const subscription = AppState.addEventListener('change', () => {
      if (getIsActive() !== wasActive) {
        wasActive = getIsActive();
        listener();
      }
    });
    return () => subscription.remove();
  },
};
