import {useEffect, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {usePlatform} from '@shared/hooks/usePlatform';

import {TIMELINE} from '../calendar.config';
import {
  getEdgeScrollSpeed,
  getResizeGripHeight,
  getShiftRanges,
  type DragMode,
  type DragShift,
} from '../services/timelineDrag';
import type {TimelinePlacement} from '../services/timelineLayout';
import type {TimelineScroll} from './useTimelineScroll';

const LONG_PRESS_DURATION_MS = 300;

interface DragState {
  mode: DragMode;
  /** Measured from the top of the viewport. */
  startFingerY: number;
  startScrollY: number;
  translationY: number;
}

interface BlockDrag {
  dragGesture: PanGesture;
  /** Sets the vertical position, at rest too, so that a drop never shows the previous time. */
  positionStyle: AnimatedStyle<ViewStyle>;
  /** The result of a drop now; null while the block is not dragged. */
  shift: DragShift | null;
}

/** A long press moves a timeline block or, at its bottom, resizes it. */
export function useBlockDrag(
  placement: TimelinePlacement,
  {scrollY, viewportHeight, edgeScrollSpeed, setEdgeScrollActive}: TimelineScroll,
  onDrop: (shift: DragShift) => void,
): BlockDrag {
  const {haptics} = usePlatform();
  const [shift, setShift] = useState<DragShift | null>(null);
  const dragState = useSharedValue<DragState | null>(null);
  const offsetY = useSharedValue(0);
  const {dragStepMin, pointsPerMinute, topPadding} = TIMELINE;
  const restingY = placement.startMinute * pointsPerMinute;
  const gripY = placement.endMinute * pointsPerMinute - getResizeGripHeight(placement);
  const shiftRanges = getShiftRanges(placement);
  const isDragged = shift !== null;
  const isMoved = shift?.mode === 'move';

  function previewShift(nextShift: DragShift): void {
    haptics.playFeedback('selection');
    setShift(nextShift);
  }

  function finishDrag(finalShift: DragShift | null): void {
    if (finalShift && finalShift.shiftMin !== 0) {
      haptics.playFeedback('impact');
      onDrop(finalShift);
    }
    setShift(null);
  }

  function measureDrag(
    state: DragState | null,
    currentScrollY: number,
  ): (DragShift & {distance: number}) | null {
    'worklet';
    if (!state) {
      return null;
    }
    const [minShiftMin, maxShiftMin] = shiftRanges[state.mode];
    const draggedMin = (state.translationY + currentScrollY - state.startScrollY) / pointsPerMinute;
    const exactMin = clamp(draggedMin, minShiftMin, maxShiftMin);
    const shiftMin = Math.round(exactMin / dragStepMin) * dragStepMin;
    return {mode: state.mode, shiftMin, distance: exactMin * pointsPerMinute};
  }

  useAnimatedReaction(
    () => measureDrag(dragState.get(), scrollY.get()),
    (drag, previousDrag) => {
      if (drag) {
        offsetY.set(drag.distance);
      }
      if (drag && drag.shiftMin !== previousDrag?.shiftMin) {
        scheduleOnRN(previewShift, drag);
      }
    },
  );

  useEffect(() => {
    if (isDragged) {
      setEdgeScrollActive(true);
      return () => setEdgeScrollActive(false);
    }
  }, [isDragged, setEdgeScrollActive]);

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${placement.meeting.id}`)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({y}) => {
      edgeScrollSpeed.set(0);
      dragState.set({
        mode: restingY + y > gripY ? 'resize' : 'move',
        startFingerY: topPadding + restingY + y - scrollY.get(),
        startScrollY: scrollY.get(),
        translationY: 0,
      });
    })
    .onUpdate(({translationY}) => {
      const state = dragState.get();
      if (state) {
        dragState.set({...state, translationY});
        const fingerY = state.startFingerY + translationY;
        edgeScrollSpeed.set(getEdgeScrollSpeed(state.startFingerY, fingerY, viewportHeight.get()));
      }
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? measureDrag(dragState.get(), scrollY.get()) : null);
      dragState.set(null);
      edgeScrollSpeed.set(0);
    });

  const positionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{translateY: isMoved ? restingY + offsetY.get() : restingY}],
  }));

  return {dragGesture, positionStyle, shift};
}
