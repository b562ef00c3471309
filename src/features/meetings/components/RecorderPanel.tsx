import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RecorderSession} from '@core/audio/recorderSlice';
import {AppText, Badge} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {describeRecorderStatus} from '../services/recorderStatus';
import {formatTimestamp} from '../services/recordingText';
import {LiveWaveform} from './LiveWaveform';

export function RecorderPanel({session}: {session: RecorderSession | undefined}): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const {guidanceKey, ...badgeProps} = describeRecorderStatus(session);

  return (
    <>
      <View style={tw`items-center`}>
        <AppText
          role="timer"
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={1}
          style={tw`text-[68px] leading-[78px] tracking-[-2px]`}>
          {formatTimestamp(session?.elapsedSec ?? 0)}
        </AppText>
        <Badge {...badgeProps} />
      </View>
      <LiveWaveform key={session?.id} isRecording={session?.status === 'recording'} />
      <AppText
        variant="caption"
        color={guidanceKey === 'ending' ? 'warning' : 'secondary'}
        style={tw`min-h-9 max-w-70 text-center`}>
        {t(`recorder.guidance.${guidanceKey}`)}
      </AppText>
    </>
  );
}
