import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height and the `onLayout` handler that measures it. */
export function useMeasuredHeight(initialHeight = 0): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
}
