import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ActivityFeedItem} from '@core/api/generated';
import {useCurrentCard} from '@core/applications/useCurrentCard';
import {useLike} from '@core/likes/useLike';
import {useFund} from '@core/session/useFund';
import {AppText, AvatarStack, Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';

import {useIsCompact} from '../hooks/useIsCompact';
import {useLatestComments} from '../hooks/useLatestComments';
import type {SlideLayout} from '../types';
import {ApplicationLink} from './ApplicationLink';
import {AuthorLine} from './AuthorLine';
import {ReactionButtons} from './ReactionButtons';
import {TextSlide} from './TextSlide';

interface ActivitySlideProps {
  activity: ActivityFeedItem;
  layout: SlideLayout;
  onNext?: () => void;
}

export function ActivitySlide({activity, layout, onNext}: ActivitySlideProps): ReactElement {
  const {t} = useTranslation('feed');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact(layout);
  const card = useCurrentCard(activity.application);
  const {likerIds} = useLike(card);
  const likers = useFund()?.members.filter(({id}) => likerIds.includes(id)) ?? [];
  const latestComments = useLatestComments(activity);
  const comments = isCompact ? latestComments.slice(0, 1) : latestComments;

  return (
    <TextSlide
      layout={layout}
      color="accentTint"
      icon="users"
      label={t('activity.badge')}
      createdAt={activity.createdAt}
      onNext={onNext}>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={2}>
        {t(comments.length > 0 ? 'activity.discussed' : 'activity.liked', {name: card.name})}
      </AppText>
      <View style={tw`gap-3 rounded-[22px] border border-on-fill/10 bg-on-fill/10 p-3.5`}>
        <ApplicationLink card={card} />
        {comments.length === 0 && (
          <AppText numberOfLines={isCompact ? 3 : 6}>{card.summary}</AppText>
        )}
        {likers[0] && (
          <View style={tw`flex-row items-center gap-2`}>
            <AvatarStack people={likers} />
            <AppText
              variant="caption"
              color="overlaySecondary"
              numberOfLines={1}
              style={tw`flex-1`}>
              {t('activity.likedBy', {name: likers[0].name, count: likers.length - 1})}
            </AppText>
          </View>
        )}
      </View>
      {comments.map(comment => (
        <View
          key={comment.id}
          style={tw`shrink gap-1.5 overflow-hidden rounded-[18px] rounded-tl-md bg-on-fill/5 p-3`}>
          <AuthorLine authorId={comment.authorId} detail={formatTimeAgo(comment.createdAt)} />
          <AppText numberOfLines={isCompact ? 2 : 3}>{comment.text}</AppText>
        </View>
      ))}
      <View style={tw`flex-row items-center gap-2`}>
        <Button
          label={t('activity.open')}
          onPress={() => navigation.navigate('Application', {applicationId: card.id})}
          style={tw`mr-1 flex-1`}
        />
        <ReactionButtons card={card} />
      </View>
    </TextSlide>
  );
}
