import type {Member} from '@core/api/generated';
import {useFund} from '@core/session/useFund';

export function useCurrentMembers(): Member[] {
  return useFund()?.members.filter(({status}) => status !== 'removed') ?? [];
}

export function useAttendees(attendeeIds: string[]): Member[] {
  const members = useCurrentMembers();
  return attendeeIds.flatMap(attendeeId => members.filter(({id}) => id === attendeeId));
}
