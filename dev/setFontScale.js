import { Dimensions } from 'react-native';

let fontScale = 1;

// The first read initializes the dimensions without a change event, so it must precede the override.
Dimensions.get('window');

// react-native-web always reports 1. This listener runs before those of the app's components.
Dimensions.addEventListener('change', dimensions =>
  Object.assign(dimensions.window, { fontScale }),
);

/** Simulates the phone's text size setting. */
export function setFontScale(value) {
  fontScale = value;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
