import type {FeatureDefinition} from '@shared/types/feature';

export {ApplicationMeetings} from './components/ApplicationMeetings';
export {FounderMeetings} from './components/FounderMeetings';
export {NextMeetingCard} from './components/NextMeetingCard';
export {useMeetingTimeFormat} from './hooks/useMeetingTimeFormat';
export {useNextMeetings} from './hooks/useNextMeetings';
export {useTodayMeetings} from './hooks/useOwnMeetings';

export const calendarFeature: FeatureDefinition = {};
