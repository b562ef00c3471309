import type {ReactElement, ReactNode} from 'react';
import {RefreshControl} from 'react-native';
import {KeyboardAwareScrollView, useKeyboardState} from 'react-native-keyboard-controller';

import {KEYBOARD_CLEARANCE} from '../constants/theme.config';
import {useBottomInset} from '../hooks/useBottomInset';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {useTheme} from '../hooks/useTheme';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** A scrolling column of cards with the page margins. It keeps the focused field in view. */
export function ScrollContent({children, onRefresh}: ScrollContentProps): ReactElement {
  const {colors, tw} = useTheme();
  const refreshProps = usePullToRefresh(() => onRefresh?.());
  const paddingBottom = useBottomInset() + 16;
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      // `Screen` already ends above the keyboard, so the scroll view needs no inset for it.
      extraKeyboardSpace={-keyboardHeight}

      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl tintColor={colors.secondary} {...refreshProps} />
      }
      contentContainerStyle={[tw`grow gap-3 px-4 pt-1`, {paddingBottom}]}>
      {children}
    </KeyboardAwareScrollView>
  );
}
