import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { DevProblem } from './DevProblem.js';

const OFF_THE_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  BROWSER: 'none',
};

/** Asks for the web bundle, so that the first visit does not stare at a blank page. */
async function warmUp(url) {
  let page;
  while (
    !(page = await fetch(url).then(
      (response) => response.text(),
      () => null
    ))
  )
    await sleep(250);
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), url));
  const text = await bundle.text();
  if (!bundle.ok) throw new DevProblem(`The app does not bundle: ${JSON.parse(text).message}`);
}

export function startExpo({ lan, reachedAt, appPort, apiUrl, followerUrl }, { onExit }) {
  // Expo serves a public folder only from inside its own project.
  cpSync(new URL('../app/public', import.meta.url), new URL('./app/public', import.meta.url), {
    recursive: true,
  });
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = ['start', lan ? '--lan' : '--localhost', '--port', String(appPort)];
  // With IPv4 first, "localhost" also answers at 127.0.0.1, the follower's address.
  const expo = spawn(process.execPath, ['--dns-result-order=ipv4first', cli, ...options], {
    cwd: new URL('./app/', import.meta.url),
    env: {
      ...process.env,
      ...OFF_THE_NETWORK,
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(lan && { REACT_NATIVE_PACKAGER_HOSTNAME: reachedAt }),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(expo, 'exit');
  exited.then(onExit);
  return {
    ready: warmUp(followerUrl),
    close() {
      expo.kill();
      return exited;
    },
  };
}
