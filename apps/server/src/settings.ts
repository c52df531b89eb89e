import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { number, object, string, ValidationError, type AnyObjectSchema, type InferType, type StringSchema } from 'yup';
import type { StorageLocations } from './services/context';

const given = string().required('${path} is not set.');
const directory = given.transform((path: string) => path && resolve(path));

function address(...protocols: string[]): StringSchema<string> {
  const message = `\${path} must be an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}.`;
  return given.test(
    'address',
    message,
    (value) => !value || (URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1))),
  );
}

const badPort = '${path} must be a number from 0 to 65535.';

const storageSchema = object({
  DATABASE_URL: address('postgres', 'postgresql'),
  FILES_DIR: directory,
  BACKUP_DIR: directory,
});
type StorageSettings = InferType<typeof storageSchema>;

const settingsSchema = storageSchema.shape({
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError(badPort).integer(badPort).min(0, badPort).max(65_535, badPort).default(3000),
  PUBLIC_URL: address('https', 'http').transform((url: string) => url.replace(/\/+$/, '')),
  JWT_SECRET: given.min(32, '${path} must have at least 32 characters.'),
  SMTP_URL: address('smtps', 'smtp'),
  MAIL_FROM: given.matches(/\S@\S/, '${path} must hold an e-mail address.'),
  SEAL_P12_PATH: given.test('exists', '${path} names a file that does not exist.', (path) => !path || existsSync(path)),
  SEAL_P12_PASSWORD: given,
  SMS_GATEWAY_URL: address('https', 'http').optional(),
  TRUST_PROXY: string(),
});

export type Settings = InferType<typeof settingsSchema>;

/** A setting that the operator must fix. It is printed with no stack. */
export class SettingsError extends Error {}

function checked<Schema extends AnyObjectSchema>(schema: Schema, environment: NodeJS.ProcessEnv): InferType<Schema> {
  const filled = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return schema.validateSync(filled, { stripUnknown: true, abortEarly: false });
  } catch (error) {
    throw error instanceof ValidationError ? new SettingsError(error.errors.join('\n')) : error;
  }
}

export const readSettings = (environment: NodeJS.ProcessEnv): Settings => checked(settingsSchema, environment);

/** All that a backup or a restore needs. */
export const readStorageSettings = (environment: NodeJS.ProcessEnv): StorageSettings =>
  checked(storageSchema, environment);

export function getStorageLocations({ DATABASE_URL, FILES_DIR, BACKUP_DIR }: StorageSettings): StorageLocations {
  return { databaseUrl: DATABASE_URL, filesDir: FILES_DIR, backupDir: BACKUP_DIR };
}

/** For `.catch`: blames a failure at start on the settings that led to it. */
export function blame(names: string): (error: Error) => never {
  return (error) => {
    throw new SettingsError(`Check ${names}: ${error.message || error.name}`);
  };
}
