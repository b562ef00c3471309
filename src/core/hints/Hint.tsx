import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {useRequiredContext} from '@shared/hooks/useRequiredContext';

import {useAppSelector} from '../store/hooks';
import type {HintSide} from './HintBubble';
import {ActiveHintContext} from './HintProvider';
import {selectIsHintSeen} from './seenHints';

// The control moves during a screen transition and when content or a banner appears above it.
const MEASURE_INTERVAL_MS = 500;

interface HintProps {
  /** The key under `hints` in the feature's strings. */
  id: string;
  title: string;
  body: string;
  /** The control that the hint points at. */
  children: ReactNode;
  /** Lets one of several like controls, such as the first row of a list, carry the hint. */
  isEnabled?: boolean;
  /** By default the hint is on the side with more space. */
  side?: HintSide;
  style?: StyleProp<ViewStyle>;
}

/** A first-open coach mark, shown until the user dismisses it. */
export function Hint({
  id,
  title,
  body,
  children,
  isEnabled = true,
  side,
  style,
}: HintProps): ReactElement {
  const anchorRef = useRef<View>(null);
  const setActiveHint = useRequiredContext(ActiveHintContext, 'ActiveHintContext');
  const isFocused = useIsFocused();
  const isSeen = useAppSelector(state => selectIsHintSeen(state, id));

  useEffect(() => {
    if (isSeen || !isFocused || !isEnabled) {
      return;
    }
    let isActive = true;
    const timer = setInterval(() => {
      anchorRef.current?.measure((_left, _top, width, height, x, y) => {
        if (isActive) {
          const hint = {id, title, body, side, anchor: {x, y, width, height}};
          // A screen's second hint waits until its first is dismissed.
          setActiveHint(activeHint => (activeHint && activeHint.id !== id ? activeHint : hint));
        }
      });
    }, MEASURE_INTERVAL_MS);
    return () => {
      isActive = false;
      clearInterval(timer);
      setActiveHint(activeHint => (activeHint?.id === id ? null : activeHint));
    };
  }, [body, id, isEnabled, isFocused, isSeen, setActiveHint, side, title]);

  return (
    <View ref={anchorRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
