import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CommentItem} from '@core/api/generated';
import {EmptyView, Sheet} from '@shared/components';

import {useActivity} from '../hooks/useActivity';
import {ActivityFooter} from './ActivityFooter';
import {ActivityRow} from './ActivityRow';
import {CommentComposer} from './CommentComposer';
import {CommentMenu} from './CommentMenu';

interface CommentListProps {
  applicationId: string;
}

function CommentList({applicationId}: CommentListProps): ReactElement {
  const {t} = useTranslation('applications');
  const comments = useActivity({applicationId, isCommentsOnly: true});
  const [selectedComment, setSelectedComment] = useState<CommentItem | null>(null);

  if (comments.totalCount === 0) {
    return (
      <EmptyView
        icon="message-square-text"
        title={t('comments.emptyTitle')}
        message={t('comments.emptyMessage')}
      />
    );
  }
  return (
    <View>
      {comments.items.map(item => (
        <ActivityRow key={item.id} item={item} onSelectComment={setSelectedComment} />
      ))}
      <ActivityFooter activity={comments} />
      {selectedComment && (
        <CommentMenu comment={selectedComment} onClose={() => setSelectedComment(null)} />
      )}
    </View>
  );
}

interface CommentsSheetProps extends CommentListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CommentsSheet({applicationId, isOpen, onClose}: CommentsSheetProps): ReactElement {
  const {t} = useTranslation('applications');
  return (
    <Sheet isOpen={isOpen} title={t('comments.title')} onClose={onClose}>
      <CommentComposer applicationId={applicationId} />
      <CommentList applicationId={applicationId} />
    </Sheet>
  );
}
