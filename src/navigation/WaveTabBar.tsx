import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {selectDiscoverMode} from '@core/preferences/preferencesSlice';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {ColorSchemeContext, useTheme} from '@shared/hooks/useTheme';

import {listTabs} from './features';
import {TabButton} from './TabButton';
import {WaveIndicator} from './WaveIndicator';

function TabRow({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {tw} = useTheme();
  const tabs = listTabs(useCurrentUser());

  function selectTab(name: string, index: number): void {
    // The event lets the tab's own stack and lists return to their top.
    navigation.emit({type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true});
    if (index !== state.index) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        tw`flex-row overflow-hidden border-t border-border bg-surface`,
        {paddingBottom: Math.max(insets.bottom - 6, 4)},
      ]}>
      <WaveIndicator selectedIndex={state.index} tabCount={tabs.length} />
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => selectTab(tab.name, index)}
        />
      ))}
    </View>
  );
}

export function WaveTabBar(props: BottomTabBarProps): ReactElement {
  const {scheme} = useTheme();
  const discoverMode = useAppSelector(selectDiscoverMode);
  const isUnderVideo =
    props.state.routeNames[props.state.index] === 'Discover' && discoverMode === 'feed';
  return (
    <ColorSchemeContext value={isUnderVideo ? 'dark' : scheme}>
      <TabRow {...props} />
    </ColorSchemeContext>
  );
}
