import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({title, trailing}: SectionHeaderProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`mt-1 flex-row items-center gap-3 px-1`}>
      <AppText role="heading" variant="subheading" style={tw`flex-1`}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
