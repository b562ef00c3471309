import type {RecorderSession} from '@core/audio/recorderSlice';
import type {IconName} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import type {Tone} from '@shared/constants/theme.config';
import {i18n} from '@shared/i18n';
import {formatDuration} from '@shared/utils/dates';

import {WARNING_THRESHOLD_SEC} from './monitorRecorder';

const APPEARANCE_BY_STATUS = {
  idle: {tone: 'neutral', icon: 'mic'},
  recording: {tone: 'danger', icon: 'circle-dot'},
  paused: {tone: 'warning', icon: 'pause'},
  interrupted: {tone: 'warning', icon: 'phone'},
  recovered: {tone: 'warning', icon: 'history'},
} as const;

interface RecorderStatus {
  label: string;
  tone: Tone;
  icon: IconName;
  guidanceKey: keyof typeof APPEARANCE_BY_STATUS | 'ending';
}

export function describeRecorderStatus(session: RecorderSession | undefined): RecorderStatus {
  if (session?.status === 'recording' && session.elapsedSec >= WARNING_THRESHOLD_SEC) {
    const time = formatDuration(Math.max(0, LIMITS.recordingSec - session.elapsedSec));
    const label = i18n.t('meetings:recorder.endsIn', {time});
    return {...APPEARANCE_BY_STATUS.recording, label, guidanceKey: 'ending'};
  }
  const status = session?.status ?? 'idle';
  const label = i18n.t(`meetings:recorder.statuses.${status}`);
  return {...APPEARANCE_BY_STATUS[status], label, guidanceKey: status};
}
