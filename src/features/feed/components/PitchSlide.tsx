import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PublishedPitch} from '@core/api/generated';
import {useCurrentCard} from '@core/applications/useCurrentCard';
import {Hint} from '@core/hints/Hint';
import {PitchVideo, PlaybackBar} from '@features/pitch';
import {Icon, Touchable} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {useTheme} from '@shared/hooks/useTheme';

import type {SlideLayout, SlideNavigation} from '../types';
import {ApplicationLink} from './ApplicationLink';
import {DecisionRow} from './DecisionRow';
import {PauseOverlay} from './PauseOverlay';
import {ReactionButtons} from './ReactionButtons';

interface PitchSlideProps extends SlideNavigation {
  pitch: PublishedPitch;
  layout: SlideLayout;
  isActive: boolean;
  hasPlayer: boolean;
  hasSoundHint?: boolean;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

export function PitchSlide({
  pitch,
  layout,
  isActive,
  hasPlayer,
  hasSoundHint = false,
  isMuted,
  onMutedChange,
  ...slideNavigation
}: PitchSlideProps): ReactElement {
  const {t} = useTranslation(['pitch', 'feed']);
  const {tw} = useTheme();
  const bottom = useBottomInset();
  const card = useCurrentCard(pitch.application);
  const [isPaused, setIsPaused] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  return (
    <View>
      <PitchVideo
        playback={pitch.playback}
        size={layout.size}
        hasPlayer={hasPlayer}
        isPaused={isPaused || !isActive}
        isMuted={isMuted}
        onPositionChange={setPositionSec}>
        <PauseOverlay
          isPaused={isPaused}
          onToggle={() => setIsPaused(!isPaused)}
          {...slideNavigation}
        />
      </PitchVideo>
      <View pointerEvents="box-none" style={[tw`absolute inset-x-4 gap-3 pb-3`, {bottom}]}>
        <View style={tw`-mr-2.5 gap-1.5 self-end`}>
          <ReactionButtons card={card} />
          <Hint
            id="pitchPlayer"
            title={t('feed:hints.pitchPlayer.title')}
            body={t('feed:hints.pitchPlayer.body')}
            isEnabled={hasSoundHint}>
            <Touchable
              aria-label={t(isMuted ? 'video.unmute' : 'video.mute')}
              onPress={() => onMutedChange(!isMuted)}
              style={tw`size-12 items-center justify-center`}>
              <Icon name={isMuted ? 'volume-x' : 'volume-2'} size={27} />
            </Touchable>
          </Hint>
        </View>
        <ApplicationLink card={card} />
        <DecisionRow card={card} hasHint={isActive} />
        <PlaybackBar progress={positionSec / pitch.playback.durationSec} />
      </View>
    </View>
  );
}
