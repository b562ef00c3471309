import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText, Icon, type IconName} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

const TILT = {transform: [{rotate: '7deg'}]};

interface PitchBannerProps {
  icon: IconName;
  title: string;
  body: string;
}

export function PitchBanner({icon, title, body}: PitchBannerProps): ReactElement {
  const {colors, tw} = useTheme();
  const {Gradient} = usePlatform();
  return (
    <Gradient
      colors={[colors.primaryDeep, colors.primaryFill]}
      angle={60}
      style={tw`flex-row items-center gap-4 overflow-hidden rounded-[18px] py-4 pl-4 pr-6`}>
      <View style={tw`flex-1 gap-1.5`}>
        <AppText role="heading" variant="heading" color="onFill">
          {title}
        </AppText>
        <AppText variant="caption" color="onFill">
          {body}
        </AppText>
      </View>
      <View style={[tw`h-27 w-16 rounded-[14px] border border-on-fill/40 bg-on-fill/15 p-2`, TILT]}>
        <View style={tw`flex-1 items-center justify-center`}>
          <View style={tw`size-9 items-center justify-center rounded-full bg-on-fill`}>
            <Icon name={icon} size={17} color="primaryFill" />
          </View>
        </View>
        <View style={tw`h-1 rounded-full bg-on-fill/80`} />
        <View style={tw`mt-1 h-1 w-3/5 rounded-full bg-on-fill/40`} />
      </View>
    </Gradient>
  );
}
