import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CommentItem} from '@core/api/generated';
import {operationRetried} from '@core/offlineQueue/queueSlice';
import {selectSyncState} from '@core/offlineQueue/syncState';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useMember} from '@core/session/useFund';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {AppText, Avatar, Button, Card, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {splitAtMentions} from '../services/mentions';
import {selectCommentOperations} from '../services/pendingComments';

function CommentText({text, mentions}: Pick<CommentItem, 'text' | 'mentions'>): ReactElement {
  return (
    <AppText selectable>
      {splitAtMentions(text, mentions).map((segment, index) =>
        mentions.includes(segment) ? (
          <AppText key={index} weight="semibold" color="primary">
            {segment}
          </AppText>
        ) : (
          segment
        ),
      )}
    </AppText>
  );
}

interface CommentCardProps {
  comment: CommentItem;
  onOpenMenu: () => void;
}

export function CommentCard({comment, onOpenMenu}: CommentCardProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const isOwn = useCurrentUser().id === comment.authorId;
  const author = useMember(comment.authorId) ?? {name: t('common:unknownColleague')};
  const operation = useAppSelector(state => selectCommentOperations(state, comment.id)[0]);
  const syncState = useAppSelector(state => selectSyncState(state, operation));
  const status = syncState
    ? t(`comments.${syncState}`)
    : joinDetails(formatTimeAgo(comment.createdAt), comment.editedAt && t('comments.edited'));

  return (
    <Card style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar person={author} size={32} />
        <View style={tw`flex-1`}>
          <AppText variant="caption" weight="semibold" numberOfLines={1}>
            {author.name}
          </AppText>
          <AppText variant="label" color={operation?.hasFailed ? 'danger' : 'secondary'}>
            {status}
          </AppText>
        </View>
        {isOwn && (
          <IconButton
            variant="plain"
            icon="ellipsis"
            color="secondary"
            label={t('comments.menu')}
            onPress={onOpenMenu}
            style={tw`-my-2 -mr-3`}
          />
        )}
      </View>
      <CommentText text={comment.text} mentions={comment.mentions} />
      {operation?.hasFailed && (
        <Button
          isCompact
          variant="tinted"
          label={t('common:actions.retry')}
          onPress={() => dispatch(operationRetried(operation.id))}
        />
      )}
    </Card>
  );
}
