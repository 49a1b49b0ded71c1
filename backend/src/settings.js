import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isLoopback } from '@wingcall/rules/link.js';
import express from 'express';
import { z } from 'zod';

export class SettingError extends Error {
  constructor(name, problem) {
    super(`${name} ${problem}.`);
  }
}

const url = (protocol, example, hostname) =>
  z.url({ protocol, hostname, error: `must be an address like ${example}` });

const environment = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/wingcall'),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com', /./),
  MAIL_FROM: z.string('must be the address that mail is sent from').includes('@'),
  PUBLIC_URL: url(/^https?$/, 'https://wingcall.example.com'),
  APP_SECRET: z.string('must be at least 32 random characters').min(32),
  STORAGE_DIR: z.string('must name the folder for uploads'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 1 to 65535').int().min(1).max(65_535).default(4000),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
});

function orBlame(name, problem, read) {
  try {
    return read();
  } catch {
    throw new SettingError(name, problem);
  }
}

function readTls({ TLS_CERT, TLS_KEY }) {
  if (!TLS_CERT && !TLS_KEY) return null;
  const tls = {
    cert: orBlame('TLS_CERT', 'must name a readable PEM file', () => readFileSync(TLS_CERT)),
    key: orBlame('TLS_KEY', 'must name a readable PEM file', () => readFileSync(TLS_KEY)),
  };
  orBlame('TLS_CERT', 'and TLS_KEY must be a matching pair', () => createSecureContext(tls));
  return tls;
}

function readTrustedProxy({ TRUST_PROXY }) {
  if (!TRUST_PROXY) return false;
  const trusted = /^\d+$/.test(TRUST_PROXY) ? Number(TRUST_PROXY) : TRUST_PROXY;
  orBlame('TRUST_PROXY', 'must be the number of proxies, or their addresses', () =>
    express().set('trust proxy', trusted)
  );
  return trusted;
}

/** Checks the release server's settings. Throws a one-line `SettingError` for the first fault. */
export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new SettingError(error.issues[0].path[0], error.issues[0].message);

  const tls = readTls(env);
  const trustProxy = readTrustedProxy(env);
  const publicUrl = new URL(env.PUBLIC_URL);
  if (!tls && !trustProxy && !isLoopback(env.HOST)) {
    throw new SettingError('HOST', 'is not loopback, so set TLS_CERT and TLS_KEY, or TRUST_PROXY');
  }
  if (publicUrl.protocol === 'http:' && !isLoopback(publicUrl.hostname)) {
    throw new SettingError('PUBLIC_URL', 'must start with https:// unless it is on loopback');
  }
  if (publicUrl.pathname !== '/') {
    throw new SettingError('PUBLIC_URL', 'must have no path, as Wingcall is served from the root');
  }

  return {
    databaseUrl: env.DATABASE_URL,
    mail: {
      url: env.SMTP_URL,
      from: env.MAIL_FROM,
      requireTls: !isLoopback(new URL(env.SMTP_URL).hostname),
    },
    publicUrl: publicUrl.origin,
    // Where links to screens point. Only development serves the app elsewhere.
    appUrl: publicUrl.origin,
    appSecret: env.APP_SECRET,
    storageDir: env.STORAGE_DIR,
    operatorContact: env.OPERATOR_CONTACT ?? env.MAIL_FROM,
    host: env.HOST,
    port: env.PORT,
    tls,
    trustProxy,
  };
}
