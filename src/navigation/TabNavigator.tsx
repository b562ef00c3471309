import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {useCurrentUser} from '@core/session/useCurrentUser';
import type {TabRoutes} from '@shared/types/routes';

import {listScreens, listTabs} from './features';
import {ScreenStack} from './ScreenStack';
import {WaveTabBar} from './WaveTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <WaveTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const user = useCurrentUser();
  const nestedScreens = listScreens(user).filter(({keepsTabBar}) => keepsTabBar);
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {listTabs(user).map(({name, component, hasStack}) =>
        hasStack ? (
          <Tabs.Screen key={name} name={name}>
            {() => (
              <ScreenStack
                rootName={`${name}Root`}
                rootComponent={component}
                screens={nestedScreens}
              />
            )}
          </Tabs.Screen>
        ) : (
          <Tabs.Screen key={name} name={name} component={component} />
        ),
      )}
    </Tabs.Navigator>
  );
}
