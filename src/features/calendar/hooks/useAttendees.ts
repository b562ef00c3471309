import type {Member} from '@core/api/generated';
import {useCurrentMembers} from '@core/session/useCurrentMembers';

export function useAttendees(attendeeIds: string[]): Member[] {
  const members = useCurrentMembers();
  return attendeeIds.flatMap(attendeeId => members.filter(({id}) => id === attendeeId));
}
