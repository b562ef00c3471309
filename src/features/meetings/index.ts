import type {FeatureDefinition} from '@shared/types/feature';

import {RecorderBar} from './components/RecorderBar';
import {RecorderOverlay} from './components/RecorderOverlay';
import {MeetingsScreen} from './screens/MeetingsScreen';
import {RecorderScreen} from './screens/RecorderScreen';
import {RecordingScreen} from './screens/RecordingScreen';

export {MeetingRecordings} from './components/MeetingRecordings';
export {useProcessingCount} from './hooks/useProcessingCount';

export const meetingsFeature: FeatureDefinition = {
  screens: [
    {
      name: 'Meetings',
      component: MeetingsScreen,
      audience: 'member',
      path: 'recordings',
      keepsTabBar: true,
    },
    {
      name: 'Recorder',
      component: RecorderScreen,
      audience: 'member',
      path: 'record',
      isModal: true,
    },
    {
      name: 'Recording',
      component: RecordingScreen,
      audience: 'member',
      path: 'recordings/:recordingId',
    },
  ],
  Overlay: RecorderOverlay,
  Notice: RecorderBar,
};
