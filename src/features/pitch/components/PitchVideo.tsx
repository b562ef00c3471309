import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';
import Video from 'react-native-video';

import type {PitchPlayback} from '@core/api/generated';
import {selectIsRecordingMeeting} from '@core/audio/selectors';
import {selectIsForeground} from '@core/connection/connectionSlice';
import {useAppSelector} from '@core/store/hooks';
import {AppText, Button} from '@shared/components';
import {useMediaUrl} from '@shared/hooks/useMediaUrl';
import {useTheme} from '@shared/hooks/useTheme';

export const VIDEO_ASPECT_RATIO = 9 / 16;
// A tall screen crops the video's sides, and its text has a narrower margin on the left.
const LEFT_CROP_SHARE = 0.4;

interface PitchVideoProps {
  playback: PitchPlayback;
  /** The video covers an area of this size and is cropped to it. */
  size: {width: number; height: number};
  /** When false, only the poster is drawn. */
  hasPlayer?: boolean;
  isPaused: boolean;
  isMuted: boolean;
  onPositionChange: (positionSec: number) => void;
  /** Drawn over the video and under its error message. */
  children?: ReactElement;
}

/** Loops a pitch while its screen and the app are in front. */
export function PitchVideo({
  playback,
  size,
  hasPlayer = true,
  isPaused,
  isMuted,
  onPositionChange,
  children,
}: PitchVideoProps): ReactElement {
  const {t} = useTranslation(['pitch', 'common']);
  const {colors, tw} = useTheme();
  const resolveMediaUrl = useMediaUrl();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isRecordingMeeting = useAppSelector(selectIsRecordingMeeting);
  // On iOS, even a paused player resets the audio session to playback, which ends any recording.
  const isPlayerMounted = hasPlayer && isFocused && !isRecordingMeeting;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const posterSource = {uri: resolveMediaUrl(playback.posterUrl)};
  const width = Math.max(size.width, size.height * VIDEO_ASPECT_RATIO);
  const left = (width - size.width) * (0.5 - LEFT_CROP_SHARE);
  const messageStyle = tw`absolute max-w-[86%] gap-3 rounded-[18px] bg-overlay p-4`;
  const shouldPlay = isPlayerMounted && !isPaused && isForeground;

  if (!isPlayerMounted && status !== 'loading') {
    setStatus('loading');
  }

  return (
    <View style={[tw`items-center justify-center overflow-hidden bg-overlay`, size]}>
      <View style={{left, width, height: width / VIDEO_ASPECT_RATIO}}>
        <Image source={posterSource} style={tw`absolute inset-0`} />
        {isPlayerMounted && status !== 'failed' && (
          <Video
            source={{uri: resolveMediaUrl(playback.playlistUrl)}}
            poster={{source: posterSource}}
            repeat
            muted={isMuted}
            paused={!shouldPlay || status === 'loading'}
            resizeMode="cover"
            ignoreSilentSwitch="ignore"
            mixWithOthers={isMuted ? 'mix' : 'duck'}
            disableFocus={isMuted}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            onProgress={({currentTime}) => onPositionChange(currentTime)}
            style={tw`absolute inset-0`}
          />
        )}
      </View>
      {children}
      {shouldPlay && status === 'loading' && (
        <ActivityIndicator color={colors.onFill} style={tw`absolute`} />
      )}
      {isRecordingMeeting && (
        <AppText weight="medium" color="onFill" style={[messageStyle, tw`text-center`]}>
          {t('video.blockedByRecording')}
        </AppText>
      )}
      {status === 'failed' && (
        <View role="alert" style={messageStyle}>
          <AppText weight="medium" color="onFill" style={tw`text-center`}>
            {t('video.failed')}
          </AppText>
          <Button
            isCompact
            label={t('common:actions.retry')}
            onPress={() => setStatus('loading')}
          />
        </View>
      )}
    </View>
  );
}
