import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({style, onPress, ...viewProps}: CardProps): ReactElement {
  const {tw} = useTheme();
  const cardStyle = [tw`rounded-[18px] border border-border bg-surface p-4`, style];
  if (onPress) {
    return <Touchable style={cardStyle} onPress={onPress} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}
