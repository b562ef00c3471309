import {useMemo, type ReactElement} from 'react';
import Video from 'react-native-video';

import {useMediaUrl} from '@shared/hooks/useMediaUrl';
import {useTheme} from '@shared/hooks/useTheme';

import type {RecordingPlayer} from '../hooks/useRecordingPlayer';

interface AudioOutputProps {
  url: string;
  videoProps: NonNullable<RecordingPlayer['videoProps']>;
}

/** Streams with react-native-video, because nitro-sound's iOS player loads a file whole. */
export function AudioOutput({url, videoProps}: AudioOutputProps): ReactElement {
  const {tw} = useTheme();
  const resolveMediaUrl = useMediaUrl();
  const source = useMemo(() => ({uri: resolveMediaUrl(url)}), [resolveMediaUrl, url]);
  return (
    <Video
      {...videoProps}
      source={source}
      playInBackground
      playWhenInactive
      preventsDisplaySleepDuringVideoPlayback={false}
      ignoreSilentSwitch="ignore"
      style={tw`absolute size-0`}
    />
  );
}
