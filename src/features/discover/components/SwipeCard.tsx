import {memo, type ReactElement} from 'react';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {useOpenApplication} from '@core/applications/useOpenApplication';
import {useTheme} from '@shared/hooks/useTheme';

import type {DecideCard} from '../hooks/useDecideCard';
import {useSwipe} from '../hooks/useSwipe';
import type {CardLayer} from '../services/deckState';
import {CardFace} from './CardFace';
import {SwipeStamp} from './SwipeStamp';

interface SwipeCardProps extends CardLayer {
  height: number;
  onDecide: DecideCard;
}

function SwipeCardView({card, position, height, onDecide}: SwipeCardProps): ReactElement {
  const {tw} = useTheme();
  const openApplication = useOpenApplication(card.id);
  const {gesture, offsetX, cardStyle} = useSwipe({
    card,
    position,
    onDecide: stage => onDecide(card, stage),
    onTap: openApplication,
  });
  const isTop = position === 'top';

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isTop}
        pointerEvents={isTop ? 'auto' : 'none'}
        style={[tw`absolute inset-0`, cardStyle]}>
        <CardFace card={card} height={height} onOpen={openApplication} />
        <SwipeStamp decision="take" offsetX={offsetX} />
        <SwipeStamp decision="pass" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

export const SwipeCard = memo(SwipeCardView);
