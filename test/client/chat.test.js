import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { createStorageService } from '../../app/src/services/StorageService.js';
import { assemble } from '../../app/src/stores/assemble.js';
import { createReader } from '../../app/src/stores/chat/createReader.js';
import { chatStores } from '../../app/src/stores/chat/index.js';
import { createFeedbackStore } from '../../app/src/stores/feedbackStore.js';
import { createEmitter } from '../../app/src/utils/emitter.js';
import { Refusal } from '../../rules/errors.js';
import { eventually } from '../support/eventually.js';
import { createMemoryStore } from '../support/memoryStore.js';
import { createTestClock } from '../support/testClock.js';

const PLACE = { productionId: 'show', roomId: 'room' };
const message = (position, values) => ({
  ...{ ...PLACE, id: `m${position}`, position, revision: position, state: 'visible' },
  ...values,
});
const run = (from, length) => Array.from({ length }, (_, index) => message(from + index));

/** The chat stores on a network that answers only when a test says so, to force each race. */
async function launch(disk) {
  const [gets, frames] = [[], []];
  const hold = (calls, asked) =>
    new Promise((resolve, reject) => calls.push({ asked, resolve, reject }));
  const request = async (frame) => frame.type === 'watch' || hold(frames, frame);
  const socket = { ...createEmitter(), request };
  const [replicas, directory, link] = [1, 2, 3].map(() => createStore(() => ({ replicas: {} })));
  const { stores, load, start } = assemble(chatStores, {
    userId: 'me',
    services: { socket, api: { get: (path) => hold(gets, path) }, clock: createTestClock() },
    storage: createStorageService(disk),
    stores: { replicas, directory, link, feedback: createFeedbackStore() },
  });
  await load();
  const stop = start();
  replicas.setState({ replicas: { show: { tables: { members: new Map([['me', {}]]) } } } });
  return {
    ...{ socket, stop, chat: stores.chat },
    queue: stores.chatQueue.getState,
    kept: () => stores.chat.getState().chats.show,
    nextGet: () => eventually(() => gets.shift()),
    nextFrame: () => eventually(() => frames.shift()),
  };
}

describe("a device's chat", () => {
  let disk, device;
  beforeEach(async () => {
    disk = createMemoryStore();
    device = await launch(disk);
  });
  afterEach(() => device.stop());

  async function catchUpWith(messages) {
    (await device.nextGet()).resolve({ cursor: 'a.200', reset: true, messages });
    await eventually(device.kept);
  }
  const hide = (position) =>
    device.socket.emit('message-changed', message(position, { revision: 300, state: 'hidden' }));
  const write = (text) => device.queue().add({ type: 'message', id: text, text }, PLACE);

  it('keeps the frames that overtake a slow catch-up', async () => {
    const slow = await device.nextGet();
    hide(1);
    device.socket.emit('message', message(2));
    slow.resolve({ cursor: 'a.1', reset: true, messages: [message(1)] });
    const { stretches, cursor } = await eventually(device.kept);
    assert.deepEqual(
      stretches.room.messages.map(({ state }) => state),
      ['hidden', 'visible']
    );
    assert.equal(cursor, 'a.1');
  });

  it('does not show a message that was hidden while its page was on the way', async () => {
    await catchUpWith(run(101, 100));
    const reader = createReader({ chat: device.chat, ...PLACE }).getState;
    reader().start();
    const loading = reader().loadOlder();
    const page = await device.nextGet();
    hide(51);
    page.resolve(run(51, 50));
    await loading;
    const { messages } = reader().stretch;
    assert.deepEqual([messages.length, messages[0].state], [150, 'hidden']);
  });

  it('wipes from the disk whatever a reset leaves out', async () => {
    const isOnDisk = () => [...disk.values.values()].join().includes('Erased words');
    await catchUpWith([message(1, { text: 'Erased words' })]);
    await eventually(isOnDisk);
    device.socket.emit('chat-reset', PLACE);
    await catchUpWith([]);
    assert.ok(await eventually(() => !isOnDisk()));
  });

  it('sends a message again under the same id when its answer is lost', async () => {
    write('One');
    write('Two');
    (await device.nextFrame()).reject(new Refusal('unreachable'));
    device.stop();
    device = await launch(disk);
    assert.equal(device.queue().countUnsent(), 2);
    device.socket.emit('open');
    for (const id of ['One', 'Two']) {
      const { asked, resolve } = await device.nextFrame();
      assert.equal(asked.id, id);
      resolve({});
    }
    await eventually(() => device.queue().countUnsent() === 0);
  });

  it('keeps refused words and goes on with the rest', async () => {
    write('Refused');
    device.queue().add({ type: 'read', readPosition: 1 }, PLACE);
    (await device.nextFrame()).reject(new Refusal('room_closed'));
    assert.equal((await device.nextFrame()).asked.type, 'read');
    assert.match(device.queue().entries[0].problem, /conversation is closed/);
    assert.equal(device.queue().countUnsent(), 1);
  });
});
