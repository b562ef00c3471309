import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';

import type {StackScreenDefinition} from '@shared/types/feature';

const Stack = createNativeStackNavigator();

// Since iOS 26 the back swipe starts anywhere by default, which takes over scrubbers and pagers.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

interface ScreenStackProps {
  rootName: string;
  rootComponent: ComponentType;
  screens: StackScreenDefinition[];
}

export function ScreenStack({rootName, rootComponent, screens}: ScreenStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={rootName} component={rootComponent} />
      {screens.map(({name, component, isModal}) => (
        <Stack.Screen
          key={name}
          name={name}
          // `StackScreenDefinition` has already matched each component to its route's params.
          component={component as ComponentType}
          // A native modal presentation would cover the app's sheets, toasts and hints on iOS.
          options={{animation: isModal ? 'slide_from_bottom' : 'default'}}
        />
      ))}
    </Stack.Navigator>
  );
}
