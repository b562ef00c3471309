import {createId} from '@shared/utils/ids';

export function buildMeeting(overrides = {}) {
  return {
    id: createId(),
    version: 1,
    fundId: 'fund-alder',
    title: 'Partner meeting',
    startAt: new Date(2040, 0, 9, 10).toISOString(),
    durationMin: 30,
    timeZone: 'UTC',
    applicationId: null,
    application: null,
    organizerId: 'user-mara',
    attendeeIds: ['user-mara'],
    invitesFounders: false,
    location: '',
    notes: '',
    reminderMin: 10,
    seriesId: null,
    occurrenceIndex: 0,
    recurrence: null,
    isCancelled: false,
    ...overrides,
  };
}
