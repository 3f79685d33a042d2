import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '@/i18n';
import { errors } from '@/i18n/en-US/errors';

import type { ErrorDetail, ErrorResponse } from './generated';

const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function getErrorDetails(error: unknown): ErrorDetail[] {
  // A proxy's error page has a body in another format.
  return (isAxiosError<Partial<ErrorResponse> | null>(error) && error.response?.data?.errors) || [];
}

/** Returns the server's first error code, or `timeout`, `network_error` or `unknown`. */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError(error)) return 'unknown';
  if (error.response) return getErrorDetails(error)[0]?.code ?? 'unknown';
  return TIMEOUT_CODES.some((code) => code === error.code) ? 'timeout' : 'network_error';
}

/** Returns the user-facing text for the error's code, or a general message for a code without one. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return i18n.t(code in errors ? (code as keyof typeof errors) : 'unknown', { ns: 'errors' });
}

/** Returns whether the request got no response, or only a gateway's. */
export function isUnreachableError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  if (!error.response) return error.code !== AxiosError.ERR_CANCELED;
  return GATEWAY_STATUSES.includes(error.response.status) && getErrorDetails(error).length === 0;
}
