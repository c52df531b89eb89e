import { apiHeaders, type ProblemBody } from '@treile/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { noteServerTime } from './clock';
import { ApiError, Unreachable } from './errors';
import { forgetSignIn } from './session';

/** The web app talks to the server that served it. A phone build is given the address. */
export const serverUrl = Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? '');

/** Long enough for 25 MB over a poor link. */
export const TRANSFER_TIMEOUT_MS = 600_000;

export const http = axios.create({ baseURL: `${serverUrl}/api`, timeout: 45_000, validateStatus: null });

export function authorization(): string | undefined {
  const token = useSession.getState().signIn?.token;
  return token && `Bearer ${token}`;
}

http.interceptors.request.use(
  (config) => {
    config.headers.Authorization ??= authorization();
    return config;
  },
  null,
  { synchronous: true },
);

function problemIn({ data }: AxiosResponse): ProblemBody {
  return data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Resolves only with an answer of our own API. Throws `Unreachable` or `ApiError`. */
export async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const askedAt = Date.now();
  const response = await http.request<Reply>(config).catch(() => undefined);
  const online = response?.headers[apiHeaders.marker] !== undefined;
  if (!config.signal?.aborted) useConnection.setState({ online });
  if (!response || !online) throw new Unreachable();
  // A file may come from a cache, with an old date.
  if (!config.responseType) noteServerTime(response.headers.date, askedAt);
  if (response.status < 300) return response.data;
  const sentWith = response.config.headers.Authorization;
  if (response.status === 401 && sentWith && sentWith === authorization()) await forgetSignIn({ expired: true });
  throw new ApiError(response.status, problemIn(response));
}

export const api = {
  get: <Reply>(url: string, params?: object): Promise<Reply> => request({ url, params }),
  post: <Reply>(url: string, data?: object): Promise<Reply> => request({ method: 'post', url, data }),
};
