import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import type {MessageVoice} from '@core/api/generated';
import {useVoiceNotePlayback} from '@core/audio/useVoiceNotePlayback';
import {AppText, Touchable} from '@shared/components';
import {PlaybackIcon} from '@shared/components/PlaybackIcon';
import {Waveform} from '@shared/components/Waveform';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDuration} from '@shared/utils/dates';

const OWN_COLORS = {
  button: 'onFill',
  icon: 'primaryFill',
  played: 'onFill',
  track: 'overlayAction',
  time: 'onFill',
} as const;
const RECEIVED_COLORS = {
  button: 'primaryFill',
  icon: 'onFill',
  played: 'primary',
  track: 'primarySoft',
  time: 'secondary',
} as const;

interface VoiceNoteContentProps {
  voice: MessageVoice;
  isOwn: boolean;
}

export function VoiceNoteContent({voice, isOwn}: VoiceNoteContentProps): ReactElement {
  const {t} = useTranslation('chats');
  const {colors, tw} = useTheme();
  const {status, positionSec, togglePlayback} = useVoiceNotePlayback(voice.url);
  const {button, icon, played, track, time} = isOwn ? OWN_COLORS : RECEIVED_COLORS;
  const durationSec = Math.max(voice.durationSec, 1);
  const action = status === 'playing' ? 'pause' : 'play';

  return (
    <Touchable
      aria-label={t(action, {duration: formatDuration(durationSec)})}
      onPress={togglePlayback}
      style={tw`w-64 flex-row items-center gap-2.5 py-2.5 pl-3 pr-3.5`}>
      <View
        style={[
          tw`size-9 items-center justify-center rounded-full`,
          {backgroundColor: colors[button]},
        ]}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors[icon]} />
        ) : (
          <PlaybackIcon name={action} size={17} color={icon} />
        )}
      </View>
      <Waveform
        levels={voice.levels}
        progress={positionSec / durationSec}
        color={played}
        trackColor={track}
      />
      <AppText variant="caption" color={time} isTabular>
        {formatDuration(status === 'idle' ? durationSec : positionSec)}
      </AppText>
    </Touchable>
  );
}
