import {useIsFocused} from '@react-navigation/native';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenNoticesContext} from '@shared/components';
import {PALETTES} from '@shared/constants/theme.config';
import {ColorSchemeContext, useTheme} from '@shared/hooks/useTheme';

import type {SlideLayout} from '../types';

interface VideoFrameProps {
  header: ReactNode;
  children: (layout: SlideLayout) => ReactNode;
}

/** A page frame that is dark in both themes, with its header drawn over the content. */
export function VideoFrame({header, children}: VideoFrameProps): ReactElement {
  const {tw} = useTheme();
  const isFocused = useIsFocused();
  const notices = useContext(ScreenNoticesContext);
  const {top} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [size, setSize] = useState({width, height});
  const [headerHeight, setHeaderHeight] = useState(top);

  function measureFrame({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A screen that is hidden behind another one can report an empty layout.
    if (layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        testID="video-frame"
        onLayout={measureFrame}
        style={[tw`flex-1 overflow-hidden`, {backgroundColor: PALETTES.dark.background}]}>
        <View
          onLayout={({nativeEvent}) => setHeaderHeight(nativeEvent.layout.height)}
          style={[tw`absolute inset-x-0 top-0 z-10`, {paddingTop: top}]}>
          {header}
          {notices}
        </View>
        {children({size, headerHeight})}
      </View>
    </ColorSchemeContext>
  );
}
