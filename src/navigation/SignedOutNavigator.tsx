import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {CodeScreen, SignInScreen} from '@features/auth';
import type {StackRoutes} from '@shared/types/routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={CodeScreen} />
    </Stack.Navigator>
  );
}
