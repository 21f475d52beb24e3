import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';

/**
 * Opens `routeName` of the root stack. It renders nothing while that route does not exist, as
 * before onboarding and when the database cannot be opened.
 */
export function RouteButton({ routeName, params, ...buttonProps }) {
  const navigation = useNavigation();
  const rootNavigation = navigation.getParent() ?? navigation;
  return (
    rootNavigation.getState().routeNames.includes(routeName) && (
      <Button
        variant="tonal"
        onPress={() => navigation.navigate(routeName, params)}
        {...buttonProps}
      />
    )
  );
}
