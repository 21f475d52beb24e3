import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_SCREENS } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
