import {createEmitter} from '@shared/utils/emitter';

/** The `emit…` functions stand in for the device's events. */
export function createFakeAudioServices() {
  const meter = createEmitter();
  const stalls = createEmitter();
  const interruptions = createEmitter();
  let positionSec = 0;
  meter.addListener(reading => {
    positionSec = reading.positionSec;
  });
  return {
    microphone: {
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    recorder: {
      startSegment: jest.fn(async () => {}),
      stopSegment: jest.fn(async () => positionSec),
      findSegmentFile: jest.fn(async segmentId => ({
        uri: `file:///unsent-files/${segmentId}.aac`,
        name: `${segmentId}.aac`,
        contentType: 'audio/aac',
        sizeBytes: 1000,
      })),
      getSegmentLimitSec: jest.fn(() => Infinity),
      addMeterListener: meter.addListener,
      emitReading: meter.emitValue,
      addStallListener: stalls.addListener,
      emitStall: stalls.emitValue,
    },
    recordingSession: {
      beginSession: jest.fn(async () => {}),
      updateNotification: jest.fn(),
      endSession: jest.fn(),
      addInterruptionListener: interruptions.addListener,
      emitInterruption: interruptions.emitValue,
    },
    voiceNotePlayer: {
      startPlayback: jest.fn(async () => {}),
      pausePlayback: jest.fn(async () => {}),
      resumePlayback: jest.fn(async () => {}),
      stopPlayback: jest.fn(async () => {}),
    },
  };
}
