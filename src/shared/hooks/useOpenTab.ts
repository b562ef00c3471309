import {useNavigation} from '@react-navigation/native';

import type {TabRoutes} from '../types/routes';

/** Returns a function that closes the screens above the tabs and selects one tab. */
export function useOpenTab(): (name: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return name => navigation.navigate('Tabs', {screen: name}, {pop: true});
}
