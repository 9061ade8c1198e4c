import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

import Joi from 'joi';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** A PostgreSQL address, or `:memory:` for a throwaway SQLite database. */
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  sentryDsn?: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy: string;
  webDir: string;
}

const setting = Joi.string().empty('');

const environmentSchema = Joi.object({
  PORT: Joi.number().port().empty('').default(3000),
  HOST: setting.default('127.0.0.1'),
  DATA_DIR: setting.default('data'),
  DATABASE_URL: setting
    .pattern(/^postgres(ql)?:\/\/|^:memory:$/)
    .messages({'string.pattern.base': '{#label} must start with postgres://'}),
  PUBLIC_URL: setting.uri({scheme: ['http', 'https']}).replace(/\/+$/, ''),
  SMTP_URL: setting.uri({scheme: ['smtp', 'smtps']}),
  MAIL_FROM: setting,
  SENTRY_DSN: setting.uri(),
  TRUST_PROXY: setting.default('loopback'),
}).unknown();

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const {value, error} = environmentSchema.validate({...environment});
  if (error) {
    throw new Error(error.message);
  }
  return {
    port: value.PORT,
    host: value.HOST,
    dataDir: resolve(value.DATA_DIR),
    databaseUrl: value.DATABASE_URL,
    publicUrl: value.PUBLIC_URL,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    sentryDsn: value.SENTRY_DSN,
    trustProxy: value.TRUST_PROXY,
    webDir: fileURLToPath(new URL('web', import.meta.url)),
  };
}

/** The site's address for links that leave it, which must never come from a request's headers. */
export function siteUrl({publicUrl, host, port}: Settings): string {
  const isWildcard = host === '0.0.0.0' || host === '::';
  const name = isWildcard ? 'localhost' : host;
  return (
    publicUrl ?? `http://${name.includes(':') ? `[${name}]` : name}:${port}`
  );
}
