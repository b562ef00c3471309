import type {WidgetServices} from '@shared/types/platform/widgets';

export function createFakeWidgetServices(): WidgetServices {
  return {};
}
