import type {MeterReading, RecorderService} from '@shared/types/platform/audio';
import type {LocalFile} from '@shared/types/platform/files';
import {convertDecibelsToLevel, METER_INTERVAL_SEC} from '@shared/utils/audioLevels';
import {createEmitter} from '@shared/utils/emitter';

import {findPersistedBlob, persistBlob} from './files';

const CONTENT_TYPE = 'audio/webm';
const FLUSH_INTERVAL_MS = 1000;
// A phone's recorder applies none of the browser's call processing.
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

function describeSegment(segmentId: string, sizeBytes = 0): LocalFile {
  const name = `${segmentId}.webm`;
  return {uri: `segment:${segmentId}`, name, contentType: CONTENT_TYPE, sizeBytes};
}

/** Returns the function that stops the meter. */
function startMeter(stream: MediaStream, onReading: (reading: MeterReading) => void): () => void {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  const startTime = Date.now();
  context.createMediaStreamSource(stream).connect(analyser);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onReading({
      positionSec: (Date.now() - startTime) / 1000,
      level: convertDecibelsToLevel(20 * Math.log10(Math.max(...samples.map(Math.abs)))),
    });
  }, METER_INTERVAL_SEC * 1000);
  return () => {
    clearInterval(timer);
    context.close();
  };
}

/** Returns the function that stops writing and resolves once the file is complete. */
function startWriting(stream: MediaStream, file: LocalFile): () => Promise<void> {
  const mediaRecorder = new MediaRecorder(stream, {mimeType: CONTENT_TYPE});
  const parts: Blob[] = [];
  let lastWrite = Promise.resolve();
  mediaRecorder.ondataavailable = ({data}) => {
    parts.push(data);
    lastWrite = lastWrite.then(() => persistBlob(file.uri, new Blob(parts, {type: CONTENT_TYPE})));
  };
  const stopEvent = new Promise(resolve => mediaRecorder.addEventListener('stop', resolve));
  mediaRecorder.start(FLUSH_INTERVAL_MS);
  return async () => {
    mediaRecorder.stop();
    await stopEvent;
    await lastWrite;
  };
}

export function createRecorder(): RecorderService {
  const meter = createEmitter<MeterReading>();
  let stopCapture: (() => Promise<void>) | null = null;

  return {
    async startSegment(segmentId) {
      const stream = await navigator.mediaDevices.getUserMedia({audio: AUDIO_CONSTRAINTS});
      const stopWriting = startWriting(stream, describeSegment(segmentId));
      const stopMeter = startMeter(stream, meter.emitValue);
      stopCapture = async () => {
        stopCapture = null;
        stopMeter();
        await stopWriting();
        stream.getTracks().forEach(track => track.stop());
      };
    },

    async stopSegment() {
      await stopCapture?.();
    },

    async findSegmentFile(segmentId) {
      const blob = await findPersistedBlob(describeSegment(segmentId).uri);
      return blob?.size ? describeSegment(segmentId, blob.size) : null;
    },

    getSegmentLimitSec: () => Infinity,
    addMeterListener: meter.addListener,
  };
}
