import { useNavigation } from '@react-navigation/native';
import { Button } from '../components/common/Button';
import { ErrorState } from '../components/common/ErrorState';
import { GetHelpButton } from '../components/common/GetHelpButton';
import { Screen } from '../components/common/Screen';

const FAILURE_TEXTS = {
  database: {
    title: 'Your records did not open',
    message:
      'Nothing has been deleted. Tap Retry. If that does not work, free up some storage and restart your phone.',
  },
  newerDatabase: {
    title: 'Please update Meadowlark',
    message:
      'A newer version of the app saved your records. Nothing has been deleted. Update the app to open them.',
  },
  render: {
    title: 'Something went wrong',
    message: 'What you saved is still on this phone. Tap Retry to go on.',
  },
};

/** Replaces the app after a database or render failure, and keeps urgent help reachable. */
export function RecoveryScreen({ kind, onRetry }) {
  const navigation = useNavigation();
  const { title, message } = FAILURE_TEXTS[kind];
  return (
    <Screen
      title="Meadowlark"
      exitKind="none"
      listenText={`${title}. ${message}`}
    >
      <Button
        label="Short of breath?"
        icon="weather-windy"
        onPress={() => navigation.navigate('RescueBreathing')}
      />
      <GetHelpButton />
      <ErrorState title={title} message={message} onRetry={onRetry} />
    </Screen>
  );
}
