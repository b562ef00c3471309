import range from 'lodash-es/range';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const TEXT_LINE_COUNT = 3;

function SkeletonLines(): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`grow gap-3`}>
      <View style={tw`h-4 w-2/5 rounded-full bg-muted`} />
      {range(TEXT_LINE_COUNT).map(index => (
        <View key={index} style={tw`h-3 rounded-full bg-muted`} />
      ))}
    </View>
  );
}

export function ApplicationSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <View style={tw`size-15 rounded-2xl bg-border`} />
        <View style={tw`flex-1 gap-2`}>
          <View style={tw`h-6 w-1/2 rounded-full bg-border`} />
          <View style={tw`h-3 w-4/5 rounded-full bg-border`} />
        </View>
      </View>
      <View style={tw`flex-row gap-2.5`}>
        <View style={tw`h-11 flex-1 rounded-[14px] bg-border`} />
        <View style={tw`h-11 flex-1 rounded-[14px] bg-border`} />
      </View>
      <View style={tw`h-10 rounded-full bg-border`} />
      <Card style={tw`flex-row items-center gap-4`}>
        <View style={tw`size-25 rounded-full border-[9px] border-muted`} />
        <SkeletonLines />
      </Card>
      <Card>
        <SkeletonLines />
      </Card>
    </Skeleton>
  );
}
