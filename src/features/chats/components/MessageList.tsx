import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';

import type {ThreadDetail} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useTheme} from '@shared/hooks/useTheme';

import {useAnchorIndex} from '../hooks/useAnchorIndex';
import {useReadMarks} from '../hooks/useReadMarks';
import type {OlderMessages} from '../hooks/useThreadMessages';
import {buildMessageRows, type MessageRowModel} from '../services/messageRows';
import {isUnsent, type ThreadMessage} from '../services/threadMessages';
import {JumpToLatestButton, JumpToUnreadButton} from './JumpButtons';
import {MessageRow} from './MessageRow';
import {OlderMessagesIndicator} from './OlderMessagesIndicator';

// Within this share of its height from the end, the list follows new messages.
const NEAR_BOTTOM_RATIO = 0.15;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_BOTTOM_RATIO,
};
// About one line of text. A share of the message itself would exclude one that is screens long.
const VIEWABILITY = {viewAreaCoveragePercentThreshold: 3, minimumViewTime: 300};

interface MessageListProps {
  thread: ThreadDetail;
  messages: ThreadMessage[];
  olderMessages: OlderMessages;
  /** The message above which the unread divider is drawn. */
  unreadSequence: number | undefined;
  /** The message that a search found. */
  matchSequence: number | undefined;
}

export function MessageList({
  thread,
  messages,
  olderMessages,
  unreadSequence,
  matchSequence,
}: MessageListProps): ReactElement {
  const {tw} = useTheme();
  const {id: userId} = useCurrentUser();
  const rows = useMemo(() => buildMessageRows(messages, userId), [messages, userId]);
  const listRef = useRef<FlashListRef<MessageRowModel>>(null);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [hasReplied, setHasReplied] = useState(false);
  const [jumpSequence, setJumpSequence] = useState<number>();
  const anchorSequence = jumpSequence ?? matchSequence ?? unreadSequence;
  const anchorIndex = useAnchorIndex(anchorSequence, messages, olderMessages);
  const visibleMessages = messages.filter(({id}) => visibleIds.includes(id));
  const lastUnsentId = messages.filter(isUnsent).at(-1)?.id;

  useReadMarks(thread.id, visibleMessages);
  useEffect(() => {
    if (lastUnsentId) {
      setHasReplied(true);
      listRef.current?.scrollToEnd();
    }
  }, [lastUnsentId]);

  return (
    <>
      <FlashList
        // A new anchor restarts the list there, where a scroll would race with the autoscroll.
        key={anchorIndex === undefined ? 'latest' : anchorSequence}
        ref={listRef}
        data={rows}
        keyExtractor={({message}) => message.id}
        getItemType={({message}) => message.kind}
        renderItem={({item: row}) => (
          <MessageRow
            {...row}
            startsUnread={!hasReplied && row.message.sequence === unreadSequence}
            isMatch={row.message.sequence === matchSequence}
          />
        )}
        ListHeaderComponent={<OlderMessagesIndicator {...olderMessages} />}
        initialScrollIndex={anchorIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={() => olderMessages.loadPage()}
        onStartReachedThreshold={1}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({viewableItems}) =>
          setVisibleIds(viewableItems.map(({key}) => key))
        }
        onScroll={({nativeEvent: {contentSize, contentOffset, layoutMeasurement}}) => {
          const hiddenHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
          setIsScrolledUp(hiddenHeight > layoutMeasurement.height * NEAR_BOTTOM_RATIO);
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`pb-1`}
      />
      <JumpToUnreadButton
        thread={thread}
        firstVisibleSequence={visibleMessages[0]?.sequence}
        onJump={setJumpSequence}
      />
      {isScrolledUp && (
        <JumpToLatestButton
          unreadCount={thread.unreadCount}
          onPress={() => listRef.current?.scrollToEnd({animated: true})}
        />
      )}
    </>
  );
}
