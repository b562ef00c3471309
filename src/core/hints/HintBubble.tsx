import clamp from 'lodash-es/clamp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutRectangle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {AppText, Touchable} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useAnnouncement} from '@shared/hooks/useAnnouncement';
import {useTheme} from '@shared/hooks/useTheme';

import {useAppDispatch} from '../store/hooks';
import {dismissHint} from './seenHints';

const BUBBLE_WIDTH = 272;
const PAGE_MARGIN = 16;
const ANCHOR_GAP = 14;
const ARROW_SIZE = 14;

export type HintSide = 'above' | 'below';

export interface AnchoredHint {
  id: string;
  title: string;
  body: string;
  side: HintSide | undefined;
  anchor: LayoutRectangle;
}

interface HintBubbleProps {
  hint: AnchoredHint;
}

export function HintBubble({
  hint: {id, title, body, side, anchor},
}: HintBubbleProps): ReactElement | null {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const frame = useSafeAreaFrame();
  useAnnouncement(`${title}. ${body}`);

  const anchorCenterY = anchor.y + anchor.height / 2;
  // The hint waits until its control is scrolled into view.
  if (anchorCenterY < 0 || anchorCenterY > frame.height) {
    return null;
  }
  const anchorCenterX = anchor.x + anchor.width / 2;
  const left = clamp(
    anchorCenterX - BUBBLE_WIDTH / 2,
    PAGE_MARGIN,
    frame.width - BUBBLE_WIDTH - PAGE_MARGIN,
  );
  const isBelowAnchor = side ? side === 'below' : anchorCenterY < frame.height / 2;
  const position = isBelowAnchor
    ? {top: anchor.y + anchor.height + ANCHOR_GAP}
    : {bottom: frame.height - anchor.y + ANCHOR_GAP};

  return (
    <Animated.View
      entering={FadeIn}
      role="tooltip"
      style={[
        tw`absolute gap-1 rounded-[18px] bg-overlay px-4 pt-4`,
        ELEVATIONS.high,
        {...position, left, width: BUBBLE_WIDTH},
      ]}>
      <View
        style={[
          tw.style(
            'absolute rotate-45 rounded-sm bg-overlay',
            isBelowAnchor ? '-top-1.5' : '-bottom-1.5',
          ),
          {left: anchorCenterX - left - ARROW_SIZE / 2, width: ARROW_SIZE, height: ARROW_SIZE},
        ]}
      />
      <AppText weight="semibold" color="onFill">
        {title}
      </AppText>
      <AppText variant="caption" color="overlaySecondary">
        {body}
      </AppText>
      <Touchable
        onPress={() => dispatch(dismissHint(id))}
        style={tw`-mt-1 min-h-11 justify-center self-end pl-6`}>
        <AppText variant="caption" weight="semibold" color="overlayAction">
          {t('actions.gotIt')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}
