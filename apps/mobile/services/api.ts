import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { t } from 'i18next';
import { errorSchema } from '@trayecto/domain/common/schemas';
import { ApiError } from './apiError';
import { reportConnection } from './connection';
import { serverAddress } from './serverAddress';
import { currentSession, endSession } from './session';

/** An API slower than this counts as unreachable. */
const TIMEOUT_MS = 10_000;

function offline(): ApiError {
  reportConnection(false);
  return new ApiError(0, {
    code: 'OFFLINE',
    message: t('common.offlineError'),
  });
}

function refusal({ status, data }: AxiosResponse): ApiError {
  const body = errorSchema.safeParse(data).data;
  // Without a coded body, the answer came from a proxy and not from the API.
  if (status === 503 || (status >= 500 && !body)) return offline();
  const message = t(status === 413 ? 'common.tooLarge' : 'common.unexpected');
  return new ApiError(status, body ?? { code: 'UNEXPECTED', message });
}

interface RequestOptions {
  /** A 401 is only reported: the background task must not wipe the device. */
  keepsSession?: boolean;
}

/** Calls the API as the signed-in teacher. Every failure is an `ApiError`. */
export async function request<Answer>(
  config: AxiosRequestConfig,
  { keepsSession }: RequestOptions = {}
): Promise<Answer> {
  const baseURL = serverAddress();
  if (!baseURL)
    throw new ApiError(0, { code: 'NO_SERVER', message: t('common.noServer') });

  const session = currentSession();
  const response = await axios
    .request<Answer>({
      baseURL,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: {
        ...config.headers,
        Authorization: session && `Bearer ${session.token}`,
      },
    })
    .catch(() => null);

  // Whoever asked has left: the answer must not reach the next account.
  if (session !== currentSession())
    throw new ApiError(0, {
      code: 'SIGNED_OUT',
      message: t('common.signedOut'),
    });
  if (!response) throw offline();
  if (response.status === 401 && session && !keepsSession) await endSession();
  if (response.status >= 400) throw refusal(response);
  reportConnection(true);
  return response.data;
}

export const api = {
  get: <Answer>(url: string, params?: object): Promise<Answer> =>
    request({ url, params }),
  post: <Answer = void>(url: string, data?: object): Promise<Answer> =>
    request({ method: 'POST', url, data }),
  put: <Answer = void>(url: string, data: object): Promise<Answer> =>
    request({ method: 'PUT', url, data }),
  patch: <Answer = void>(url: string, data: object): Promise<Answer> =>
    request({ method: 'PATCH', url, data }),
  delete: (url: string): Promise<void> => request({ method: 'DELETE', url }),
};
