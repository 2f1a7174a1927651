import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {OnTripContext} from '../hooks/useIsOnTrip';
import type {TabParams} from '../routes/routeNames';
import {routeTable} from '../routes/routeTable';
import {TurnedFreeAlerts} from '../screen/saved/TurnedFreeAlerts';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function BottomTabs() {
  return (
    <OnTripContext value={!useIsFocused()}>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        {routeTable.tabs.map(({name, component}) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <TurnedFreeAlerts />
    </OnTripContext>
  );
}
