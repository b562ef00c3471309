import {useTranslation} from 'react-i18next';

import {LIMITS, MEGABYTE} from '@shared/constants/limits.config';
import type {LocalFile} from '@shared/types/platform/files';

import {useToast} from '../toasts/useToast';
import {useFileActions} from './useFileActions';

const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg'];

/** Returns a function that opens the photo library and reports an image that cannot be a logo. */
export function useLogoPicker(onPick: (file: LocalFile) => void): () => Promise<void> {
  const {t} = useTranslation();
  const {pickImage} = useFileActions();
  const {showToast} = useToast();
  const limitMb = LIMITS.fileSizeMb.image;

  return async function pickLogo() {
    const file = await pickImage();
    if (!file) {
      return;
    }
    if (LOGO_CONTENT_TYPES.includes(file.contentType) && file.sizeBytes <= limitMb * MEGABYTE) {
      onPick(file);
    } else {
      showToast(t('validation.logo', {limitMb}), 'error');
    }
  };
}
