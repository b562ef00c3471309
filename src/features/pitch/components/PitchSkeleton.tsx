import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {usePreviewSize} from './PreviewPlayer';

export function PitchSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={[tw`mb-1 self-center rounded-[22px] bg-muted`, usePreviewSize()]} />
      <View style={tw`h-17 rounded-[18px] bg-muted`} />
      <View style={tw`h-[50px] rounded-full bg-muted`} />
    </Skeleton>
  );
}
