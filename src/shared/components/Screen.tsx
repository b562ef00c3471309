import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView, useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../hooks/useTheme';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

/** The banners that every screen shows under its header, such as Offline. */
export const ScreenNoticesContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** A bar fixed to the bottom, which stays above the keyboard. */
  footer?: ReactNode;
}

/** The page frame: safe areas, header, notices, keyboard avoidance and footer. */
export function Screen({children, footer, ...headerProps}: ScreenProps): ReactElement {
  const {tw} = useTheme();
  const notices = useContext(ScreenNoticesContext);
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : bottomInset, 12);

  return (
    <KeyboardAvoidingView behavior="padding" style={[tw`flex-1 bg-background`, {paddingTop: top}]}>
      <ScreenHeader {...headerProps} />
      {notices}
      <View style={tw`flex-1`}>{children}</View>
      {footer ? (
        <View style={[tw`gap-2 border-t border-border bg-surface px-4 pt-3`, {paddingBottom}]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
