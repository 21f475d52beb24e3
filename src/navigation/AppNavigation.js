import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { Splash } from '../components/app/Splash';
import { SystemEvents } from '../components/app/SystemEvents';
import { useAppTheme } from '../context/ThemeContext';
import { useTodayPrefetch } from '../hooks/useTodayPrefetch';
import { useGetPreferencesQuery } from '../store/preferencesApi';
import { useGetProfileQuery } from '../store/profileApi';
import { RootNavigator } from './RootNavigator';

/**
 * Loads the profile and Today behind the splash, then shows onboarding, the app or the recovery
 * screen. A `requestedRoute` skips the splash, and is set to null once it is open.
 */
export function AppNavigation({ requestedRoute, onRouteRequest }) {
  const { colors } = useAppTheme();
  const profileQuery = useGetProfileQuery();
  const preferencesQuery = useGetPreferencesQuery();
  const [isSplashFinished, setIsSplashFinished] = useState(false);
  const finishSplash = useCallback(() => setIsSplashFinished(true), []);
  if (requestedRoute && !isSplashFinished) {
    finishSplash();
  }
  const isOnboarded = Boolean(profileQuery.data);
  const isPrefetching = useTodayPrefetch(isOnboarded && !isSplashFinished);
  const isLoaded =
    !profileQuery.isLoading && !preferencesQuery.isLoading && !isPrefetching;

  function renderNavigator(mode, failure) {
    return (
      <RootNavigator
        key={mode}
        mode={mode}
        requestedRoute={requestedRoute}
        onRouteOpened={() => onRouteRequest(null)}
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
    return renderNavigator(isOnboarded ? 'main' : 'onboarding');
  }

  return (
    <>
      <SystemEvents
        isOnboarded={isOnboarded}
        isSplashFinished={isSplashFinished}
        onRouteRequest={onRouteRequest}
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
