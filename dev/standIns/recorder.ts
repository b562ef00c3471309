import noop from 'lodash-es/noop';

import type {MeterReading, RecorderService} from '@shared/types/platform/audio';
import type {LocalFile} from '@shared/types/platform/files';
import {convertDecibelsToLevel, METER_INTERVAL_SEC} from '@shared/utils/audioLevels';
import {createEmitter} from '@shared/utils/emitter';

import {createLocalFile, files} from './files';

const CONTENT_TYPE = 'audio/webm';
const FLUSH_INTERVAL_MS = 1000;
// A phone's recorder applies none of the browser's call processing.
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

function findSegmentFile(segmentId: string): LocalFile | null {
  return JSON.parse(localStorage.getItem(`segment:${segmentId}`) ?? 'null');
}

/** A blob cannot grow, so each flush replaces the segment's file with a longer one. */
async function replaceSegmentFile(segmentId: string, blob: Blob): Promise<void> {
  const previousFile = findSegmentFile(segmentId);
  const file = await files.persistFile(createLocalFile(blob, `${segmentId}.webm`));
  localStorage.setItem(`segment:${segmentId}`, JSON.stringify(file));
  URL.revokeObjectURL(file.uri);
  if (previousFile) {
    await files.deleteFile(previousFile);
  }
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
function startWriting(stream: MediaStream, segmentId: string): () => Promise<void> {
  const mediaRecorder = new MediaRecorder(stream, {mimeType: CONTENT_TYPE});
  const parts: Blob[] = [];
  let lastWrite = Promise.resolve();
  mediaRecorder.ondataavailable = ({data}) => {
    if (data.size > 0) {
      parts.push(data);
      const blob = new Blob(parts, {type: CONTENT_TYPE});
      lastWrite = lastWrite.then(() => replaceSegmentFile(segmentId, blob));
    }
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
  let positionSec = 0;
  meter.addListener(reading => {
    positionSec = reading.positionSec;
  });

  return {
    async startSegment(segmentId) {
      const stream = await navigator.mediaDevices.getUserMedia({audio: AUDIO_CONSTRAINTS});
      const stopWriting = startWriting(stream, segmentId);
      const stopMeter = startMeter(stream, meter.emitValue);
      positionSec = 0;
      stopCapture = async () => {
        stopCapture = null;
        stopMeter();
        await stopWriting();
        stream.getTracks().forEach(track => track.stop());
      };
    },

    async stopSegment() {
      await stopCapture?.();
      return positionSec;
    },

    findSegmentFile: async segmentId => findSegmentFile(segmentId),
    getSegmentLimitSec: () => Infinity,
    addMeterListener: meter.addListener,
    addStallListener: () => noop,
  };
}
