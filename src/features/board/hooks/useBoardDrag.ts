import {createContext, useEffect, useMemo, useRef, useState} from 'react';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {ApplicationCard} from '@core/api/generated';
import {moveStage} from '@core/applications/stageThunks';
import {useAppDispatch} from '@core/store/hooks';
import {usePlatform} from '@shared/hooks/usePlatform';

import {
  BOARD_STAGES,
  getDropIndex,
  getEdgeScrollSpeed,
  type DragPosition,
} from '../services/boardLayout';
import type {BoardScroll} from './useBoardScroll';

export interface BoardDrag {
  draggedCard: ApplicationCard | null;
  position: SharedValue<DragPosition>;
  /** The column that a release would move the card to; null while no card is dragged. */
  targetIndex: DerivedValue<number | null>;
  liftCard: (card: ApplicationCard) => void;
  /** `isCompleted` is false when the system interrupted the gesture. */
  releaseCard: (isCompleted: boolean) => void;
}

export const BoardDragContext = createContext<BoardDrag | null>(null);

function getSourceIndex(card: ApplicationCard): number {
  return BOARD_STAGES.findIndex(stage => stage === card.stage);
}

function useEdgeScroll(
  {layout, scrollRef, scrollX}: BoardScroll,
  position: SharedValue<DragPosition>,
  isDragging: boolean,
): void {
  const frameCallback = useFrameCallback(({timeSincePreviousFrame}) => {
    const {startX, fingerX} = position.get();
    const speed = getEdgeScrollSpeed(startX, fingerX, layout);
    if (speed !== 0 && timeSincePreviousFrame !== null) {
      scrollX.set(clamp(scrollX.get() + speed * timeSincePreviousFrame, 0, layout.maxScrollX));
      scrollTo(scrollRef, scrollX.get(), 0, false);
    }
  }, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);
}

/** React renders when a card is lifted and released; everything between runs on the UI thread. */
export function useBoardDrag(scroll: BoardScroll): BoardDrag {
  const {layout, scrollX, scrollToColumn} = scroll;
  const dispatch = useAppDispatch();
  const {playFeedback} = usePlatform().haptics;
  const [draggedCard, setDraggedCard] = useState<ApplicationCard | null>(null);
  // A quick drop can arrive before the lift has rendered, with the handlers of that moment.
  const liftedCardRef = useRef<ApplicationCard | null>(null);
  const sourceIndex = draggedCard && getSourceIndex(draggedCard);
  const position = useSharedValue<DragPosition>({
    startX: 0,
    fingerX: 0,
    fingerY: 0,
    gripX: 0,
    gripY: 0,
  });
  const targetIndex = useDerivedValue(() =>
    sourceIndex === null ? null : getDropIndex(sourceIndex, position.get(), scrollX.get(), layout),
  );

  useEdgeScroll(scroll, position, draggedCard !== null);
  useAnimatedReaction(
    () => targetIndex.get(),
    (index, previousIndex) => {
      if (index !== null && previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(playFeedback, 'selection');
      }
    },
  );

  return useMemo(
    () => ({
      draggedCard,
      position,
      targetIndex,
      liftCard(card) {
        playFeedback('impact');
        liftedCardRef.current = card;
        setDraggedCard(card);
      },
      releaseCard(isCompleted) {
        const card = liftedCardRef.current;
        if (!card) {
          return;
        }
        const columnIndex = getDropIndex(
          getSourceIndex(card),
          position.get(),
          scrollX.get(),
          layout,
        );
        const stage = BOARD_STAGES[columnIndex];
        if (isCompleted && stage && stage !== card.stage) {
          playFeedback('success');
          dispatch(moveStage(card, stage));
        }
        liftedCardRef.current = null;
        setDraggedCard(null);
        scrollToColumn(columnIndex, {animated: true});
      },
    }),
    [dispatch, draggedCard, layout, playFeedback, position, scrollToColumn, scrollX, targetIndex],
  );
}
