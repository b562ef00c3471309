export const meetings = {
  permission: {
    title: 'Allow the microphone',
    message: 'Dealwave needs the microphone to record. Turn it on in your phone’s settings.',
    openSettings: 'Open Settings',
    notNow: 'Not now',
  },
  voiceNote: {
    record: 'Record a voice note',
    send: 'Send the voice note',
    cancel: 'Cancel the voice note',
    slideToCancel: 'Slide to cancel',
    holdToRecord: 'Hold to record, release to send.',
    limitReached: 'A voice note ends after {{limitMin}} minutes.',
    blockedByRecording: 'Pause the meeting recording to record a voice note.',
  },
  playback: {
    failed: 'This audio could not be played. Check your connection and try again.',
    blockedByRecording: 'Pause the meeting recording to play audio.',
  },
  errors: {
    microphone_unavailable: 'The microphone is not available. End any call and try again.',
    audio_unreadable: 'This audio is damaged and could not be read.',
    audio_too_long: 'This audio is longer than the limit of {{limitMin}} minutes.',
    transcription_unavailable: 'The transcription server did not answer. Try again.',
  },
} as const;
