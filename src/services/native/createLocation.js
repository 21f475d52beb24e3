import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { MINUTE_MS } from '../../domain/dates';

const COARSE_LOCATION_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const POSITION_TIMEOUT_MS = 15000;
const PROMPT_TIMEOUT_MS = MINUTE_MS;
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

function readPosition(timeoutMs) {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'granted', latitude, longitude }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: false,
        maximumAge: MAX_POSITION_AGE_MS,
        timeout: timeoutMs,
      },
    );
  });
}

// The library's own Android prompt also asks for the precise location.
async function requestAndroidPermission() {
  return (
    (await PermissionsAndroid.request(COARSE_LOCATION_PERMISSION)) === 'granted'
  );
}

// requestAuthorization calls back only when the authorization changes. If the user answered the
// prompt earlier, the position request reveals that answer.
function requestIosPermission() {
  return new Promise(resolve => {
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    );
    readPosition(PROMPT_TIMEOUT_MS).then(({ status }) =>
      resolve(status !== 'denied'),
    );
  });
}

export function createLocation() {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    requestPermission: isAndroid
      ? requestAndroidPermission
      : requestIosPermission,
    async getPosition() {
      // On Android the library reports a missing permission as an unavailable position.
      if (
        isAndroid &&
        !(await PermissionsAndroid.check(COARSE_LOCATION_PERMISSION))
      ) {
        return { status: 'denied' };
      }
      return readPosition(POSITION_TIMEOUT_MS);
    },
  };
}
