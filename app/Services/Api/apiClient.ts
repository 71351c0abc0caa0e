import type { ApiSchemas } from '@Types/account';
import type { paths } from '@Types/api.generated';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod/v3';

import type { ApiConfig } from '../Auth/accountServices';
import { ApiError } from './apiError';
import { refreshResponseSchema, signInResponseSchema, syncResponseSchema } from './responseSchemas';

const REQUEST_TIMEOUT_MS = 15_000;
/** A 500 KB photo can take longer than `REQUEST_TIMEOUT_MS` on a slow connection. */
const PHOTO_TIMEOUT_MS = 60_000;
const PHOTO_CONTENT_TYPE = 'image/jpeg';

export interface Authorization {
  accessToken: string;
  signal?: AbortSignal;
}

export type ApiClient = ReturnType<typeof createApiClient>;

function createAuthorizedOptions({ accessToken, signal }: Authorization, contentType?: string) {
  return {
    signal,
    headers: {
      Authorization: `Bearer ${accessToken}`,
      ...(contentType && { 'Content-Type': contentType }),
    },
  };
}

const hasNoContent = ({ status }: AxiosResponse) => status === 204;

const hasPhoto = ({ status, headers }: AxiosResponse) =>
  status === 200 && headers['content-type'] === PHOTO_CONTENT_TYPE;

function hasBody(schema: ZodType) {
  return ({ status, data }: AxiosResponse) => status === 200 && schema.safeParse(data).success;
}

/** One method per route. Each rejects with an `ApiError`. */
export function createApiClient(config: ApiConfig) {
  const http = axios.create({ ...config, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function sendRequest<Body>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    url: keyof paths | `/photos/${string}`,
    options: AxiosRequestConfig,
    isExpected: (response: AxiosResponse) => boolean,
  ): Promise<Body> {
    const response = await http
      .request<Body>({ method, url, ...options })
      .catch((error: unknown) => {
        throw new ApiError(`${method} ${url} got no response: ${String(error)}`);
      });
    if (isExpected(response)) return response.data;
    throw new ApiError(`${method} ${url} got an unexpected ${response.status} response`, response);
  }

  return {
    signIn: (data: ApiSchemas['SignInRequest']): Promise<ApiSchemas['SignInResponse']> =>
      sendRequest('POST', '/auth/google', { data }, hasBody(signInResponseSchema)),

    refresh: (data: ApiSchemas['RefreshTokenRequest']): Promise<ApiSchemas['RefreshResponse']> =>
      sendRequest('POST', '/auth/refresh', { data }, hasBody(refreshResponseSchema)),

    revoke: (data: ApiSchemas['RefreshTokenRequest']): Promise<void> =>
      sendRequest('POST', '/auth/logout', { data }, hasNoContent),

    sync: (
      authorization: Authorization,
      data: ApiSchemas['SyncRequest'],
    ): Promise<ApiSchemas['SyncResponse']> =>
      sendRequest(
        'POST',
        '/sync',
        { ...createAuthorizedOptions(authorization), data },
        hasBody(syncResponseSchema),
      ),

    uploadPhoto(authorization: Authorization, key: string, bytes: Uint8Array): Promise<void> {
      const options = {
        ...createAuthorizedOptions(authorization, PHOTO_CONTENT_TYPE),
        // axios sends a typed array's whole backing buffer, so it gets a copy of the exact size.
        data: new Uint8Array(bytes).buffer,
        timeout: PHOTO_TIMEOUT_MS,
      };
      return sendRequest('PUT', `/photos/${key}`, options, hasNoContent);
    },

    async downloadPhoto(authorization: Authorization, key: string): Promise<Uint8Array> {
      const options: AxiosRequestConfig = {
        ...createAuthorizedOptions(authorization),
        responseType: 'arraybuffer',
        timeout: PHOTO_TIMEOUT_MS,
      };
      return new Uint8Array(
        await sendRequest<ArrayBuffer>('GET', `/photos/${key}`, options, hasPhoto),
      );
    },

    deleteAccount: (authorization: Authorization): Promise<void> =>
      sendRequest('DELETE', '/account', createAuthorizedOptions(authorization), hasNoContent),
  };
}
