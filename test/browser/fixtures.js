import { test as base, expect } from '@playwright/test';
import { codeIn } from '../../dev/mailCatcher.js';
import { PHONE, plantSession } from '../support/chromium.js';
import { eventually } from '../support/eventually.js';
import { startFaultyLink } from '../support/faultyLink.js';
import { startTestServer } from '../support/testServer.js';

export { expect };
export { expectAccessible } from './accessibility.js';

// Chromium itself reports refused requests and lost links, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;
const isOurs = (url) => !/^(http|ws)/.test(url) || new URL(url).hostname === 'localhost';

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(person, path, options)` is a new browser context for one device; a null person is a
   * fresh install. `page.link` breaks its network when opened with `faulty: true`. Any console
   * error or request to another host fails the test.
   */
  async openApp({ browser, server }, provide) {
    const opened = [];
    const faults = [];

    await provide(async (person, path = '/', { faulty, url = server.url, ...options } = {}) => {
      const link = faulty && (await startFaultyLink(url));
      const baseURL = link ? link.url : url;
      const context = await browser.newContext({
        baseURL,
        viewport: PHONE,
        reducedMotion: 'reduce',
        // Storing the app for offline use costs as much as opening it.
        serviceWorkers: faulty ? 'allow' : 'block',
        ...options,
      });
      opened.push(context, link);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on(
        'request',
        (request) => isOurs(request.url()) || faults.push(`Request to ${request.url()}`)
      );
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          faults.push(message.text());
      });
      const page = await context.newPage();
      if (person) await plantSession(page, baseURL, person);
      await page.goto(path);
      return Object.assign(page, { link });
    });

    for (const part of opened.filter(Boolean)) await part.close();
    expect(faults).toEqual([]);
  },
});

const exactly = (name) => ({ name, exact: typeof name === 'string' });
export const button = (scope, name) => scope.getByRole('button', exactly(name));
export const heading = (scope, name) => scope.getByRole('heading', exactly(name));
export const field = (scope, name) => scope.getByRole('textbox', exactly(name));
export const words = (scope, text) => scope.getByText(text).filter({ visible: true });
export const sheet = (page) => page.getByRole('dialog').filter({ has: button(page, 'Close') });
// A question opens a moment after its tap, so its "Delete" must not match the one on the sheet below.
export const question = (page) =>
  page.getByRole('dialog').filter({ hasNot: button(page, 'Close') });

/** Asks for a code on the sign-in screen, and reads it from the mail. */
export async function requestCode(page, server, email) {
  const sentBefore = server.mail.to(email).length;
  await field(page, 'Email address').fill(email);
  await field(page, 'Email address').press('Enter');
  return codeIn(await eventually(() => server.mail.to(email).slice(sentBefore).find(codeIn)));
}

export async function signInOnScreen(page, server, email) {
  const code = await requestCode(page, server, email);
  await field(page, '6-digit code').fill(code);
}

/** Runs in the page. IndexedDB answers it only after every write that was begun earlier. */
function readStorage(key) {
  const answer = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  return answer(indexedDB.open('keyval-store')).then((database) => {
    const store = database.transaction('keyval').objectStore('keyval');
    return answer(key ? store.get(key) : store.getAllKeys());
  });
}

const storedKeys = (page) => page.evaluate(readStorage);

/** What the app has stored under the key that holds `name`, if anything. */
export async function storedValue(page, name) {
  const key = (await storedKeys(page)).find((each) => each.includes(name));
  return key && JSON.parse(await page.evaluate(readStorage, key));
}

/** Resolves once the app and a production are stored, to open with no network. */
export async function installedOffline(page) {
  await eventually(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)));
  await eventually(async () => /replicas\S*head/.test(await storedKeys(page)));
}

/** Reloads once the app has saved what it is saving: a person is never quicker than that. */
export async function restart(page) {
  await storedKeys(page);
  await storedKeys(page);
  await page.reload();
}
