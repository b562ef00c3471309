import type {Member} from '../api/generated';
import {useFund} from './useFund';

/** The fund's active and invited members. */
export function useCurrentMembers(): Member[] {
  return useFund()?.members.filter(({status}) => status !== 'removed') ?? [];
}
