import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { Splash } from '../components/app/Splash';
import { useAppTheme } from '../context/ThemeContext';
import { useRequestedRoute } from '../hooks/useRequestedRoute';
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
  const { requestedRoute, clearRequestedRoute } =
    useRequestedRoute(finishSplash);
  const isLoaded = !profileQuery.isLoading && !preferencesQuery.isLoading;

  function renderNavigator(mode, props) {
    return (
      <RootNavigator
        key={mode}
        mode={mode}
        requestedRoute={requestedRoute}
        onRouteOpened={clearRequestedRoute}
        {...props}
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
        failure: { kind, onRetry: () => profileQuery.refetch() },
      });
    }
    return profileQuery.data
      ? renderNavigator('main', { initialRoute })
      : renderNavigator('onboarding');
  }

  return (
    <>
      <View
        aria-hidden={!isSplashFinished}
        style={[styles.content, { backgroundColor: colors.background }]}
      >
        <ErrorBoundary
          renderFallback={onRetry =>
            renderNavigator('recovery', {
              failure: { kind: 'render', onRetry },
            })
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
