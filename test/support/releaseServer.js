import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';
import { eventually } from './eventually.js';

export const RELEASE_ENTRY = path.join(import.meta.dirname, '../../backend/src/index.js');

const NODE_OPTIONS = createRequire(import.meta.url)('../../package.json').scripts.start.match(
  /--\S+/g
);

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export const releaseSettings = (site, port) => ({
  PATH: process.env.PATH,
  PGPASSWORD: process.env.PGPASSWORD,
  DATABASE_URL: site.databaseUrl,
  SMTP_URL: site.mail.url,
  MAIL_FROM: 'office@wingcall.test',
  PUBLIC_URL: `http://localhost:${port}`,
  APP_SECRET: site.appSecret,
  STORAGE_DIR: site.storageDir,
  PORT: String(port),
});

/** What `npm start` runs, as a process of its own that can be killed. */
export async function startReleaseServer(site, { port, settings } = {}) {
  const env = { ...releaseSettings(site, port ?? (await freePort())), ...settings };
  const child = spawn(process.execPath, [...NODE_OPTIONS, RELEASE_ENTRY], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await eventually(() => {
    if (child.exitCode !== null) throw new Error(`The server did not start. ${output}`);
    return output.includes('Wingcall is ready');
  });

  async function stopWith(signal) {
    child.kill(signal);
    return (await exited)[0];
  }
  return {
    ...site,
    url: env.PUBLIC_URL,
    port: Number(env.PORT),
    pid: child.pid,
    output: () => output,
    kill: () => stopWith('SIGKILL'),
    close: () => stopWith('SIGTERM'),
  };
}
