import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, CountBadge, Icon, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {TabDefinition} from '@shared/types/feature';

import type {TabConfig} from './tabs.config';

interface TabButtonProps {
  tab: TabConfig & TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({tab, isSelected, onPress}: TabButtonProps): ReactElement {
  const {name, icon, useUnreadCount = () => 0} = tab;
  const {t} = useTranslation();
  const {tw} = useTheme();
  const count = useUnreadCount();
  const color = isSelected ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      aria-valuetext={count > 0 ? t('unreadCount', {count}) : undefined}
      onPress={onPress}
      style={tw`flex-1 items-center gap-0.5 pb-1.5 pt-3`}>
      <View>
        <Icon name={icon} size={23} color={color} />
        <View style={tw`absolute -top-1.5 left-3.5 w-10 items-start`}>
          <CountBadge count={count} />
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
}
