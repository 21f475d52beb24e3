import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls once the activity is destroyed, when no screen is left to keep on.
function ignoreError() {}

export const keepAwake = {
  activateKeepAwake: tag => activateKeepAwakeAsync(tag).catch(ignoreError),
  deactivateKeepAwake: tag => deactivateKeepAwake(tag).catch(ignoreError),
};
