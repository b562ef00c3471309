import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {AppText} from '@shared/components';
import {useRequiredContext} from '@shared/hooks/useRequiredContext';
import {useTheme} from '@shared/hooks/useTheme';

import {BoardDragContext} from '../hooks/useBoardDrag';
import {BOARD_STAGES, type BoardStage} from '../services/boardLayout';

const FADE_DURATION_MS = 120;

interface DropHighlightProps {
  stage: BoardStage;
}

/** Covers the whole column while releasing the dragged card would move it there. */
export function DropHighlight({stage}: DropHighlightProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {draggedCard, targetIndex} = useRequiredContext(BoardDragContext, 'BoardDragContext');
  const columnIndex = BOARD_STAGES.indexOf(stage);
  const isSource = draggedCard?.stage === stage;
  const fadeStyle = useAnimatedStyle(() => {
    const isTarget = !isSource && targetIndex.get() === columnIndex;
    return {opacity: withTiming(isTarget ? 1 : 0, {duration: FADE_DURATION_MS})};
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        tw`pointer-events-none absolute inset-x-1 inset-y-0 overflow-hidden rounded-t-[18px] border-[1.5px] border-b-0 border-primary bg-primary-tint/85`,
        fadeStyle,
      ]}>
      <AppText
        variant="caption"
        weight="semibold"
        color="primary"
        style={tw`bg-primary-tint px-2 py-1.5`}>
        {draggedCard && t(`stages.${stage}`)}
      </AppText>
    </Animated.View>
  );
}
