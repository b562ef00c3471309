import type {Stage} from '@core/api/generated';
import type {IconName} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';

export const STAGE_STYLES: Record<Stage, {icon: IconName; tone: Tone}> = {
  new: {icon: 'inbox', tone: 'primary'},
  in_review: {icon: 'eye', tone: 'warning'},
  pipeline: {icon: 'handshake', tone: 'accent'},
  portfolio: {icon: 'briefcase', tone: 'success'},
  passed: {icon: 'archive', tone: 'neutral'},
};
