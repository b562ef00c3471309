import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

import {useScaledWindowWidth} from '@shared/hooks/useScaledWindowWidth';
import {useTheme} from '@shared/hooks/useTheme';

const MIN_ROW_LAYOUT_WIDTH = 340;

/** Two fields side by side, or stacked where large text would clip their values. */
export function FieldPair({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  const isRow = useScaledWindowWidth() >= MIN_ROW_LAYOUT_WIDTH;
  return (
    <View style={tw.style('gap-3', isRow && 'flex-row')}>
      {Children.map(children, field => (
        <View style={isRow && tw`flex-1`}>{field}</View>
      ))}
    </View>
  );
}
