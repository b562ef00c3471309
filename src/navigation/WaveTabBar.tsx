import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {selectDiscoverMode} from '@core/preferences/preferencesSlice';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {AppText, Icon, Touchable} from '@shared/components';
import {ColorSchemeContext, useTheme} from '@shared/hooks/useTheme';

import {listTabs} from './features';
import {WaveIndicator} from './WaveIndicator';

function TabRow({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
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
      {tabs.map(({name, icon, Badge}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(name, index)}
            style={tw`flex-1 items-center gap-0.5 pb-1.5 pt-3`}>
            <View>
              <Icon name={icon} size={23} color={color} />
              <View style={tw`absolute -top-1.5 left-3.5 w-10 items-start`}>
                {Badge && <Badge />}
              </View>
            </View>
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={tw`text-[11px]`}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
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
