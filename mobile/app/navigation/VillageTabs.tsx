import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {RouteProp} from '@react-navigation/native';

import {TabBar} from './TabBar';
import {TabFrame} from './TabFrame';
import type {StackParams} from './stack';
import {tabs} from './tabs';
import {useAdoptHome} from './useAdoptHome';

const Tabs = createBottomTabNavigator<StackParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function VillageTabs({route}: {route: RouteProp<StackParams>}) {
  const slug = route.params?.slug ?? '';
  useAdoptHome(slug);

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      backBehavior="firstRoute"
      screenOptions={{headerShown: false}}>
      {Object.entries(tabs).map(([name, screen]) => (
        <Tabs.Screen key={name} name={name}>
          {tab => (
            <TabFrame
              screen={screen}
              slug={slug}
              params={tab.route.params}
              routeKey={route.key}
            />
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
