import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getErrorMessage} from '@core/api/errors';
import {useCreateImportMutation} from '@core/api/generated';
import type {UploadState} from '@core/uploads/useDocumentUpload';
import {useFileActions} from '@core/uploads/useFileActions';
import {useFileUpload} from '@core/uploads/useFileUpload';

interface ImportUpload extends UploadState {
  fileName: string;
  errorMessage: string | undefined;
  chooseFile: () => Promise<void>;
}

/** Picks and uploads a spreadsheet, then opens its import. */
export function useImportUpload(): ImportUpload {
  const navigation = useNavigation();
  const {pickDocument} = useFileActions();
  const {progress, uploadFile, cancelUpload} = useFileUpload('spreadsheet');
  const [createImport, {isLoading}] = useCreateImportMutation();
  const [fileName, setFileName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function chooseFile(): Promise<void> {
    const file = await pickDocument();
    if (!file) {
      return;
    }
    setFileName(file.name);
    setErrorMessage(undefined);
    try {
      const uploadId = await uploadFile(file);
      if (uploadId) {
        const {id} = await createImport({importCreate: {uploadId}}).unwrap();
        navigation.navigate('Import', {importId: id});
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {fileName, errorMessage, progress: isLoading ? 1 : progress, cancelUpload, chooseFile};
}
