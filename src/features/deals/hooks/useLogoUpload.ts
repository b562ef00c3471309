import {useFileUpload} from '@core/uploads/useFileUpload';
import type {LocalFile} from '@shared/types/platform/files';

export interface LogoValue {
  url: string | null;
  /** The newly picked image; null once removed, and undefined while the logo is unchanged. */
  file?: LocalFile | null;
}

/** Returns a function that uploads a picked logo and resolves to the API's `logoUploadId`. */
export function useLogoUpload(): (logo: LogoValue) => Promise<string | null | undefined> {
  const {uploadFile} = useFileUpload('image');
  return async ({file}) => (file ? uploadFile(file) : file);
}
