import {buildCard} from '@testing/builders';

export const TRANSCRIPT_LINES = [
  {startSec: 2, text: 'Thanks for joining.'},
  {startSec: 252, text: 'We’re live at 41 sites.'},
  {startSec: 300, text: 'I will send the cap table.'},
];

export function buildRecording(overrides = {}) {
  return {
    id: 'recording-1',
    title: 'Intro call',
    authorId: 'user-1',
    meetingId: null,
    application: buildCard({name: 'Voltgrid', isPrivate: false}),
    applicationName: 'Voltgrid',
    logoUrl: null,
    startedAt: '2026-01-12T10:00:00Z',
    durationSec: 2530,
    state: 'ready',
    progress: 1,
    notes: '',
    failure: null,
    playbackUrl: '/media/playback.m4a',
    levels: [0.2, 1],
    unreadableSegmentCount: 0,
    isDraft: false,
    summary: {
      isModelWritten: false,
      keyPoints: [TRANSCRIPT_LINES[1]],
      nextSteps: [
        {text: TRANSCRIPT_LINES[2].text, shortcut: 'request_document', documentName: 'Cap table'},
      ],
    },
    canDelete: true,
    ...overrides,
  };
}
