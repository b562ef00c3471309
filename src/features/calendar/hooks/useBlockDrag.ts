import {useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, type AnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {usePlatform} from '@shared/hooks/usePlatform';
import {MINUTES_PER_DAY} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';

const LONG_PRESS_DURATION_MS = 300;

interface BlockDrag {
  dragGesture: PanGesture;
  /** Sets the vertical position, at rest too, so that a drop never shows the previous time. */
  positionStyle: AnimatedStyle<ViewStyle>;
  /** The minutes by which the block would move if dropped now; null while it is not dragged. */
  shiftMin: number | null;
}

/** Long-press and drag of a timeline block, in steps of `TIMELINE.dragStepMin` within its day. */
export function useBlockDrag(startMinute: number, onDrop: (shiftMin: number) => void): BlockDrag {
  const {haptics} = usePlatform();
  const [shiftMin, setShiftMin] = useState<number | null>(null);
  const draggedY = useSharedValue(0);
  const snappedShiftMin = useSharedValue(0);
  const {dragStepMin, pointsPerMinute} = TIMELINE;
  const restingY = startMinute * pointsPerMinute;
  const isDragged = shiftMin !== null;
  const minStepCount = Math.ceil(-startMinute / dragStepMin);
  const maxStepCount = Math.floor((MINUTES_PER_DAY - 1 - startMinute) / dragStepMin);

  function previewShift(nextShiftMin: number): void {
    haptics.playFeedback('selection');
    setShiftMin(nextShiftMin);
  }

  function finishDrag(finalShiftMin: number): void {
    if (finalShiftMin !== 0) {
      haptics.playFeedback('impact');
      onDrop(finalShiftMin);
    }
    setShiftMin(null);
  }

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      draggedY.set(restingY);
      snappedShiftMin.set(0);
      scheduleOnRN(previewShift, 0);
    })
    .onUpdate(({translationY}) => {
      const stepHeight = dragStepMin * pointsPerMinute;
      const offsetY = clamp(translationY, minStepCount * stepHeight, maxStepCount * stepHeight);
      draggedY.set(restingY + offsetY);
      const nextShiftMin = Math.round(offsetY / stepHeight) * dragStepMin;
      if (nextShiftMin !== snappedShiftMin.get()) {
        snappedShiftMin.set(nextShiftMin);
        scheduleOnRN(previewShift, nextShiftMin);
      }
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? snappedShiftMin.get() : 0);
    });

  const positionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{translateY: isDragged ? draggedY.get() : restingY}],
  }));

  return {dragGesture, positionStyle, shiftMin};
}
