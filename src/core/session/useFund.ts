import {api, type FundProfile, type Member} from '../api/generated';

/** The member's fund. The signed-in navigator keeps its query subscribed. */
export function useFund(): FundProfile | undefined {
  return api.endpoints.getFund.useQueryState(undefined, {selectFromResult: ({data}) => ({data})})
    .data;
}

export function useMember(userId: string | null | undefined): Member | undefined {
  return useFund()?.members.find(member => member.id === userId);
}
