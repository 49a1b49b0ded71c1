import { randomUUID } from 'node:crypto';
import { codeIn } from '../../dev/mailCatcher.js';
import { createApiClient } from './apiClient.js';
import { connectSocket } from './socketClient.js';

export const newAddress = (name) =>
  `${name.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}@wingcall.test`;

/** A signed-in device: an API client with `token`, `userId`, `deviceId`, `email` and `connect()`. */
export const personOn = (server, { token, user, deviceId }) => ({
  ...createApiClient(server.url, token),
  ...{ token, user, deviceId },
  userId: user.id,
  email: user.email,
  connect: (options) => connectSocket(server.url, token, options),
});

/** Signs in with a code from real mail. Giving an `email` again makes another device of that person. */
export async function signIn(server, displayName, { email = newAddress(displayName) } = {}) {
  const stranger = createApiClient(server.url);
  await stranger.post('/auth/code/request', { email });
  const code = codeIn(server.mail.to(email).findLast(codeIn));
  const session = await stranger.post('/auth/code/verify', {
    email,
    code,
    deviceName: 'Test phone',
  });
  const user = await createApiClient(server.url, session.token).patch('/me', { displayName });
  return personOn(server, { ...session, user });
}

export const PRODUCTION = {
  name: 'The Test Piece',
  genre: 'theatre',
  startDate: '2027-01-04',
  endDate: '2027-06-26',
  timeZone: 'Europe/London',
};

const PARTS = {
  stageManager: ['Sam Stage', 'stageManager', 'stage'],
  deputy: ['Dee Deputy', 'stageManager', 'stage'],
  lighting: ['Lee Lamp', 'crew', 'lighting'],
  sound: ['Sol Sound', 'crew', 'sound'],
  soundAssistant: ['Sid Second', 'crew', 'sound'],
  cast: ['Cat Cast', 'cast', 'cast'],
  musician: ['Mo Music', 'musician', 'band'],
};

/**
 * A new production with its `admin` and the named people from `PARTS`. `at` is its API path, and
 * `link` its path in the app.
 */
export async function createCompany(server, parts = Object.keys(PARTS)) {
  const admin = await signIn(server, 'Ada Admin');
  const production = await admin.post('/productions', PRODUCTION);
  const at = `/productions/${production.id}`;

  async function hire(part) {
    const [name, role, department] = PARTS[part];
    const person = await signIn(server, name);
    await person.post('/productions/join', { inviteCode: production.inviteCode });
    await admin.patch(`${at}/members/${person.userId}`, { role, departments: [department] });
    return [part, person];
  }
  const people = Object.fromEntries(await Promise.all(parts.map(hire)));
  return {
    production,
    productionId: production.id,
    at,
    link: `/p/${production.id}`,
    admin,
    ...people,
  };
}

/** A runsheet from beats given as titles or as `{ title, cards, ...fields }`. */
export async function createRunsheet({ admin, at }, plot, title = 'Full show') {
  const runsheet = await admin.post(`${at}/runsheets`, { title });
  const beats = [];
  const cards = [];
  for (const entry of plot) {
    const { cards: own = [], ...fields } = typeof entry === 'string' ? { title: entry } : entry;
    const beat = await admin.post(`${at}/beats`, { runsheetId: runsheet.id, ...fields });
    beats.push(beat);
    for (const card of own)
      cards.push(await admin.post(`${at}/cards`, { beatId: beat.id, ...card }));
  }
  return { runsheet, runsheetId: runsheet.id, beats, cards };
}
