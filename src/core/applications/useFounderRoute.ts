import {useNavigation} from '@react-navigation/native';

import type {StackRoutes} from '@shared/types/routes';

import type {ApplicationCard} from '../api/generated';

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
