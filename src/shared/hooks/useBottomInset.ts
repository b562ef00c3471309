import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The home bar's height, or 0 inside the tabs, where the tab bar already covers it. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return isInsideTabs ? 0 : bottom;
}
