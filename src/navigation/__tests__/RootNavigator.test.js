import { screen } from '@testing-library/react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { pressButton, renderApp } from '../../../test/renderApp';

function getControl(label) {
  return screen.getByLabelText(label, { includeHiddenElements: true });
}

describe('under reduced motion', () => {
  test('keeps the iOS back swipe enabled', async () => {
    await renderApp();
    await pressButton('Settings');
    const swipeHandler = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
    expect(swipeHandler.props.enabled).toBe(true);
  });

  test('disables the buttons of a covered screen', async () => {
    await renderApp();
    await pressButton('Settings');
    expect(getControl('Short of breath?')).toBeDisabled();
  });

  test('disables the text fields of a covered screen', async () => {
    await renderApp({ route: 'AppointmentPrep' });
    await pressButton('Preview and export');
    expect(getControl('Add a question')).toBeDisabled();
  });

  test('enables the buttons again after going back', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Back');
    expect(getControl('Short of breath?')).toBeEnabled();
  });

  test('enables the buttons of a screen that was covered at launch', async () => {
    await renderApp({ route: 'Settings' });
    await pressButton('Back');
    expect(getControl('Short of breath?')).toBeEnabled();
  });
});
