import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../hooks/useTheme';
import {ScreenFooter} from './ScreenFooter';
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

  return (
    <KeyboardAvoidingView behavior="padding" style={[tw`flex-1 bg-background`, {paddingTop: top}]}>
      <ScreenHeader {...headerProps} />
      {notices}
      <View style={tw`flex-1`}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}
