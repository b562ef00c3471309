import {useNavigation} from '@react-navigation/native';

import {api} from '@core/api/generated';

/** On a private application, the founder's invitation comes first. */
export function useOpenProposeTimes(applicationId: string): () => void {
  const navigation = useNavigation();
  const {currentData: application} = api.endpoints.getApplication.useQueryState({applicationId});
  return () =>
    application?.isPrivate
      ? navigation.navigate('InviteFounder', {applicationId, nextRoute: 'ProposeTimes'})
      : navigation.navigate('ProposeTimes', {applicationId});
}
