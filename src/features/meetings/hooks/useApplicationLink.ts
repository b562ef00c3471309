import {useUpdateRecordingMutation, type ApplicationCard} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';

/** Returns the function that links the recording to an application, or unlinks it. */
export function useApplicationLink(recordingId: string): (card: ApplicationCard | null) => void {
  const {showError} = useToast();
  const [updateRecording] = useUpdateRecordingMutation();
  return function linkApplication(card) {
    const recordingUpdate = {applicationId: card?.id ?? null};
    updateRecording({recordingId, recordingUpdate}).unwrap().catch(showError);
  };
}
