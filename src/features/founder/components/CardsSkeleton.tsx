import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface CardsSkeletonProps {
  cardHeights: number[];
}

export function CardsSkeleton({cardHeights}: CardsSkeletonProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={[tw`justify-between`, {height}]}>
          <View style={tw`flex-row items-center gap-3`}>
            <View style={tw`size-12 rounded-xl bg-muted`} />
            <View style={tw`h-3.5 flex-1 rounded-full bg-muted`} />
            <View style={tw`ml-8 size-12 rounded-full bg-muted`} />
          </View>
          <View style={tw`h-1.5 rounded-full bg-muted`} />
          <View style={tw`h-3 w-1/3 rounded-full bg-muted`} />
        </Card>
      ))}
    </Skeleton>
  );
}
