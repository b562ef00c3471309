import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  /** `tab` has a large title; `back` and `close` have the matching button. */
  header?: 'tab' | 'back' | 'close';
  title?: string;
  /** Replaces the title text beside the `back` or `close` button. */
  titleContent?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  header = 'back',
  title,
  titleContent,
  actions,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const rowStyle = tw`min-h-14 flex-row items-center gap-2 px-4 pb-2 pt-1`;

  if (header === 'tab') {
    // The title is already the largest text, so it does not scale. Actions that do not fit wrap.
    return (
      <View style={[rowStyle, tw`flex-wrap content-center`]}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1} style={tw`grow`}>
          {title}
        </AppText>
        {actions ? <View style={tw`shrink flex-row items-center gap-2`}>{actions}</View> : null}
      </View>
    );
  }
  const titleText = title ? (
    <AppText role="heading" variant="subheading" numberOfLines={2}>
      {title}
    </AppText>
  ) : null;
  return (
    <View style={rowStyle}>
      <IconButton
        icon={header === 'back' ? 'chevron-left' : 'x'}
        label={t(`actions.${header}`)}
        onPress={() => navigation.goBack()}
        style={tw`mr-1`}
      />
      <View style={tw`flex-1`}>{titleContent ?? titleText}</View>
      {actions}
    </View>
  );
}
