import AsyncStorage from '@react-native-async-storage/async-storage';

export const settingsStorage = {
  getEntries: keys => AsyncStorage.multiGet(keys),
  async setEntries(entries) {
    // multiSet throws on an empty array.
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  clearEntries: () => AsyncStorage.clear(),
};
