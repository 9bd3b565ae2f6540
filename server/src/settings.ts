import { existsSync } from 'node:fs';
import path from 'node:path';

import Joi from 'joi';

import { StartupError } from './startup-error';

export interface Settings {
  DATABASE_URL: string;
  APP_SECRET: string;
  PUBLIC_URL: string;
  PORT: number;
  LISTEN_HOST: string;
  FILES_DIR: string;
  MAP_TILE_URL: string;
  TLS_CERT_FILE?: string;
  TLS_KEY_FILE?: string;
  TRUST_PROXY?: string;
  SMTP_URL?: string;
  MAIL_FROM?: string;
  EXPO_ACCESS_TOKEN?: string;
  /** Read from the environment by expo-server-sdk itself. */
  EXPO_BASE_URL?: string;
  RAYGUN_API_KEY?: string;
}

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

const httpUrl = Joi.string().uri({ scheme: ['http', 'https'] });

const existingFile = Joi.string().custom((file: string, helpers) =>
  existsSync(file)
    ? file
    : helpers.message({ custom: '{#label} names a file that does not exist' }),
);

const databaseUrl = Joi.string()
  .pattern(/^postgres(ql)?:\/\//)
  .message('{#label} must start with postgres://')
  .required();

const appSecret = Joi.string().custom((secret: string, helpers) =>
  secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS
    ? secret
    : helpers.message({
        custom: `{#label} must be ${MIN_SECRET_LENGTH} or more random characters: openssl rand -hex 32`,
      }),
);

const settingsSchema = Joi.object<Settings>({
  DATABASE_URL: databaseUrl,
  APP_SECRET: appSecret.required(),
  PUBLIC_URL: httpUrl.replace(/\/$/, '').required(),
  PORT: Joi.number().port().default(3000),
  LISTEN_HOST: Joi.string().hostname().default('0.0.0.0'),
  FILES_DIR: Joi.string()
    .custom((directory: string) => path.resolve(directory))
    .required(),
  MAP_TILE_URL: Joi.string()
    .pattern(/^https?:\/\/[^{/]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/)
    .message('{#label} must be a URL with the placeholders \\{z}, \\{x} and \\{y}')
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  TLS_CERT_FILE: existingFile,
  TLS_KEY_FILE: existingFile,
  // "true" means private addresses. Trusting every hop would let a client choose its own address.
  TRUST_PROXY: Joi.string()
    .empty('false')
    .pattern(/^(true|[\da-f]*[.:][\da-f.:/, ]*)$/i)
    .message("{#label} must be true, or the proxies' addresses separated by commas")
    .custom((value: string) => (value === 'true' ? 'loopback, linklocal, uniquelocal' : value)),
  SMTP_URL: Joi.string().uri({ scheme: ['smtp', 'smtps'] }),
  MAIL_FROM: Joi.string(),
  EXPO_ACCESS_TOKEN: Joi.string(),
  EXPO_BASE_URL: httpUrl,
  RAYGUN_API_KEY: Joi.string(),
})
  .and('TLS_CERT_FILE', 'TLS_KEY_FILE')
  .with('SMTP_URL', 'MAIL_FROM')
  .label('The environment');

type Environment = Record<string, string | undefined>;

/** Adds `.env` from the working directory. Variables that are already set win. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

function parseEnvironment<Value>(schema: Joi.ObjectSchema<Value>, environment: Environment): Value {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.validate(Object.fromEntries(variables), {
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false } },
  });
  if (result.error) throw new StartupError(result.error.message);
  return result.value;
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  const schema = Joi.object<Pick<Settings, 'DATABASE_URL'>>({ DATABASE_URL: databaseUrl });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
