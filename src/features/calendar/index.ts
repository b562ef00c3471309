import type {FeatureDefinition} from '@shared/types/feature';

import {CalendarScreen} from './screens/CalendarScreen';
import {CalendarSettingsScreen} from './screens/CalendarSettingsScreen';
import {MeetingFormScreen} from './screens/MeetingFormScreen';
import {MeetingScreen} from './screens/MeetingScreen';
import {ProposeTimesScreen} from './screens/ProposeTimesScreen';

export {ApplicationMeetings} from './components/ApplicationMeetings';
export {FounderMeetings} from './components/FounderMeetings';
export {NextMeetingCard} from './components/NextMeetingCard';
export {useMeetingTimeFormat} from './hooks/useMeetingTimeFormat';
export {useMonthMeetings} from './hooks/useMonthMeetings';
export {useNextMeetings} from './hooks/useNextMeetings';
export {useTodayMeetings} from './hooks/useOwnMeetings';
export {getShortTitle} from './services/meetingText';

export const calendarFeature: FeatureDefinition = {
  screens: [
    {
      name: 'Calendar',
      component: CalendarScreen,
      audience: 'member',
      path: 'calendar',
      keepsTabBar: true,
    },
    {name: 'Meeting', component: MeetingScreen, audience: 'member', path: 'meetings/:meetingId'},
    {
      name: 'MeetingForm',
      component: MeetingFormScreen,
      audience: 'member',
      path: 'calendar/meeting',
      isModal: true,
    },
    {
      name: 'ProposeTimes',
      component: ProposeTimesScreen,
      audience: 'member',
      path: 'applications/:applicationId/propose',
      isModal: true,
    },
    {
      name: 'CalendarSettings',
      component: CalendarSettingsScreen,
      audience: 'member',
      path: 'settings/calendar',
    },
  ],
};
