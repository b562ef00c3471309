import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {useLike} from '@core/likes/useLike';
import {CommentsSheet} from '@features/applications';
import {AppText, Icon, Touchable} from '@shared/components';
import type {ColorName} from '@shared/constants/theme.config';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

interface ReactionCountProps {
  count: number;
  color: ColorName;
}

/** A zero is invisible but keeps its space, so that the first reaction does not move the icon. */
function ReactionCount({count, color}: ReactionCountProps): ReactElement {
  const {tw} = useTheme();
  return (
    <AppText variant="caption" weight="semibold" color={color} style={count === 0 && tw`opacity-0`}>
      {count}
    </AppText>
  );
}

interface ReactionButtonsProps {
  card: ApplicationCard;
}

/** Like and Comments, for a parent that lays them out in a row or a column. */
export function ReactionButtons({card}: ReactionButtonsProps): ReactElement {
  const {t} = useTranslation('feed');
  const {tw} = useTheme();
  const {isLiked, likeCount, toggleLike} = useLike(card);
  const {isOpen, onOpen, onClose} = useDisclosure();
  const buttonStyle = tw`min-h-14 w-12 items-center justify-center gap-0.5`;
  return (
    <>
      <Touchable
        aria-label={t('like', {count: likeCount})}
        aria-selected={isLiked}
        onPress={toggleLike}
        style={buttonStyle}>
        <Icon name="heart" size={27} color={isLiked ? 'danger' : 'text'} />
        <ReactionCount count={likeCount} color={isLiked ? 'danger' : 'text'} />
      </Touchable>
      <Touchable
        aria-label={t('comment', {count: card.commentCount})}
        onPress={onOpen}
        style={buttonStyle}>
        <Icon name="message-circle" size={27} />
        <ReactionCount count={card.commentCount} color="text" />
      </Touchable>
      <CommentsSheet applicationId={card.id} isOpen={isOpen} onClose={onClose} />
    </>
  );
}
