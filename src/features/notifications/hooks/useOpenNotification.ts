import {useLinkTo} from '@react-navigation/native';

import {useMarkNotificationsReadMutation} from '@core/api/generated';

/** Returns a function that opens the screen at `linkPath` and marks its notifications read. */
export function useOpenNotification(): (linkPath: string, notificationIds: string[]) => void {
  const openLink = useLinkTo();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  return (linkPath, notificationIds) => {
    markNotificationsRead({notificationReadMarks: {notificationIds}});
    openLink(`/${linkPath}`);
  };
}
