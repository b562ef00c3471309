import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ActivityItem} from '@core/activity/activityApi';
import type {CommentItem} from '@core/api/generated';
import {useTheme} from '@shared/hooks/useTheme';

import {CommentCard} from './CommentCard';
import {HistoryRow} from './HistoryRow';
import {RecordingSummaryCard} from './RecordingSummaryCard';

interface ActivityRowProps {
  item: ActivityItem;
  onSelectComment: (comment: CommentItem) => void;
}

function ActivityContent({item, onSelectComment}: ActivityRowProps): ReactElement {
  switch (item.kind) {
    case 'comment':
      return <CommentCard comment={item} onOpenMenu={() => onSelectComment(item)} />;
    case 'recording':
      return <RecordingSummaryCard recording={item} />;
    default:
      return <HistoryRow item={item} />;
  }
}

export function ActivityRow(props: ActivityRowProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`pt-3`}>
      <ActivityContent {...props} />
    </View>
  );
}
