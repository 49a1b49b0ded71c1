import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Refusal } from '@wingcall/rules/errors.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { randomUUID } from 'expo-crypto';
import App from '../../../app/App.js';
import { createServices } from '../../../app/src/services/createServices.js';
import { createStorageService } from '../../../app/src/services/StorageService.js';
import { createEmitter } from '../../../app/src/utils/emitter.js';
import { createMemoryStore } from '../../support/memoryStore.js';

export const API_URL = 'https://wingcall.test';
export const PRODUCTION_ID = randomUUID();
export const DEVICE_ID = randomUUID();
export const USER = {
  id: randomUUID(),
  email: 'sam@wingcall.test',
  displayName: 'Sam Stage',
  notificationSettings: {},
  deletionRequestedAt: null,
};

/** Does something, then lets the promises that it started finish inside React's `act`. */
export const settle = (action) =>
  act(async () => {
    action?.();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });

export async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await settle(() => fireEvent.press(target));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(input, text));
}

/** A row as the server would send it. */
export function row(kind, values) {
  const now = new Date().toISOString();
  const built = RESOURCES[kind].build(values, { userId: USER.id, departments: [] });
  return {
    id: randomUUID(),
    productionId: PRODUCTION_ID,
    seq: 1,
    order: 0,
    createdAt: now,
    updatedAt: now,
    ...built,
  };
}

/** Answers `fetch` from handlers keyed "METHOD /path". Anything else fails as if offline. */
export function answerRequests(handlers) {
  const requests = [];
  globalThis.fetch = async (url, { method, body, headers, signal }) => {
    const route = `${method} ${url.slice(API_URL.length).split('?')[0].replace(`/productions/${PRODUCTION_ID}`, '…')}`;
    requests.push({ route, body: body && JSON.parse(body), headers });
    if (!handlers[route]) throw new TypeError('Network request failed');
    const answer = await new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      (async () => handlers[route](requests.at(-1)))().then(resolve, resolve);
    });
    const status = answer instanceof Refusal ? answer.status : answer === undefined ? 204 : 200;
    return { status, headers: new Map(), text: async () => JSON.stringify(answer) };
  };
  return requests;
}

/** A socket that is down until a test emits frames on it. `sent` keeps what the app tried to send. */
function scriptedSocket() {
  const sent = [];
  const request = (frame) => sent.push(frame) && Promise.reject(new Refusal('unreachable'));
  return {
    ...createEmitter(),
    sent,
    request,
    send: (frame) => !sent.push(frame),
    open() {},
    nudge() {},
    close() {},
  };
}

/**
 * The whole app on its real services, under the phone's preset, with only the network scripted.
 * `path` is within the production unless it starts with a slash; `rows` are by kind; `api` adds
 * handlers, where "…" stands for the production's path. With a null `role` nobody is signed in.
 */
export async function renderApp({
  path = '',
  role = 'stageManager',
  departments = ['stage'],
  rows = {},
  api = {},
  services: replaced,
} = {}) {
  const production = row('productions', {
    id: PRODUCTION_ID,
    name: 'The Test Piece',
    genre: 'theatre',
    startDate: '2027-01-04',
    endDate: '2027-06-26',
    inviteCode: 'ABCD2345',
    ownerId: USER.id,
  });
  const me = row('members', { ...USER, userId: USER.id, role, departments });
  const requests = answerRequests({
    'GET /productions': () => [{ ...production, role }],
    'GET …/changes': () => ({
      cursor: 'epoch.1',
      reset: true,
      gone: {},
      rows: { productions: [production], ...rows, members: [me, ...(rows.members ?? [])] },
    }),
    ...api,
  });

  const real = createServices({ apiUrl: API_URL });
  const link = `wingcall:/${path.startsWith('/') ? path : `/p/${PRODUCTION_ID}/${path}`}`;
  const services = {
    ...real,
    socket: scriptedSocket(),
    storage: createStorageService(createMemoryStore()),
    vault: { ...real.vault, read: async () => role && 'token' },
    links: { ...real.links, linking: { ...real.links.linking, getInitialURL: () => link } },
    ...replaced,
  };
  if (role) await services.storage.set('identity', { user: USER, deviceId: DEVICE_ID });
  render(<App services={services} />);
  await settle();
  return { services, requests };
}
