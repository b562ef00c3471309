import type {LocalFile, PickerService} from '@shared/types/platform/files';

import {createLocalFile} from './files';

function pickFile(accept: string): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept});
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? createLocalFile(file, file.name) : null);
    };
    input.click();
  });
}

export const pickers: PickerService = {
  pickDocument: () => pickFile(''),
  pickImage: () => pickFile('image/*'),
};
