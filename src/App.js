import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DialogHost } from './components/common/DialogHost';
import { SnackbarHost } from './components/common/SnackbarHost';
import { PreferencesProvider } from './context/PreferencesContext';
import { RestartContext } from './context/RestartContext';
import { ServicesContext } from './context/ServicesContext';
import { AppThemeProvider } from './context/ThemeContext';
import { AppNavigation } from './navigation/AppNavigation';
import { createStore } from './store/createStore';

/**
 * @param services the platform services; see docs/architecture.md
 * @param initialRoute optional `{ name, params }` to open at once, without the splash
 * @param initialMetrics optional safe area metrics for the first render
 */
export function App({ services, initialRoute, initialMetrics }) {
  const [instance, setInstance] = useState(() => ({
    id: 0,
    store: createStore(services),
  }));
  const [requestedRoute, setRequestedRoute] = useState(initialRoute);

  useEffect(
    () =>
      services.launcher.watchRescueShortcut(() =>
        setRequestedRoute({
          name: 'RescueBreathing',
          params: { requestedAt: services.clock.getNow() },
        }),
      ),
    [services],
  );

  function restartApp(message) {
    setInstance({
      id: instance.id + 1,
      store: createStore(services),
      message,
    });
    setRequestedRoute({ name: 'Today' });
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <StoreProvider key={instance.id} store={instance.store}>
            <PreferencesProvider>
              <AppThemeProvider>
                <SnackbarHost initialMessage={instance.message}>
                  <DialogHost>
                    <RestartContext value={restartApp}>
                      <AppNavigation
                        requestedRoute={requestedRoute}
                        onRouteRequest={setRequestedRoute}
                      />
                    </RestartContext>
                  </DialogHost>
                </SnackbarHost>
              </AppThemeProvider>
            </PreferencesProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
