import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Skeleton} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {useTheme} from '@shared/hooks/useTheme';

export function SlideSkeleton(): ReactElement {
  const {tw} = useTheme();
  const marginBottom = useBottomInset();
  return (
    <Skeleton style={[tw`flex-1 gap-3 px-4 pb-7`, {marginBottom}]}>
      <View style={tw`flex-1 justify-center gap-4 px-3 pt-24`}>
        <View style={tw`size-28 rounded-[30px] bg-muted`} />
        <View style={tw`h-12 w-2/3 rounded-xl bg-muted`} />
        <View style={tw`h-5 w-1/2 rounded-full bg-muted`} />
      </View>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`size-12 rounded-xl bg-muted`} />
        <View style={tw`h-4 w-1/2 rounded-full bg-muted`} />
      </View>
      <View style={tw`h-[50px] rounded-full bg-muted`} />
    </Skeleton>
  );
}
