import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NO_CONTENT } from '@wingcall/rules/chat/messages.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { randomUUID } from 'expo-crypto';
import { deleteElsewhere } from './support/elsewhere.js';
import {
  answerRequests,
  press,
  PRODUCTION_ID,
  renderApp,
  row,
  settle,
  type,
  USER,
} from './support/renderApp.js';

const kofiId = randomUUID();
const kofi = row('members', {
  id: kofiId,
  userId: kofiId,
  displayName: 'Kofi Asante',
  role: 'crew',
});
const room = row('rooms', { name: 'Company', kind: 'company', department: null, memberIds: [] });
const message = {
  ...NO_CONTENT,
  ...{ id: randomUUID(), productionId: PRODUCTION_ID, roomId: room.id, authorId: kofiId },
  ...{ position: 1, revision: 1, state: 'visible', createdAt: room.createdAt },
  text: 'Packs are at www.example.com/mics',
  fileId: randomUUID(),
  fileMime: 'image/jpeg',
};

const openChat = (path, { rows, api, ...options } = {}) =>
  renderApp({
    path,
    rows: { rooms: [room], members: [kofi], ...rows },
    api: {
      'GET …/chat': () => ({ cursor: 'a.1', reset: true, messages: [message], marks: [] }),
      'GET /blocks': () => [],
      ...api,
    },
    ...options,
  });

test('a member reads a room, follows a link, opens a photo, and keeps a refused message', async () => {
  const { services } = await openChat('chat');
  services.links.openOutside = jest.fn(async () => {});
  await press(/^Company, 1 unread/);
  await press('www.example.com/mics', 'link');
  expect(services.links.openOutside).toHaveBeenCalledWith('https://www.example.com/mics');
  await press('Open photo');
  await screen.findByText('This photo did not load');
  answerRequests({
    'POST /files/addresses': () => [{ fileId: message.fileId, content: '/set.jpg' }],
  });
  await press('Retry');
  await waitFor(() =>
    expect(screen.getByLabelText('Photo from Kofi Asante').props.source).toMatch(/set\.jpg$/)
  );
  await press('Close');

  services.socket.request = async (frame) => {
    if (frame.type === 'message') throw new Refusal('silenced');
    return { mark: { productionId: PRODUCTION_ID, roomId: room.id, readPosition: 1 } };
  };
  await type('Message', 'On my way');
  await press('Send');
  expect(await screen.findByText(/^Not sent. An admin has silenced you/)).toBeOnTheScreen();
  expect(screen.getByText('On my way')).toBeOnTheScreen();
});

test('a long press reports and blocks with no network, and the list offers Unblock', async () => {
  await openChat(`chat/${room.id}`);
  const words = await screen.findByText(/^Packs are at/);
  await settle(() => fireEvent(words, 'longPress'));
  await press('Report message');
  await press('Spam', 'radio');
  await press('Also block Kofi Asante', 'switch');
  await press('Send report');
  expect(screen.queryByText(/Packs are at/)).toBeNull();

  await press('Back');
  await press('Blocked people (1)');
  await press('Unblock Kofi Asante');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('a queued message and a draft outlive their room, until they are discarded', async () => {
  const { services } = await openChat('chat');
  await press(/^Company, 1 unread/);
  await type('Message', 'Mic 7 is dead');
  await press('Send');
  await type('Message', 'The spare is in');
  await press('Back');
  services.socket.request = () => Promise.reject(new Refusal('not_found'));
  await settle(() => services.socket.emit('open'));
  await screen.findByText(/^Your message was not sent/);
  await deleteElsewhere(services, 'rooms', room);
  expect(await screen.findByText('Mic 7 is dead')).toBeOnTheScreen();

  await press(/^Message not sent/);
  await press('Discard');
  await press('Discard');
  expect(screen.queryByText('Mic 7 is dead')).toBeNull();
  expect(screen.getByText('The spare is in')).toBeOnTheScreen();
});

test("reporting an admin's direct message warns that they will know", async () => {
  const direct = { ...room, kind: 'direct', memberIds: [USER.id, kofiId] };
  await openChat(`chat/${room.id}`, {
    rows: { rooms: [direct], members: [{ ...kofi, role: 'admin' }] },
  });
  const words = await screen.findByText(/^Packs are at/);
  await settle(() => fireEvent(words, 'longPress'));
  await press('Report message');
  expect(await screen.findByText(/can tell that it is yours/)).toBeOnTheScreen();
});

test('Blocked people does not pass off a failed load as an empty list', async () => {
  await renderApp({ path: '/account/blocked' });
  await screen.findByText('This did not load');
  answerRequests({ 'GET /blocks': () => [{ blockedId: kofiId, displayName: 'Kofi Asante' }] });
  await press('Retry');
  expect(await screen.findByText('Kofi Asante')).toBeOnTheScreen();
});

test('an admin upholds a report from the queue', async () => {
  const report = row('content-reports', {
    ...{ messageId: message.id, roomId: room.id, authorId: kofiId, sentAt: message.createdAt },
    ...{
      reporterId: USER.id,
      reason: 'spam',
      comment: '',
      status: 'open',
      text: 'As first written',
    },
  });
  const decide = jest.fn(() => report);
  await openChat('moderation', {
    role: 'admin',
    rows: { 'content-reports': [report] },
    api: { [`PATCH …/content-reports/${report.id}`]: decide },
  });
  expect(await screen.findByText('As first written')).toBeOnTheScreen();
  await press('Uphold');
  await press('Remove');
  expect(decide.mock.calls[0][0].body).toEqual({ status: 'upheld' });
});

test('leaving a production clears its messages, queue and drafts from the device', async () => {
  const { services } = await openChat(`chat/${room.id}`);
  await type('Message', 'Queued words');
  await press('Send');
  await type('Message', 'Draft words');
  const stored = async () =>
    JSON.stringify(await services.storage.entries()).match(/Packs are|(Queued|Draft) words/g);
  expect(await stored()).toHaveLength(3);

  answerRequests({ 'GET /productions': () => [] });
  await settle(() => services.socket.emit('productions'));
  await waitFor(async () => expect(await stored()).toBeNull());
});
