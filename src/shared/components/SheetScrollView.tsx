import {BottomSheetScrollView, type BottomSheetScrollViewMethods} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Keyboard, TextInput} from 'react-native';

import {KEYBOARD_CLEARANCE} from '../constants/theme.config';

interface SheetScrollViewProps {
  /** The distance from the top of the screen to a sheet at its full height. */
  topInset: number;
  children: ReactNode;
}

/** Scrolls to the focused input when the keyboard leaves too little room for the whole sheet. */
export function SheetScrollView({topInset, children}: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) {
        scrollViewRef.current
          ?.getScrollResponder()
          ?.scrollResponderScrollNativeHandleToKeyboard(input, topInset + KEYBOARD_CLEARANCE, true);
      }
    });
    return () => subscription.remove();
  }, [topInset]);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      {children}
    </BottomSheetScrollView>
  );
}
