import {trigger} from 'react-native-haptic-feedback';

import type {HapticService} from '@shared/types/platform';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticService = {
  playFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
