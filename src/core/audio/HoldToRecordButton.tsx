import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Icon} from '@shared/components';
import {Waveform} from '@shared/components/Waveform';
import {useTheme} from '@shared/hooks/useTheme';
import type {MeterReading} from '@shared/types/platform/audio';
import {formatDuration} from '@shared/utils/dates';

import {useVoiceNoteRecorder, type RecordedVoiceNote} from './useVoiceNoteRecorder';

const CANCEL_DISTANCE = 90;
const HELD_STYLE = {transform: [{scale: 1.2}]};

interface HoldToRecordButtonProps {
  /** The receiver owns `file` and deletes it when it is no longer needed. */
  onRecorded: (voiceNote: RecordedVoiceNote) => void;
  disabled?: boolean;
}

function VoiceNoteMeter({readings}: {readings: MeterReading[]}): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  return (
    <View style={tw`absolute inset-0 flex-row items-center gap-2 bg-surface pl-2 pr-15`}>
      <View style={tw`size-2.5 rounded-full bg-danger-fill`} />
      <AppText weight="semibold" isTabular>
        {formatDuration(readings.at(-1)?.positionSec ?? 0)}
      </AppText>
      <Waveform isLive levels={readings.map(({level}) => level)} />
      <Icon name="chevron-left" size={16} color="secondary" />
      <AppText variant="caption" color="secondary">
        {t('voiceNote.slideToCancel')}
      </AppText>
    </View>
  );
}

/** The last child of a composer row; while it is held, a meter covers the rest of that row. */
export function HoldToRecordButton({
  onRecorded,
  disabled = false,
}: HoldToRecordButtonProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const {readings, startRecording, endRecording} = useVoiceNoteRecorder(onRecorded);
  const touchStartX = useRef(0);

  function handleAccessibilityAction(actionName: string): void {
    if (actionName === 'cancel') {
      endRecording('cancel');
    } else if (readings) {
      endRecording('send');
    } else if (!disabled) {
      startRecording();
    }
  }

  return (
    <>
      {readings && <VoiceNoteMeter readings={readings} />}
      <View
        accessible
        role="button"
        aria-label={t(readings ? 'voiceNote.send' : 'voiceNote.record')}
        aria-disabled={disabled}
        accessibilityActions={[{name: 'activate'}, {name: 'cancel', label: t('voiceNote.cancel')}]}
        onAccessibilityAction={({nativeEvent}) => handleAccessibilityAction(nativeEvent.actionName)}
        onStartShouldSetResponder={() => !disabled}
        onResponderTerminationRequest={() => false}
        onResponderGrant={({nativeEvent}) => {
          touchStartX.current = nativeEvent.pageX;
          startRecording();
        }}
        onResponderMove={({nativeEvent}) => {
          if (touchStartX.current - nativeEvent.pageX > CANCEL_DISTANCE) {
            endRecording('cancel');
          }
        }}
        onResponderRelease={() => endRecording('send')}
        onResponderTerminate={() => endRecording('cancel')}
        style={[
          tw`size-11 items-center justify-center rounded-full bg-primary-fill`,
          readings && [tw`bg-danger-fill`, HELD_STYLE],
          disabled && tw`opacity-40`,
        ]}>
        <Icon name="mic" color="onFill" />
      </View>
    </>
  );
}
