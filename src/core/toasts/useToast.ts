import {useMemo} from 'react';

import {getErrorMessage} from '../api/errors';
import {useAppDispatch} from '../store/hooks';
import {toastShown, type Toast} from './toastSlice';

interface ToastActions {
  showToast: (message: string, tone?: Toast['tone']) => void;
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      showToast(message, tone = 'success') {
        dispatch(toastShown({tone, message}));
      },
      showError(error) {
        dispatch(toastShown({tone: 'error', message: getErrorMessage(error)}));
      },
    }),
    [dispatch],
  );
}
