import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDeleteNewsPostMutation, type NewsFeedItem} from '@core/api/generated';
import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, IconButton, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {useIsCompact} from '../hooks/useIsCompact';
import type {SlideLayout} from '../types';
import {AuthorLine} from './AuthorLine';
import {TextSlide} from './TextSlide';

interface NewsSlideProps {
  post: NewsFeedItem;
  layout: SlideLayout;
  onNext?: () => void;
}

export function NewsSlide({post, layout, onNext}: NewsSlideProps): ReactElement {
  const {t} = useTranslation(['feed', 'common']);
  const {tw} = useTheme();
  const {showToast} = useToast();
  const openUrl = useOpenUrl();
  const confirmRemoval = useConfirmedRemoval();
  const isCompact = useIsCompact(layout);
  const canDelete = isInAudience(useCurrentUser(), 'leadership');
  const {isOpen, onOpen, onClose} = useDisclosure();
  const [deletePost, {isLoading: isDeleting}] = useDeleteNewsPostMutation();
  const {linkUrl} = post;

  function confirmDeletion(): Promise<void> {
    return confirmRemoval({
      title: t('news.deleteTitle'),
      message: t('news.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      async onConfirm() {
        await deletePost({postId: post.id}).unwrap();
        showToast(t('news.deleted'));
      },
    });
  }

  return (
    <TextSlide
      layout={layout}
      color="primaryDeep"
      icon="newspaper"
      label={t('news.badge')}
      createdAt={post.createdAt}
      onNext={onNext}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={isCompact ? 3 : 4}
        style={!isCompact && tw`text-[36px] leading-[41px]`}>
        {post.title}
      </AppText>
      <AppText
        color="overlaySecondary"
        numberOfLines={isCompact ? 4 : 8}
        style={tw`text-[17px] leading-[25px]`}>
        {post.text}
      </AppText>
      <AuthorLine authorId={post.authorId} />
      <View style={tw`mt-2 flex-row items-center gap-2`}>
        <Button isCompact variant="secondary" label={t('news.open')} onPress={onOpen} />
        {linkUrl ? (
          <Button
            isCompact
            icon="external-link"
            label={t('news.openLink')}
            onPress={() => openUrl(linkUrl)}
            style={tw`shrink`}
          />
        ) : null}
        {canDelete && (
          <IconButton
            variant="danger"
            icon="trash-2"
            label={t('news.delete')}
            disabled={isDeleting}
            onPress={confirmDeletion}
            style={tw`ml-auto`}
          />
        )}
      </View>
      <Sheet isOpen={isOpen} onClose={onClose} title={post.title}>
        <AppText selectable>{post.text}</AppText>
      </Sheet>
    </TextSlide>
  );
}
