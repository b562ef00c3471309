import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../hooks/useTheme';

/** The bar of `Screen`'s `footer`. Content that owns the bar's state renders it last instead. */
export function ScreenFooter({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : bottomInset, 12);

  return (
    <View style={[tw`gap-2 border-t border-border bg-surface px-4 pt-3`, {paddingBottom}]}>
      {children}
    </View>
  );
}
