import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

/** The shape of a meeting's form or detail: a title, a row and two larger cards. */
export function CardsSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`h-12 rounded-[14px] bg-muted`} />
      <View style={tw`h-16 rounded-[18px] bg-muted`} />
      <View style={tw`h-30 rounded-[18px] bg-muted`} />
      <View style={tw`h-52 rounded-[18px] bg-muted`} />
    </Skeleton>
  );
}
