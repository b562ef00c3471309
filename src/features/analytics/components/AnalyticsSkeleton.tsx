import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

export function AnalyticsSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`h-20 flex-row gap-3`}>
        <View style={tw`flex-1 rounded-[18px] bg-muted`} />
        <View style={tw`flex-1 rounded-[18px] bg-muted`} />
      </View>
      <View style={tw`h-52 rounded-[18px] bg-muted`} />
      <View style={tw`h-44 rounded-[18px] bg-muted`} />
    </Skeleton>
  );
}
