import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
} from '@react-navigation/stack';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { InertProvider } from '../context/InertContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useAppTheme } from '../context/ThemeContext';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import {
  MAIN_SCREENS,
  ONBOARDING_SCREENS,
  RESCUE_SCREENS,
  TAB_SCREENS,
} from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const SCREENS_BY_MODE = {
  main: { Tabs: TabNavigator, ...MAIN_SCREENS },
  onboarding: ONBOARDING_SCREENS,
  recovery: RESCUE_SCREENS,
};

const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } };

// `animation: 'none'` would also turn off the iOS back swipe, and add work to a tap's first frame.
const REDUCED_MOTION_OPTIONS = {
  animation: 'slide_from_right',
  transitionSpec: { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION },
  cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
  cardOverlayEnabled: false,
  // Attaching a covered screen again would delay going back.
  detachPreviousScreen: false,
};

function getStackRoute({ name, params }) {
  return name in TAB_SCREENS
    ? { name: 'Tabs', params: { screen: name, params } }
    : { name, params };
}

function createInitialState(initialRoute) {
  const route = getStackRoute(initialRoute);
  return {
    routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route],
  };
}

/** The root stack. `mode` selects its screens, and 'recovery' starts with the screen for `failure`. */
export function RootNavigator({
  mode,
  failure,
  requestedRoute,
  onRouteOpened,
}) {
  const { colors, dark, isReducedMotion } = useAppTheme();
  const navigationRef = useNavigationContainerRef();
  const showSnackbar = useSnackbar();
  const stackDepthRef = useRef(1);
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors.background, dark],
  );

  useEffect(() => {
    if (isReady && requestedRoute) {
      const { name, params } = getStackRoute(requestedRoute);
      if (name in SCREENS_BY_MODE[mode]) {
        navigationRef.navigate(name, params, { pop: true });
      }
      onRouteOpened();
    }
  }, [isReady, mode, navigationRef, onRouteOpened, requestedRoute]);

  function handleReady() {
    stackDepthRef.current = navigationRef.getRootState().routes.length;
    setIsReady(true);
  }

  // A message about one screen must not cover the controls of the next, such as a call button.
  function handleStateChange({ routes }) {
    if (routes.length > stackDepthRef.current) {
      showSnackbar(null);
    }
    stackDepthRef.current = routes.length;
  }

  // A hardware keyboard can reach the controls of any attached screen.
  function renderScreenLayout({ children }) {
    return (
      <InertProvider isEnabled={isReducedMotion}>{children}</InertProvider>
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={
        requestedRoute && mode === 'main'
          ? createInitialState(requestedRoute)
          : undefined
      }
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isReducedMotion && REDUCED_MOTION_OPTIONS),
        }}
        screenLayout={renderScreenLayout}
      >
        {failure && (
          <Stack.Screen name="Recovery">
            {() => <RecoveryScreen {...failure} />}
          </Stack.Screen>
        )}
        {Object.entries(SCREENS_BY_MODE[mode]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
