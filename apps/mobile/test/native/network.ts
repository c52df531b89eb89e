import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type * as Expo from 'expo-network';
import type { AppProcess } from '../support/appProcess';

type FilePart = { uri: string; name?: string; type?: string };

/** Node's FormData, which also takes React Native's `{ uri }` parts and reads them when the request goes out. */
export class PhoneFormData extends FormData {
  private readonly fileParts: [string, FilePart][] = [];

  override append(field: string, value: string | Blob | FilePart) {
    if (typeof value === 'object' && 'uri' in value) this.fileParts.push([field, value]);
    else super.append(field, value);
  }

  readFiles() {
    for (const [field, { uri, name, type }] of this.fileParts.splice(0)) {
      if (!type) throw new Error('Binary FormData part needs a content-type header.');
      super.append(field, new Blob([readFileSync(fileURLToPath(uri))], { type }), name ?? '');
    }
  }
}

/** The phone's radio, between the app's axios instance and the real server. */
export class Network {
  /** What the server has answered, such as `POST /files`. */
  readonly requests: string[] = [];
  /** Runs once the server has acted, before the app hears of it. Throw to lose the reply, or kill the app here. */
  beforeReply?: (request: string) => unknown;
  /** Answers in the server's place, like a Wi-Fi login page or a failing proxy. */
  intercept?: (request: string) => Response | undefined;
  private link = new AbortController();
  private readonly listeners = new Set<(state: Expo.NetworkState) => void>();

  /** Turning it on also cuts the requests under way. */
  setAirplaneMode(on: boolean) {
    if (on) this.link.abort();
    else if (this.link.signal.aborted) this.link = new AbortController();
    this.listeners.forEach((hear) => hear(this.state));
  }

  module(app: AppProcess) {
    return {
      ...app.bind({ getNetworkStateAsync: async () => this.state }),
      addNetworkStateListener: (listener) => app.listen(this.listeners, listener),
    } satisfies Partial<typeof Expo>;
  }

  adapter(app: AppProcess): AxiosAdapter {
    const send: AxiosAdapter = (config) =>
      this.exchange(config).catch((cause) => {
        throw AxiosError.from(cause, config.signal?.aborted ? AxiosError.ERR_CANCELED : AxiosError.ERR_NETWORK, config);
      });
    return app.bind({ send }).send;
  }

  private get state(): Expo.NetworkState {
    const isConnected = !this.link.signal.aborted;
    const type = (isConnected ? 'CELLULAR' : 'NONE') as Expo.NetworkStateType;
    return { type, isConnected, isInternetReachable: isConnected };
  }

  private async exchange(config: InternalAxiosRequestConfig) {
    const method = config.method?.toUpperCase();
    if (config.data instanceof PhoneFormData) {
      config.data.readFiles();
      config.headers.delete('Content-Type');
    }
    const ends = [this.link.signal, config.signal, config.timeout && AbortSignal.timeout(config.timeout)];
    const request = `${method} ${config.url}`;
    const response =
      this.intercept?.(request) ??
      (await fetch(axios.getUri(config), {
        method,
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data,
        signal: AbortSignal.any(ends.filter(Boolean) as AbortSignal[]),
      }));
    const data = await (config.responseType === 'arraybuffer' ? response.arrayBuffer() : response.text());
    this.requests.push(request);
    await this.beforeReply?.(request);
    const { status, statusText, headers } = response;
    return { status, statusText, headers: Object.fromEntries(headers), data, config };
  }
}
