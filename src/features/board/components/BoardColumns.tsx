import mapValues from 'lodash-es/mapValues';
import {useMemo, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useSharedValue} from 'react-native-reanimated';

import type {ApplicationCard, BoardSummary} from '@core/api/generated';
import type {CardListQuery} from '@core/applications/cardList';
import {useMeetingTimeFormat, useNextMeetings} from '@features/calendar';
import {useTheme} from '@shared/hooks/useTheme';

import {BoardDragContext, useBoardDrag} from '../hooks/useBoardDrag';
import type {BoardScroll} from '../hooks/useBoardScroll';
import {BOARD_PADDING, BOARD_STAGES} from '../services/boardLayout';
import {BoardColumn} from './BoardColumn';
import {DragOverlay} from './DragOverlay';
import {MoveSheet} from './MoveSheet';

interface BoardColumnsProps {
  query: CardListQuery;
  summary: BoardSummary | undefined;
  scroll: BoardScroll;
  /** Drawn over the columns, except during a drag. */
  children: ReactNode;
}

export function BoardColumns({query, summary, scroll, children}: BoardColumnsProps): ReactElement {
  const {tw} = useTheme();
  const {columnWidth, cardWidth} = scroll.layout;
  const drag = useBoardDrag(scroll);
  const containerRef = useRef<View>(null);
  const containerTop = useSharedValue(0);
  const [cardToMove, setCardToMove] = useState<ApplicationCard | null>(null);
  const formatMeetingTime = useMeetingTimeFormat();
  const nextMeetings = useNextMeetings();
  const meetingTimes = useMemo(
    () => mapValues(nextMeetings, meeting => meeting && formatMeetingTime(meeting.startAt)),
    [formatMeetingTime, nextMeetings],
  );

  function measureContainer(): void {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      containerTop.set(pageY),
    );
  }

  return (
    <BoardDragContext value={drag}>
      <View ref={containerRef} collapsable={false} onLayout={measureContainer} style={tw`flex-1`}>
        <Animated.ScrollView
          ref={scroll.scrollRef}
          horizontal
          disableIntervalMomentum
          decelerationRate="fast"
          snapToInterval={columnWidth}
          showsHorizontalScrollIndicator={false}
          onScroll={scroll.onScroll}
          contentContainerStyle={{paddingHorizontal: BOARD_PADDING}}>
          {BOARD_STAGES.map(stage => (
            <BoardColumn
              key={stage}
              stage={stage}
              width={columnWidth}
              query={query}
              summary={summary}
              meetingTimes={meetingTimes}
              onMove={setCardToMove}
            />
          ))}
        </Animated.ScrollView>
        {drag.draggedCard ? (
          <DragOverlay
            card={drag.draggedCard}
            nextMeetingTime={meetingTimes[drag.draggedCard.id]}
            width={cardWidth}
            containerTop={containerTop}
          />
        ) : (
          children
        )}
      </View>
      {cardToMove && <MoveSheet card={cardToMove} onClose={() => setCardToMove(null)} />}
    </BoardDragContext>
  );
}
