import uniq from 'lodash-es/uniq';

import type {ApplicationCard} from '@core/api/generated';
import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {useCurrentUser} from '@core/session/useCurrentUser';

/** The signed-in member and the lead manager of `card`. */
export function useDefaultAttendeeIds(card: ApplicationCard | undefined): string[] {
  const user = useCurrentUser();
  const lead = useCurrentMembers().find(({id}) => id === card?.leadManagerId);
  return uniq([user.id, (lead ?? user).id]);
}
