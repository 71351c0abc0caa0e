import type { Network } from '@Services/Auth/accountServices';
import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/** Handles a request in place of the server. `forward` sends it on. */
export type Interceptor = (
  forward: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown = '',
  headers: Record<string, string> = {},
): AxiosResponse {
  return { config, status, statusText: '', data, headers };
}

/** "POST /sync". A photo's key is omitted. */
export function getRoute({ method = '', url = '' }: InternalAxiosRequestConfig): string {
  return `${method.toUpperCase()} ${url.replace(/^\/photos\/.*/, '/photos')}`;
}

export const dropRequest: Interceptor = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

export const dropResponse: Interceptor = async (forward) => {
  await forward();
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
};

export function respondWith(
  status: number,
  body?: unknown,
  headers?: Record<string, string>,
): Interceptor {
  return async (_forward, request) => createResponse(request, status, body, headers);
}

/** One device's connection to a server, with fault injection. */
export class FakeNetwork implements Network {
  /** Every request that the app made, in order. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private interceptors: { route: string; interceptor: Interceptor; remainingCount: number }[] = [];

  /** `server` is the in-memory server's adapter, or axios's own for a real server. */
  constructor(public server: AxiosAdapter) {}

  adapter: AxiosAdapter = (request) => {
    this.requests.push(request);
    const forward = () => this.server(request);
    if (!this.isOnline) return dropRequest(forward, request);
    const match = this.interceptors.find(
      ({ route, remainingCount }) => route === getRoute(request) && remainingCount > 0,
    );
    if (!match) return forward();
    match.remainingCount -= 1;
    return match.interceptor(forward, request);
  };

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** Applies `interceptor` to the next `requestCount` requests for `route`, after earlier ones. */
  intercept(route: string, interceptor: Interceptor, requestCount = 1): void {
    this.interceptors.push({ route, interceptor, remainingCount: requestCount });
  }

  clearInterceptors(): void {
    this.interceptors = [];
  }

  countRequests(route: string): number {
    return this.requests.filter((request) => getRoute(request) === route).length;
  }
}
