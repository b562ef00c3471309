import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

import type {FeedItem} from '../types';

interface NewItemsButtonProps {
  newestItem: FeedItem | undefined;
  isAtTop: boolean;
  top: number;
  onPress: () => void;
}

/** Shown when the top of the feed is newer than it was when the user last saw it. */
export function NewItemsButton({
  newestItem,
  isAtTop,
  top,
  onPress,
}: NewItemsButtonProps): ReactElement | null {
  const {t} = useTranslation('feed');
  const {tw} = useTheme();
  const newestTime = newestItem ? Date.parse(newestItem.createdAt) : 0;
  const [seenTime, setSeenTime] = useState(newestTime);

  if (newestTime <= seenTime) {
    return null;
  }
  if (isAtTop) {
    setSeenTime(newestTime);
  }
  return (
    <Button
      isCompact
      icon="arrow-up"
      label={t('newItems')}
      onPress={onPress}
      style={[tw`absolute mt-1 self-center`, ELEVATIONS.high, {top}]}
    />
  );
}
