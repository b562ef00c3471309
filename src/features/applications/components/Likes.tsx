import compact from 'lodash-es/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {useLike} from '@core/likes/useLike';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useFund} from '@core/session/useFund';
import {AppText, AvatarStack, Card, Icon, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface LikeProps {
  card: ApplicationCard;
}

export function LikeButton({card}: LikeProps): ReactElement {
  const {t} = useTranslation('applications');
  const {isLiked, toggleLike} = useLike(card);
  return (
    <IconButton
      icon="heart"
      label={t(isLiked ? 'likes.unlike' : 'likes.like')}
      variant={isLiked ? 'destructive' : 'secondary'}
      onPress={toggleLike}
    />
  );
}

export function LikeSummary({card}: LikeProps): ReactElement | null {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const user = useCurrentUser();
  const members = useFund()?.members ?? [];
  const {likerIds} = useLike(card);
  const likers = compact(likerIds.map(likerId => members.find(({id}) => id === likerId)));
  if (likers.length === 0) {
    return null;
  }
  const names = likers.map(({id, name}) => (id === user.id ? t('likes.you') : name)).join(', ');
  return (
    <Card style={tw`flex-row items-center gap-3 py-2.5`}>
      <Icon name="heart" size={18} color="danger" />
      <AppText variant="caption" numberOfLines={2} style={tw`flex-1`}>
        {t('likes.summary', {names})}
      </AppText>
      <AvatarStack people={likers} />
    </Card>
  );
}
