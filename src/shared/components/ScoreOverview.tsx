import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useScaledWindowWidth} from '../hooks/useScaledWindowWidth';
import {useTheme} from '../hooks/useTheme';
import type {ScoreCategory} from '../utils/scores';
import {ScoreBars} from './ScoreBars';
import {ScoreRing} from './ScoreRing';

// Scaled window widths. Below each, the ring gives way to the bars' labels.
const MIN_LARGE_RING_WIDTH = 380;
const MIN_ROW_LAYOUT_WIDTH = 350;

interface ScoreOverviewProps {
  application: {
    scoreTotal: number;
    scores: Record<ScoreCategory, number>;
    missingCategories: ScoreCategory[];
  };
}

/** The animated ring with the six category bars. */
export function ScoreOverview({application}: ScoreOverviewProps): ReactElement {
  const {tw} = useTheme();
  const width = useScaledWindowWidth();
  const isRow = width >= MIN_ROW_LAYOUT_WIDTH;
  const hasSmallRing = isRow && width < MIN_LARGE_RING_WIDTH;
  const {scoreTotal, scores, missingCategories} = application;
  return (
    <View style={tw.style('items-center gap-3.5', isRow && 'flex-row')}>
      <ScoreRing isAnimated score={scoreTotal} size={hasSmallRing ? 76 : 100} />
      <View style={isRow ? tw`flex-1` : tw`self-stretch`}>
        <ScoreBars scores={scores} missingCategories={missingCategories} columnCount={2} />
      </View>
    </View>
  );
}
