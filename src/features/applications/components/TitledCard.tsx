import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText, Card, Icon, type IconName} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface TitledCardProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

export function TitledCard({title, icon, children}: TitledCardProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-2.5`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        {icon && <Icon name={icon} size={18} color="primary" />}
        <AppText role="heading" variant="subheading" style={tw`flex-1`}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
