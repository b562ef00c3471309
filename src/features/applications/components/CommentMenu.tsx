import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CommentItem} from '@core/api/generated';
import {enqueueOperation} from '@core/offlineQueue/queueThunks';
import {useAppDispatch} from '@core/store/hooks';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {ListRow, Sheet} from '@shared/components';

import {deleteComment} from '../services/pendingComments';
import {DraftForm} from './DraftForm';

interface CommentMenuProps {
  comment: CommentItem;
  onClose: () => void;
}

export function CommentMenu({comment, onClose}: CommentMenuProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const dispatch = useAppDispatch();
  const confirmRemoval = useConfirmedRemoval();
  const [isEditing, setIsEditing] = useState(false);
  const {id, applicationId} = comment;

  function saveText(text: string): void {
    dispatch(enqueueOperation({kind: 'updateComment', payload: {id, applicationId, text}}));
    onClose();
  }

  function confirmDeletion(): void {
    onClose();
    confirmRemoval({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      onConfirm: () => dispatch(deleteComment(comment)),
    });
  }

  return (
    <Sheet isOpen title={t(isEditing ? 'comments.edit' : 'comments.own')} onClose={onClose}>
      {isEditing ? (
        <DraftForm
          draftKey={`comment-edit:${id}`}
          initialText={comment.text}
          label={t('comments.own')}
          submitLabel={t('common:actions.save')}
          onSubmit={saveText}
        />
      ) : (
        <View>
          <ListRow
            icon="pencil"
            title={t('comments.edit')}
            trailing={null}
            onPress={() => setIsEditing(true)}
          />
          <ListRow
            isDestructive
            icon="trash-2"
            title={t('comments.delete')}
            trailing={null}
            onPress={confirmDeletion}
          />
        </View>
      )}
    </Sheet>
  );
}
