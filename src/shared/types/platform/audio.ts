import type {LocalFile} from './files';

export interface MicrophoneService {
  /** Shows the system prompt on first use and resolves to whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface MeterReading {
  /** Time recorded into the current segment. */
  positionSec: number;
  /** Loudness from 0 to 1. */
  level: number;
}

/** Records one segment at a time, into a persistent file that stays readable after a kill. */
export interface RecorderService {
  startSegment(segmentId: string): Promise<void>;
  /** Resolves to the length of the segment in seconds. */
  stopSegment(): Promise<number>;
  /** Resolves to null when no audio was written. */
  findSegmentFile(segmentId: string): Promise<LocalFile | null>;
  /** The length after which the current segment should be closed and another one started. */
  getSegmentLimitSec(): number;
  /** Reports about ten times a second, also in the background, where timers do not run. */
  addMeterListener(listener: (reading: MeterReading) => void): () => void;
  /** Reports that the current segment has stopped receiving audio without an interruption. */
  addStallListener(listener: () => void): () => void;
}

/** Keeps the microphone available while the app is in the background. */
export interface RecordingSessionService {
  /** `title` and `message` appear in Android's notification. */
  beginSession(title: string, message: string): Promise<void>;
  updateNotification(title: string, message: string): void;
  endSession(): void;
  /** Reports a call or an alarm. */
  addInterruptionListener(listener: () => void): () => void;
}

export interface PlaybackListener {
  onProgress: (positionSec: number) => void;
  /** Called once, when the audio ends, is stopped or is replaced by another playback. */
  onEnd: () => void;
}

/** Plays one voice note at a time. */
export interface VoiceNotePlayerService {
  startPlayback(url: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  stopPlayback(): Promise<void>;
}

export interface AudioServices {
  microphone: MicrophoneService;
  recorder: RecorderService;
  recordingSession: RecordingSessionService;
  voiceNotePlayer: VoiceNotePlayerService;
}
