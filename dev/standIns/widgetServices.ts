import type {WidgetServices} from '@shared/types/platform/widgets';

export const SNAPSHOT_STORAGE_KEY = 'widget-snapshot';

export function createWidgetServices(): WidgetServices {
  return {
    widgets: {
      writeSnapshot: snapshot =>
        localStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot)),
      clearSnapshot: () => localStorage.removeItem(SNAPSHOT_STORAGE_KEY),
    },
  };
}
