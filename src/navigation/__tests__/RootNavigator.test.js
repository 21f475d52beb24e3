import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

function getControl(label) {
  return screen.getByLabelText(label, { includeHiddenElements: true });
}

describe('under reduced motion', () => {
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
