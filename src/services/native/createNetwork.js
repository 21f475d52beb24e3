import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  const listeners = new Set();
  let isOnline = true;

  // By default the library polls a Google server on iOS to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener());
    }
  });

  return {
    getIsOnline: () => isOnline,
    subscribeToChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
