import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '@shared/constants/limits.config';
import {usePlatform} from '@shared/hooks/usePlatform';
import type {MeterReading} from '@shared/types/platform/audio';
import type {LocalFile} from '@shared/types/platform/files';
import {resampleLevels} from '@shared/utils/audioLevels';
import {createId} from '@shared/utils/ids';

import {useAppSelector} from '../store/hooks';
import {useToast} from '../toasts/useToast';
import {selectIsRecordingMeeting} from './selectors';
import {useMicrophonePermission} from './useMicrophonePermission';

const MIN_DURATION_SEC = 0.5;
const LEVEL_COUNT = 40;

export interface RecordedVoiceNote {
  file: LocalFile;
  durationSec: number;
  levels: number[];
}

type Outcome = 'send' | 'cancel';

interface VoiceNoteRecorder {
  /** Null unless the microphone is on. */
  readings: MeterReading[] | null;
  startRecording: () => Promise<void>;
  endRecording: (outcome: Outcome) => void;
}

export function useVoiceNoteRecorder(
  onRecorded: (voiceNote: RecordedVoiceNote) => void,
): VoiceNoteRecorder {
  const {t} = useTranslation('meetings');
  const {files, haptics, recorder, voiceNotePlayer} = usePlatform();
  const {showToast} = useToast();
  const requestPermission = useMicrophonePermission();
  const isRecordingMeeting = useAppSelector(selectIsRecordingMeeting);
  const [readings, setReadings] = useState<MeterReading[] | null>(null);
  const resolveOutcome = useRef<((outcome: Outcome) => void) | null>(null);
  const isBusy = useRef(false);

  function endRecording(outcome: Outcome): void {
    resolveOutcome.current?.(outcome);
    resolveOutcome.current = null;
  }

  const cancelRecording = useEffectEvent(() => endRecording('cancel'));
  useEffect(() => () => cancelRecording(), []);

  async function recordSegment(id: string, outcome: Promise<Outcome>): Promise<MeterReading[]> {
    let allReadings: MeterReading[] = [];
    await voiceNotePlayer.stopPlayback();
    haptics.playFeedback('impact');
    await recorder.startSegment(id);
    setReadings(allReadings);
    const removeListener = recorder.addMeterListener(reading => {
      allReadings = [...allReadings, reading];
      setReadings(allReadings);
      if (reading.positionSec >= LIMITS.voiceNoteSec) {
        showToast(t('voiceNote.limitReached', {limitMin: LIMITS.voiceNoteSec / 60}), 'info');
        endRecording('send');
      }
    });
    await outcome;
    removeListener();
    setReadings(null);
    await recorder.stopSegment();
    return allReadings;
  }

  async function recordVoiceNote(outcome: Promise<Outcome>): Promise<void> {
    const segmentId = createId();
    const allReadings = await recordSegment(segmentId, outcome);
    const durationSec = Math.min(allReadings.at(-1)?.positionSec ?? 0, LIMITS.voiceNoteSec);
    const file = await recorder.findSegmentFile(segmentId);
    const shouldSend = (await outcome) === 'send';
    if (file && shouldSend && durationSec >= MIN_DURATION_SEC) {
      const levels = allReadings.map(({level}) => level);
      onRecorded({file, durationSec, levels: resampleLevels(levels, LEVEL_COUNT)});
      return;
    }
    if (shouldSend) {
      showToast(t('voiceNote.holdToRecord'), 'info');
    }
    if (file) {
      await files.deleteFile(file);
    }
  }

  async function startRecording(): Promise<void> {
    if (isRecordingMeeting) {
      showToast(t('voiceNote.blockedByRecording'), 'info');
      return;
    }
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    const outcome = new Promise<Outcome>(resolve => {
      resolveOutcome.current = resolve;
    });
    try {
      if (await requestPermission()) {
        await recordVoiceNote(outcome);
      }
    } catch {
      showToast(t('errors.microphone_unavailable'), 'error');
    } finally {
      isBusy.current = false;
    }
  }

  return {readings, startRecording, endRecording};
}
