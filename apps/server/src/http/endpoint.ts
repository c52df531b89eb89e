import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { apiHeaders, can, isId, isInstant, limits, storableText, type Permission } from '@treile/domain';
import { json, type Request, type Response } from 'express';
import multer from 'multer';
import { object, type AnyObjectSchema, type InferType } from 'yup';
import type { Call, Origin, Services, WriteCall } from '../services/context';
import { incomingDir } from '../services/files/store';
import { ifNotFound, problems } from '../services/problem';
import { perAddress, spendAttempt, type Allowance } from '../services/rateLimit';
import { runWork } from '../services/timeline/work';
import { authenticate } from './authenticate';
import { runIdempotently } from './idempotency';
import { validate } from './validate';

type Method = 'get' | 'post' | 'patch' | 'delete';

export interface Route {
  method: Method;
  path: string;
  permission: Permission | 'public';
  /** Checks the query of a GET and the body of anything else. */
  schema?: AnyObjectSchema;
  status?: number;
  /** The optional headers that it reads. */
  headers?: string[];
  multipart?: boolean;
  answer: (services: Services, request: Request, response: Response) => Promise<unknown>;
}

interface Declaration<Schema> {
  path: string;
  permission: Permission;
  schema?: Schema;
  status?: number;
  /** A rate limit for each user. */
  allowance?: Allowance;
}

export interface Arguments<Input = unknown> {
  /** The `:id` of the path. */
  id: string;
  input: Input;
}

export interface Upload {
  path: string;
  name: string;
  claimedType: string;
}

// Bodies are read only after the caller is known, so strangers get the small limit.
const readBody = promisify(json({ limit: '24mb' }));
const readSmallBody = promisify(json({ limit: '32kb' }));

export function originOf(request: Request): Origin {
  return { ip: request.ip ?? '', device: (request.get('user-agent') ?? '').slice(0, 300) };
}

async function admit(
  services: Services,
  request: Request,
  { permission, allowance }: Declaration<unknown>,
): Promise<Call> {
  const { user, signInId } = await authenticate(services, request.get('authorization')?.replace(/^Bearer /i, '') ?? '');
  if (!can(user.role, permission)) throw problems.forbidden();
  if (allowance) await spendAttempt(services, allowance, user.id);
  return { services, orgId: user.orgId, user, signInId, ...originOf(request) };
}

function argumentsOf<Schema extends AnyObjectSchema>(request: Request, schema?: Schema): Arguments<InferType<Schema>> {
  const id = String(request.params.id ?? '').toLowerCase();
  if (id && !isId(id)) throw problems.notFound();
  const filledQuery = Object.entries(request.query).filter(([, value]) => value !== '');
  return {
    id,
    input: validate(schema ?? object(), request.method === 'GET' ? Object.fromEntries(filledQuery) : request.body),
  };
}

/** A signed-in call that opens no transaction: a GET, or a POST that only computes or hands out a secret. */
export function read<Schema extends AnyObjectSchema>(
  route: Declaration<Schema> & {
    method?: Method;
    run: (call: Call, args: Arguments<InferType<Schema>>) => Promise<unknown>;
  },
): Route {
  return {
    method: 'get',
    ...route,
    async answer(services, request, response) {
      const call = await admit(services, request, route);
      await readBody(request, response);
      return route.run(call, argumentsOf(request, route.schema));
    },
  };
}

/**
 * A change, in one transaction with its timeline entries, jobs and idempotency record. `run` returns the id of the
 * record it made, or nothing for the record in the path; `reply` reads that record afresh after the commit.
 */
export function write<Schema extends AnyObjectSchema>(
  route: Declaration<Schema> & {
    method: Exclude<Method, 'get'>;
    run: (call: WriteCall, args: Arguments<InferType<Schema>>) => Promise<string | void>;
    reply: (call: Call, args: { id: string }) => Promise<unknown>;
  },
): Route {
  return {
    ...route,
    headers: [apiHeaders.idempotencyKey, apiHeaders.deviceTime],
    async answer(services, request, response) {
      const call = await admit(services, request, route);
      await readBody(request, response);
      const args = argumentsOf(request, route.schema);
      const deviceTime = request.get(apiHeaders.deviceTime) ?? '';
      const deviceAt = isInstant(deviceTime) ? new Date(deviceTime).toISOString() : undefined;
      const author = { ...call.user, deviceAt, signInId: call.signInId };
      const idempotentRequest = {
        key: request.get(apiHeaders.idempotencyKey),
        // The raw body: the cast one gains defaults from release to release, and a queued retry must still match.
        fingerprint: [route.method, route.path, args.id, request.body ?? {}],
        expectedRecordId: args.input.id || args.id || null,
      };
      const id = await runWork(call, author, (work) => {
        const writeCall = { ...call, ...work };
        return runIdempotently(writeCall, idempotentRequest, async () => (await route.run(writeCall, args)) ?? args.id);
      });
      if (request.get('prefer') === 'return=minimal') return { id };
      return route.reply(call, { id }).catch(ifNotFound({ id, deleted: true }));
    },
  };
}

/** A multipart POST with one `file`, which is on disk while `run` lasts and is then removed unless `run` moved it. */
export function upload<Schema extends AnyObjectSchema>(
  route: Declaration<Schema> & {
    run: (call: Call, args: Arguments<InferType<Schema>> & { file: Upload }) => Promise<unknown>;
  },
): Route {
  return {
    ...route,
    method: 'post',
    multipart: true,
    async answer(services, request, response) {
      const call = await admit(services, request, route);
      const receive = multer({
        dest: incomingDir(services),
        defParamCharset: 'utf8',
        limits: { fileSize: limits.fileBytes, files: 1, fields: 10 },
      }).single('file');
      await promisify(receive)(request, response).catch((error: NodeJS.ErrnoException) => {
        if (error.syscall) throw error;
        throw error.code === 'LIMIT_FILE_SIZE'
          ? problems.fileTooLarge()
          : problems.invalid('No se pudo leer el archivo enviado.', 'file');
      });
      if (!request.file) throw problems.invalid('Adjunte un archivo.', 'file');
      const { path, originalname, mimetype } = request.file;
      try {
        const file = {
          path,
          name: storableText(originalname.slice(-limits.nameLength)).normalize(),
          claimedType: mimetype,
        };
        return await route.run(call, { ...argumentsOf(request, route.schema), file });
      } finally {
        await rm(path, { force: true });
      }
    },
  };
}

/** A route for people who are not signed in. Its POSTs are rate-limited by address. */
export function open<Schema extends AnyObjectSchema>(
  route: Omit<Declaration<Schema>, 'permission'> & {
    method: Method;
    run: (services: Services, input: InferType<Schema>, origin: Origin) => Promise<unknown>;
  },
): Route {
  return {
    ...route,
    permission: 'public',
    async answer(services, request, response) {
      const origin = originOf(request);
      if (route.method !== 'get') await spendAttempt(services, perAddress, origin.ip);
      await readSmallBody(request, response);
      return route.run(services, argumentsOf(request, route.schema).input, origin);
    },
  };
}
