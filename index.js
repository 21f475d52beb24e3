/** Entry point of the phones. Android also runs it without a screen, to handle a reminder event. */
import { registerRootComponent } from 'expo';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { handleReminderEvent } from './src/services/reminders/handleReminderEvent';

const services = createNativeServices({
  onBackgroundReminderEvent: event => handleReminderEvent(services, event),
});

function Root() {
  return <App services={services} initialMetrics={initialWindowMetrics} />;
}

registerRootComponent(Root);
