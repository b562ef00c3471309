import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

export function BrandMark(): ReactElement {
  const {t} = useTranslation();
  const {colors, tw} = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Svg width={40} height={40}>
        <Rect width={40} height={40} rx={11} fill={colors.primaryFill} />
        <Path
          d="M8 26c3.5 0 3.5-8.5 7.5-8.5s3.5 5.5 7 5.5 4-9.5 9.5-9.5"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant="heading">{t('appName')}</AppText>
    </View>
  );
}
