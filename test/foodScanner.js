import {
  advanceTimers,
  enterText,
  pressButton,
  renderApp,
  runAndSettle,
} from './renderApp';

export const SOUP_CODE = '034000470693';
export const SOUP_NAME = 'Chicken Noodle Soup';

export function renderScanner(options) {
  return renderApp({ route: 'FoodScanner', ...options });
}

/** Waits as long as aiming the camera takes, then reports the code in five frames. */
export async function scanCode({ camera }, type, value) {
  await advanceTimers(2000);
  await runAndSettle(() => {
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      camera.scanCode(type, value);
    }
  });
  await advanceTimers(1000);
}

export async function typeBarcode(text) {
  await enterText('Barcode', text);
  await pressButton('Look up');
}
