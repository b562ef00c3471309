import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const BUBBLE_CLASSES = ['h-15 w-3/4 self-end', 'h-10 w-2/5', 'h-15 w-2/3', 'h-10 w-1/2 self-end'];

export function ThreadSkeleton(): ReactElement {
  const {tw} = useTheme();
  return (
    <Skeleton style={tw`flex-1 justify-end gap-3 p-4`}>
      {BUBBLE_CLASSES.map(classes => (
        <View key={classes} style={tw.style('rounded-[18px] bg-border', classes)} />
      ))}
    </Skeleton>
  );
}
