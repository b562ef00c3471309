import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {PitchPlayback} from '@core/api/generated';
import {AppText, IconButton} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDuration} from '@shared/utils/dates';

import {PitchVideo, VIDEO_ASPECT_RATIO} from './PitchVideo';
import {PlaybackBar} from './PlaybackBar';

// The header, the source card, two buttons and the tab bar.
const SURROUNDING_HEIGHT = 436;
const MIN_PLAYER_HEIGHT = 290;

export function usePreviewSize(): {width: number; height: number} {
  const height = Math.max(useWindowDimensions().height - SURROUNDING_HEIGHT, MIN_PLAYER_HEIGHT);
  return {width: height * VIDEO_ASPECT_RATIO, height};
}

interface PreviewPlayerProps {
  playback: PitchPlayback;
}

export function PreviewPlayer({playback}: PreviewPlayerProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const size = usePreviewSize();
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(true);
  const [positionSec, setPositionSec] = useState(0);

  return (
    <View style={[tw`mb-1 self-center overflow-hidden rounded-[22px]`, ELEVATIONS.high]}>
      <PitchVideo
        playback={playback}
        size={size}
        isPaused={isPaused}
        isMuted={isMuted}
        onPositionChange={setPositionSec}
      />
      <IconButton
        variant="plain"
        color="onFill"
        icon={isMuted ? 'volume-x' : 'volume-2'}
        label={t(isMuted ? 'video.unmute' : 'video.mute')}
        onPress={() => setIsMuted(!isMuted)}
        style={tw`absolute right-1 top-1`}
      />
      <View style={tw`absolute inset-x-0 bottom-0 flex-row items-center pr-3.5`}>
        <IconButton
          variant="plain"
          color="onFill"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'video.play' : 'video.pause')}
          onPress={() => setIsPaused(!isPaused)}
        />
        <PlaybackBar progress={positionSec / playback.durationSec} style={tw`mr-2.5 flex-1`} />
        <AppText variant="caption" weight="medium" color="onFill" isTabular>
          {formatDuration(playback.durationSec)}
        </AppText>
      </View>
    </View>
  );
}
