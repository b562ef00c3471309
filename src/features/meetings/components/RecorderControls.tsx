import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RecorderSession} from '@core/audio/recorderSlice';
import {Icon, IconButton, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const SIDE_BUTTON_SIZE = 60;

interface RecorderControlsProps {
  status: RecorderSession['status'] | 'idle';
  onRecord: () => void;
  onPause: () => void;
  onSave: () => void;
  onDiscard: () => void;
}

export function RecorderControls({
  status,
  onRecord,
  onPause,
  onSave,
  onDiscard,
}: RecorderControlsProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const isIdle = status === 'idle';
  const isRecording = status === 'recording';

  return (
    <View style={tw`flex-row items-center justify-center gap-6`}>
      {!isIdle && (
        <IconButton
          icon="trash-2"
          size={SIDE_BUTTON_SIZE}
          label={t('recorder.discard')}
          onPress={onDiscard}
        />
      )}
      <Touchable
        aria-label={t(isIdle ? 'recorder.start' : 'recorder.stop')}
        onPress={isIdle ? onRecord : onSave}
        style={tw`rounded-full bg-danger-tint p-2`}>
        <View style={tw`size-21 items-center justify-center rounded-full bg-danger-fill`}>
          {isIdle ? (
            <Icon name="mic" size={34} color="onFill" />
          ) : (
            <View style={tw`size-7 rounded-lg bg-on-fill`} />
          )}
        </View>
      </Touchable>
      {!isIdle && (
        <IconButton
          icon={isRecording ? 'pause' : 'mic'}
          variant={isRecording ? 'secondary' : 'primary'}
          size={SIDE_BUTTON_SIZE}
          label={t(isRecording ? 'recorder.pause' : 'recorder.resume')}
          // After a kill the elapsed time is not exact, so the two-hour limit could be overrun.
          disabled={status === 'recovered'}
          onPress={isRecording ? onPause : onRecord}
        />
      )}
    </View>
  );
}
