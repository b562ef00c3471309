import type {WidgetServices} from '@shared/types/platform/widgets';

export function createWidgetServices(): WidgetServices {
  return {};
}
