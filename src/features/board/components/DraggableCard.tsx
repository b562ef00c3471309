import {memo, useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {ApplicationCard} from '@core/api/generated';
import {useOpenApplication} from '@core/applications/useOpenApplication';
import {IconButton} from '@shared/components';
import {TapTarget} from '@shared/components/TapTarget';
import {useRequiredContext} from '@shared/hooks/useRequiredContext';
import {useTheme} from '@shared/hooks/useTheme';

import {BoardDragContext} from '../hooks/useBoardDrag';
import {BoardCard, type BoardCardProps} from './BoardCard';

const LONG_PRESS_DURATION_MS = 300;

interface DraggableCardProps extends BoardCardProps {
  onMove: (card: ApplicationCard) => void;
}

function DraggableCardView({card, nextMeetingTime, onMove}: DraggableCardProps): ReactElement {
  const {t} = useTranslation('board');
  const {tw} = useTheme();
  const openApplication = useOpenApplication(card.id);
  const {draggedCard, position, liftCard, releaseCard} = useRequiredContext(
    BoardDragContext,
    'BoardDragContext',
  );
  const isDragged = draggedCard?.id === card.id;
  const isGestureActive = useSharedValue(false);

  const handleLift = (): void => liftCard(card);

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${card.id}`)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({absoluteX, absoluteY, x, y}) => {
      isGestureActive.set(true);
      position.set({startX: absoluteX, fingerX: absoluteX, fingerY: absoluteY, gripX: x, gripY: y});
      scheduleOnRN(handleLift);
    })
    .onUpdate(({absoluteX, absoluteY}) => {
      position.set({...position.get(), fingerX: absoluteX, fingerY: absoluteY});
    })
    .onEnd((_event, isCompleted) => {
      isGestureActive.set(false);
      scheduleOnRN(releaseCard, isCompleted);
    });

  // A colleague's move can unmount the row, whose gesture then never reports its end.
  const cancelDrag = useEffectEvent(() => {
    if (isGestureActive.get()) {
      releaseCard(false);
    }
  });
  useEffect(() => () => cancelDrag(), []);

  return (
    <View style={tw`mb-2`}>
      {isDragged && (
        <View
          style={tw`absolute inset-0 rounded-[18px] border-[1.5px] border-dashed border-secondary/40`}
        />
      )}
      {/* A flattened view that gains opacity re-parents its children, which can end the drag. */}
      <View collapsable={false} style={isDragged && tw`opacity-0`}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <TapTarget onPress={openApplication}>
              <BoardCard card={card} nextMeetingTime={nextMeetingTime} />
            </TapTarget>
          </View>
        </GestureDetector>
        <IconButton
          icon="arrow-right-left"
          label={t('move', {name: card.name})}
          variant="plain"
          color="secondary"
          size={36}
          hitSlop={4}
          onPress={() => onMove(card)}
          style={tw`absolute bottom-2 right-12 bg-surface`}
        />
      </View>
    </View>
  );
}

export const DraggableCard = memo(DraggableCardView);
