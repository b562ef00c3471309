import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

type BriefSectionProps = PropsWithChildren<{title: string}>;

export function BriefSection({title, children}: BriefSectionProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-2 py-3.5`}>
      <AppText role="heading" weight="semibold">
        {title}
      </AppText>
      {children}
    </View>
  );
}
