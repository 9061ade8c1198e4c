import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ReactNode} from 'react';

import {colors} from '../styles/theme';
import {actionTo, linking, stateAt} from './links';
import {setPathOpener} from './openPath';
import {screens} from './registry';
import {BottomRouteContext} from './ScreenContext';
import {ScreenFrame} from './ScreenFrame';
import {baseRoute, navigationRef, TABS, type StackParams} from './stack';
import {VillageTabs} from './VillageTabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.ground},
};

const withBottomRoute = (stack: {
  state: NavigationState;
  children: ReactNode;
}) => (
  <BottomRouteContext value={stack.state.routes[0]?.key}>
    {stack.children}
  </BottomRouteContext>
);

function startOpeningPaths() {
  setPathOpener(path => navigationRef.dispatch(actionTo(stateAt(path))));
}

export function RootNavigator() {
  // Where the phone app opens when no link has launched it.
  const [base] = useState(() => baseRoute());
  useEffect(() => () => setPathOpener(), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={startOpeningPaths}>
      <Stack.Navigator
        initialRouteName={base.name}
        screenOptions={{headerShown: false}}
        layout={withBottomRoute}>
        <Stack.Screen
          name={TABS}
          component={VillageTabs}
          initialParams={base.params}
          getId={({params}) => params?.slug}
        />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name}>
            {({route}) => (
              <ScreenFrame
                screen={screen}
                params={route.params}
                routeKey={route.key}
              />
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
