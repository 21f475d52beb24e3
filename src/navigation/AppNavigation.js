import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { Splash } from '../components/app/Splash';
import { SystemEvents } from '../components/app/SystemEvents';
import { useAppTheme } from '../context/ThemeContext';
import { useGetPreferencesQuery } from '../store/preferencesApi';
import { useGetProfileQuery } from '../store/profileApi';
import { RootNavigator } from './RootNavigator';

/** Loads the profile behind the splash, then shows onboarding, the app or the recovery screen. */
export function AppNavigation({ initialRoute }) {
  const { colors } = useAppTheme();
  const profileQuery = useGetProfileQuery();
  const preferencesQuery = useGetPreferencesQuery();
  const [isSplashFinished, setIsSplashFinished] = useState(
    Boolean(initialRoute),
  );
  const finishSplash = useCallback(() => setIsSplashFinished(true), []);
  const [requestedRoute, setRequestedRoute] = useState(initialRoute);
  const clearRequestedRoute = useCallback(() => setRequestedRoute(null), []);
  const handleRouteRequest = useCallback(route => {
    setRequestedRoute(route);
    setIsSplashFinished(true);
  }, []);
  const isLoaded = !profileQuery.isLoading && !preferencesQuery.isLoading;

  function renderNavigator(mode, failure) {
    return (
      <RootNavigator
        key={mode}
        mode={mode}
        requestedRoute={requestedRoute}
        onRouteOpened={clearRequestedRoute}
        failure={failure}
      />
    );
  }

  function renderContent() {
    if (profileQuery.data === undefined) {
      const kind =
        profileQuery.error?.name === 'NewerDatabaseError'
          ? 'newerDatabase'
          : 'database';
      return renderNavigator('recovery', {
        kind,
        onRetry: () => profileQuery.refetch(),
      });
    }
    return renderNavigator(profileQuery.data ? 'main' : 'onboarding');
  }

  return (
    <>
      <SystemEvents
        isOnboarded={Boolean(profileQuery.data)}
        onRouteRequest={handleRouteRequest}
      />
      <View
        aria-hidden={!isSplashFinished}
        style={[styles.content, { backgroundColor: colors.background }]}
      >
        <ErrorBoundary
          renderFallback={onRetry =>
            renderNavigator('recovery', { kind: 'render', onRetry })
          }
        >
          {isLoaded && renderContent()}
        </ErrorBoundary>
      </View>
      {!isSplashFinished && (
        <Splash isLoaded={isLoaded} onFinish={finishSplash} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
