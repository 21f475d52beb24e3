import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../src/App';
import { createTestServices, parseInstant } from './createTestServices';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
// A render can start a query whose result mounts another component with a query.
const SETTLE_PASS_COUNT = 4;

/** Runs the timers for `durationMs`, then lets the resulting queries and renders finish. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < SETTLE_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Runs `changeState` outside the UI, such as a call on a fake, and lets the app react. */
export async function runAndSettle(changeState) {
  await act(async () => {
    await changeState();
  });
  await advanceTimers(0);
}

/**
 * Renders the whole app and returns its services. `route` and `params` name the first screen;
 * a null `route` starts at the splash. Pass `services` to render on prepared data, or the options
 * of createTestServices.
 */
export async function renderApp({
  route = 'Today',
  params,
  services,
  ...serviceOptions
} = {}) {
  const appServices = services ?? (await createTestServices(serviceOptions));
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  render(
    <App
      services={appServices}
      initialRoute={route ? { name: route, params } : undefined}
      initialMetrics={SAFE_AREA_METRICS}
    />,
  );
  await advanceTimers(0);
  return appServices;
}

/** Presses a control, then lets one second pass, as between two deliberate taps. */
export async function pressControl(role, name, container = screen) {
  const control = container.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await advanceTimers(1000);
}

export function pressButton(name, container) {
  return pressControl('button', name, container);
}

export function enterText(label, text) {
  return runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Sets a DateField to 'YYYY-MM-DD' or a TimeField to 'HH:mm'. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await enterText('Or type it', value);
  await pressButton('Done');
}

/** Moves the clock to 'YYYY-MM-DDTHH:mm' and displays the reminders that are then due. */
export function advanceClock({ clock, scheduler }, localDateTime) {
  return runAndSettle(() => {
    const tickPromise = clock.setNow(parseInstant(localDateTime));
    scheduler.fireDueReminders();
    return tickPromise;
  });
}
