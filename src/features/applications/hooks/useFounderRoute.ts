import {useNavigation} from '@react-navigation/native';

import type {ApplicationCard} from '@core/api/generated';
import type {StackRoutes} from '@shared/types/routes';

type FounderRoute = NonNullable<StackRoutes['InviteFounder']['nextRoute']>;

/** Opens a screen that reaches the founders; a private application offers the invitation first. */
export function useFounderRoute({
  id: applicationId,
  isPrivate,
}: ApplicationCard): (route: FounderRoute) => void {
  const navigation = useNavigation();
  return route =>
    isPrivate
      ? navigation.navigate('InviteFounder', {applicationId, nextRoute: route})
      : navigation.navigate(route, {applicationId});
}
