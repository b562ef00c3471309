import {useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {clamp, useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {usePlatform} from '@shared/hooks/usePlatform';
import {MINUTES_PER_DAY} from '@shared/utils/days';

import {TIMELINE} from '../calendar.config';

const LONG_PRESS_DURATION_MS = 300;

interface BlockDrag {
  dragGesture: PanGesture;
  offsetY: SharedValue<number>;
  /** The minutes by which the block would move if dropped now; null while it is not dragged. */
  shiftMin: number | null;
}

/** Long-press and drag of a timeline block, in steps of `TIMELINE.dragStepMin` within its day. */
export function useBlockDrag(startMinute: number, onDrop: (shiftMin: number) => void): BlockDrag {
  const {haptics} = usePlatform();
  const [shiftMin, setShiftMin] = useState<number | null>(null);
  const offsetY = useSharedValue(0);
  const snappedShiftMin = useSharedValue(0);
  const {dragStepMin, pointsPerMinute} = TIMELINE;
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
    offsetY.set(0);
  }

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      snappedShiftMin.set(0);
      scheduleOnRN(previewShift, 0);
    })
    .onUpdate(({translationY}) => {
      const stepHeight = dragStepMin * pointsPerMinute;
      offsetY.set(clamp(translationY, minStepCount * stepHeight, maxStepCount * stepHeight));
      const nextShiftMin = Math.round(offsetY.get() / stepHeight) * dragStepMin;
      if (nextShiftMin !== snappedShiftMin.get()) {
        snappedShiftMin.set(nextShiftMin);
        scheduleOnRN(previewShift, nextShiftMin);
      }
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? snappedShiftMin.get() : 0);
    });

  return {dragGesture, offsetY, shiftMin};
}
