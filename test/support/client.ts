import { randomUUID } from 'node:crypto';
import type { RegisterInput, SignIn, User } from '@treile/domain';

type RequestHeaders = Record<string, string>;

export interface Reply<Body = any> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for anything else. */
  body: Body;
}

export interface FileOptions {
  name?: string;
  type?: string;
  key?: string;
}

export const PASSWORD = 'casco-y-guantes';

export function uniqueEmail(): string {
  return `persona-${randomUUID().slice(0, 13)}@treile.test`;
}

export function fileForm(bytes: Uint8Array, { name = 'foto.jpg', type, key }: FileOptions = {}): FormData {
  const form = new FormData();
  if (key) form.set('key', key);
  form.set('file', new Blob([new Uint8Array(bytes)], { type }), name);
  return form;
}

/** Calls the API at a server's base address. Paths leave out `/api`. All but `raw` throw on a refusal. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    private readonly headers: RequestHeaders = {},
  ) {}

  async raw<Body = any>(method: string, path: string, body?: unknown, headers?: RequestHeaders): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path}`, {
      method: method.toUpperCase(),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...this.headers,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const gotJson = response.headers.get('content-type')?.includes('json');
    const received = gotJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: received as Body };
  }

  get<Body = any>(path: string): Promise<Body> {
    return this.succeed('GET', path);
  }

  post<Body = any>(path: string, body?: unknown, headers?: RequestHeaders): Promise<Body> {
    return this.succeed('POST', path, body, headers);
  }

  patch<Body = any>(path: string, body: unknown, headers?: RequestHeaders): Promise<Body> {
    return this.succeed('PATCH', path, body, headers);
  }

  delete<Body = any>(path: string, headers?: RequestHeaders): Promise<Body> {
    return this.succeed('DELETE', path, undefined, headers);
  }

  /** Returns the file's key. */
  async upload(bytes: Uint8Array, options?: FileOptions): Promise<string> {
    return (await this.post('/files', fileForm(bytes, options))).fileKey;
  }

  download(fileKey: string): Promise<Buffer> {
    return this.get(`/files/${fileKey}`);
  }

  private async succeed<Body>(...request: Parameters<Client['raw']>): Promise<Body> {
    const { status, body } = await this.raw<Body>(...request);
    if (status >= 300) throw new Error(`${request[0]} ${request[1]} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}

/** A client that is signed in. */
export class Account extends Client {
  readonly user: User;
  override readonly token: string;

  constructor(url: string, { token, user }: SignIn, headers?: RequestHeaders) {
    super(url, token, headers);
    this.token = token;
    this.user = user;
  }

  /** The same person on a device that did everything at `moment`. */
  at(moment: Date | string): Account {
    return new Account(this.url, this, { 'x-device-time': new Date(moment).toISOString() });
  }
}

/** The administrator of a new organization. */
export async function register(url: string, details: Partial<RegisterInput> = {}): Promise<Account> {
  const founder = { organizationName: 'Prevención Ejemplo', name: 'Ana Muñoz', email: uniqueEmail() };
  return new Account(url, await new Client(url).post('/auth/register', { ...founder, password: PASSWORD, ...details }));
}

export async function logIn(url: string, email: string, password = PASSWORD): Promise<Account> {
  return new Account(url, await new Client(url).post('/auth/login', { email, password }));
}
