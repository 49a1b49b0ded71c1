import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { DevProblem } from './DevProblem.js';

async function freePort(setting, usual, hosts) {
  const port = Number(process.env[setting] ?? usual);
  for (const host of hosts) {
    const probe = createServer();
    try {
      await once(probe.listen(port, host), 'listening');
    } catch {
      throw new DevProblem(
        `Port ${port} is taken. Stop what is using it, or run: ${setting}=${usual + 10} npm run dev`
      );
    }
    await once(probe.close(), 'close');
  }
  return port;
}

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found)
    throw new DevProblem('This computer is on no network. Join the Wi-Fi, or leave out --lan.');
  return found.address;
}

/** Everything listens on loopback, unless `lan` lets a phone on the same Wi-Fi in. */
export async function chooseAddresses({ lan }) {
  const host = lan ? '0.0.0.0' : '127.0.0.1';
  const reachedAt = lan ? lanAddress() : host;
  const apiPort = await freePort('PORT', 4000, [host]);
  const appPort = await freePort('APP_PORT', 8081, [host, 'localhost']);
  const mailPort = await freePort('MAIL_PORT', 8025, ['127.0.0.1']);
  return {
    ...{ lan, host, reachedAt, apiPort, appPort, mailPort },
    apiUrl: `http://${reachedAt}:${apiPort}`,
    // Two origins have two storages, so one browser can be two people.
    callerUrl: `http://localhost:${appPort}`,
    followerUrl: `http://127.0.0.1:${appPort}`,
    mailUrl: `http://127.0.0.1:${mailPort}`,
    phoneUrl: lan && `exp://${reachedAt}:${appPort}`,
  };
}
