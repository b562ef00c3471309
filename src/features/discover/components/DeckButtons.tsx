import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {useLike} from '@core/likes/useLike';
import {Button, CountBadge, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {DecideCard} from '../hooks/useDecideCard';

interface DeckButtonsProps {
  card: ApplicationCard;
  onDecide: DecideCard;
}

export function DeckButtons({card, onDecide}: DeckButtonsProps): ReactElement {
  const {t} = useTranslation('discover');
  const {tw} = useTheme();
  const {isLiked, likeCount, toggleLike} = useLike(card);
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Button
        variant="danger"
        icon="x"
        label={t('pass')}
        onPress={() => onDecide(card, 'passed')}
        style={tw`flex-1`}
      />
      <View>
        <IconButton
          icon="heart"
          size={50}
          label={t(isLiked ? 'unlike' : 'like')}
          variant={isLiked ? 'destructive' : 'secondary'}
          onPress={toggleLike}
        />
        <View style={tw`pointer-events-none absolute -right-1 -top-0.5`}>
          <CountBadge count={likeCount} />
        </View>
      </View>
      <Button
        icon="check"
        label={t('take')}
        onPress={() => onDecide(card, 'in_review')}
        style={tw`flex-1`}
      />
    </View>
  );
}
