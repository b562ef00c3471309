import {isAxiosError} from 'axios';

import {i18n} from '@shared/i18n';

/** A failed request or device action. `status` is null when no response arrived. */
export interface ApiError {
  status: number | null;
  code: string;
  fields?: Record<string, string> | null;
  details?: Record<string, string> | null;
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiError> | undefined>(error)) {
    return isApiError(error) ? error : {status: null, code: 'unknown'};
  }
  if (!error.response) {
    const isTimeout = TIMEOUT_CODES.includes(error.code ?? '');
    return {status: null, code: isTimeout ? 'timeout' : 'network_error'};
  }
  const {code = 'unknown', fields, details} = error.response.data ?? {};
  return {status: error.response.status, code, fields, details};
}

export function isConnectionError({code}: ApiError): boolean {
  return code === 'network_error' || code === 'timeout';
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const {status} = toApiError(error);
  return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** Returns the user-facing text for `error`: the `errors.<code>` string of any namespace. */
export function getErrorMessage(error: unknown): string {
  const {code, fields, details} = toApiError(error);
  const [fieldMessage] = Object.values(fields ?? {});
  return (
    fieldMessage ??
    i18n.t(`errors.${code}`, {
      defaultValue: i18n.t('errors.unknown'),
      replace: {
        actorName: i18n.t('unknownColleague'),
        stageLabel: i18n.t(`stages.${details?.stage}`, {defaultValue: ''}),
        ...details,
      },
    })
  );
}
