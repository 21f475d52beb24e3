import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

test.each(['My Medications', 'Breathe & Move', 'Learn', 'My COPD'])(
  'opens the %s tab',
  async name => {
    await renderApp();
    await pressControl('tab', name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);
