import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const LINE_WIDTH_CLASSES = ['w-full', 'w-11/12', 'w-2/3'];

export function DeckSkeleton(): ReactElement {
  const {tw} = useTheme();
  const lines = LINE_WIDTH_CLASSES.map(widthClass => (
    <View key={widthClass} style={tw`h-3 rounded-full bg-muted ${widthClass}`} />
  ));
  return (
    <Skeleton style={tw`flex-1 gap-4 px-4 pb-2`}>
      <Card style={tw`flex-1 gap-4 overflow-hidden rounded-[26px]`}>
        <View style={tw`flex-row items-center gap-3`}>
          <View style={tw`size-14 rounded-2xl bg-muted`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-4 w-3/5 rounded-full bg-muted`} />
            <View style={tw`h-3 w-4/5 rounded-full bg-muted`} />
          </View>
          <View style={tw`size-16 rounded-full border-[6px] border-muted`} />
        </View>
        <View style={tw`h-6 w-3/5 rounded-full bg-muted`} />
        {lines}
        <View style={tw`h-14 rounded-[14px] bg-muted`} />
        {lines}
      </Card>
      <View style={tw`h-[50px] flex-row gap-2.5`}>
        <View style={tw`flex-1 rounded-full bg-muted`} />
        <View style={tw`w-[50px] rounded-full bg-muted`} />
        <View style={tw`flex-1 rounded-full bg-muted`} />
      </View>
    </Skeleton>
  );
}
