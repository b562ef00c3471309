import {Children, isValidElement, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {Card} from './Card';

/** A card of rows with a separator between each two. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={tw`py-0`}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && tw`border-t border-border`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
