import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

export function useOpenApplication(applicationId: string): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('Application', {applicationId}),
    [applicationId, navigation],
  );
}
