import debounce from 'lodash-es/debounce';
import {AppState, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {createSound, OutputFormatAndroidType, type AudioSet} from 'react-native-nitro-sound';

import type {MeterReading, RecorderService} from '@shared/types/platform/audio';
import {convertDecibelsToLevel, METER_INTERVAL_SEC} from '@shared/utils/audioLevels';
import {createEmitter} from '@shared/utils/emitter';

import {convertPathToUri, ensurePersistentDirectory, getPersistentDirectory} from './filePaths';

const IOS_SEGMENT_LIMIT_SEC = 120;
const STALL_TIMEOUT_MS = 2000;

/** Mono AAC at 64 kbit/s, 58 MB for two hours. ADTS has no index that a kill could leave out. */
const AUDIO_SETTINGS: AudioSet = {
  AudioQuality: 'low',
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

// On iOS, AVAudioRecorder selects the ADTS container from this extension.
function getSegmentName(segmentId: string): string {
  return `${segmentId}.aac`;
}

function getSegmentPath(segmentId: string): string {
  return `${getPersistentDirectory()}/${getSegmentName(segmentId)}`;
}

export function createRecorder(): RecorderService {
  const sound = createSound();
  const meter = createEmitter<MeterReading>();
  const stalls = createEmitter<void>();
  // On iOS, unmounting a video player can deactivate the audio session, which sends no event.
  const restartStallTimer = debounce(() => stalls.emitValue(), STALL_TIMEOUT_MS);
  let positionSec = 0;
  sound.setSubscriptionDuration(METER_INTERVAL_SEC);

  return {
    async startSegment(segmentId) {
      await ensurePersistentDirectory();
      await sound.startRecorder(getSegmentPath(segmentId), AUDIO_SETTINGS, true);
      positionSec = 0;
      restartStallTimer();
      sound.addRecordBackListener(({currentPosition, currentMetering = -Infinity}) => {
        positionSec = currentPosition / 1000;
        restartStallTimer();
        meter.emitValue({positionSec, level: convertDecibelsToLevel(currentMetering)});
      });
    },

    async stopSegment() {
      sound.removeRecordBackListener();
      restartStallTimer.cancel();
      // Android rejects a stop before the first frame, and releases the microphone regardless.
      await sound.stopRecorder().catch(() => undefined);
      return positionSec;
    },

    async findSegmentFile(segmentId) {
      const path = getSegmentPath(segmentId);
      if (!(await BlobUtil.fs.exists(path))) {
        return null;
      }
      const sizeBytes = Number((await BlobUtil.fs.stat(path)).size);
      const name = getSegmentName(segmentId);
      const file = {uri: convertPathToUri(path), name, contentType: 'audio/aac', sizeBytes};
      return sizeBytes > 0 ? file : null;
    },

    getSegmentLimitSec() {
      // Stopping deactivates the audio session, which iOS lets only a foreground app activate.
      const canRestart = Platform.OS === 'ios' && AppState.currentState === 'active';
      return canRestart ? IOS_SEGMENT_LIMIT_SEC : Infinity;
    },

    addMeterListener: meter.addListener,
    addStallListener: stalls.addListener,
  };
}
