import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Icon, Touchable, type IconName} from '@shared/components';
import type {ColorName} from '@shared/constants/theme.config';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';

import type {SlideLayout} from '../types';

interface TextSlideProps {
  layout: SlideLayout;
  color: ColorName;
  icon: IconName;
  label: string;
  createdAt: string;
  onNext?: () => void;
  children: ReactNode;
}

/** The frame of the slides that have no video. */
export function TextSlide({
  layout,
  color,
  icon,
  label,
  createdAt,
  onNext,
  children,
}: TextSlideProps): ReactElement {
  const {t} = useTranslation('feed');
  const {colors, tw} = useTheme();
  const {Gradient} = usePlatform();
  const footerStyle = tw`min-h-11 flex-row items-center gap-1.5 self-center px-4`;
  const footer = (
    <>
      <Icon name={onNext ? 'chevrons-down' : 'check-check'} size={16} color="secondary" />
      <AppText variant="caption" weight="medium" color="secondary">
        {t(onNext ? 'next' : 'caughtUp')}
      </AppText>
    </>
  );

  return (
    <Gradient
      colors={[colors[color], colors.surface, colors.background]}
      angle={195}
      style={[tw`flex-1 px-4`, {paddingTop: layout.headerHeight}]}>
      <View style={tw`mt-1 min-h-11 flex-row items-center gap-2 pr-12`}>
        <View style={tw`flex-row items-center gap-1.5 rounded-full bg-on-fill/15 px-3 py-1.5`}>
          <Icon name={icon} size={15} />
          <AppText variant="caption" weight="semibold">
            {label}
          </AppText>
        </View>
        <AppText variant="caption" color="overlaySecondary" numberOfLines={1} style={tw`shrink`}>
          {formatTimeAgo(createdAt)}
        </AppText>
      </View>
      <View style={tw`flex-1 justify-center gap-3 overflow-hidden`}>{children}</View>
      {onNext ? (
        <Touchable onPress={onNext} style={footerStyle}>
          {footer}
        </Touchable>
      ) : (
        <View style={footerStyle}>{footer}</View>
      )}
    </Gradient>
  );
}
