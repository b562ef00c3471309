import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useMeasuredHeight} from '@shared/hooks/useMeasuredHeight';
import {useTheme} from '@shared/hooks/useTheme';

import type {DecideCard} from '../hooks/useDecideCard';
import type {CardLayer} from '../services/deckState';
import {SwipeCard} from './SwipeCard';

// Used for the first frame only, until the stack has been measured.
const ESTIMATED_SHARE_OF_WINDOW_HEIGHT = 0.6;

interface CardStackProps {
  layers: CardLayer[];
  onDecide: DecideCard;
}

export function CardStack({layers, onDecide}: CardStackProps): ReactElement {
  const {tw} = useTheme();
  const windowHeight = useWindowDimensions().height;
  const [height, measureStack] = useMeasuredHeight(windowHeight * ESTIMATED_SHARE_OF_WINDOW_HEIGHT);
  return (
    <View pointerEvents="box-none" onLayout={measureStack} style={tw`z-10 mx-4 mb-2 flex-1`}>
      {layers.some(({position}) => position === 'next') && (
        <View
          style={tw`absolute inset-x-4 -bottom-2 h-16 rounded-[22px] border border-border bg-surface opacity-70`}
        />
      )}
      {layers.map(layer => (
        <SwipeCard key={layer.card.id} {...layer} height={height} onDecide={onDecide} />
      ))}
    </View>
  );
}
