import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createCompany } from './company.js';
import { upload } from './uploads.js';

export const drawPhoto = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

/** A company with its `roomIds` by department or `company`, and shorthand for talking in them. */
export async function createChatCompany(server, parts) {
  const company = await createCompany(server, parts);
  const { at, admin, productionId } = company;
  const rooms = await admin.get(`${at}/rooms`);
  const roomIds = Object.fromEntries(rooms.map((room) => [room.department ?? room.kind, room.id]));
  const messagesPath = (roomId = roomIds.company) => `${at}/rooms/${roomId}/messages`;

  const say = (person, text, { roomId, ...fields } = {}) =>
    person.post(messagesPath(roomId), { text, ...fields });

  async function watch(person) {
    const client = await person.connect();
    assert.equal((await client.ask({ type: 'watch', productionId })).type, 'ack');
    return client;
  }

  return {
    ...company,
    ...{ roomIds, messagesPath, say, watch },
    read: (person, roomId) => person.get(messagesPath(roomId)),
    search: (person, words) => person.get(`${at}/messages?q=${encodeURIComponent(words)}`),
    directRoomId: async (person, { userId }) => (await person.post(`${at}/rooms`, { userId })).id,
    report: (person, { id }, fields) =>
      person.post(`${at}/content-reports`, { messageId: id, reason: 'abuse', ...fields }),
    decide: (person, { id }, status) =>
      person.call('PATCH', `${at}/content-reports/${id}`, { status }),

    /** Sends one frame on a socket of its own, and resolves to the answer. */
    async ask(person, frame) {
      const client = await person.connect();
      return client.ask(frame).finally(client.close);
    },

    async sayWithPhoto(person, text, fields) {
      const photo = { name: 'set.png', bytes: await drawPhoto(), purpose: 'chat' };
      return say(person, text, { ...fields, fileId: (await upload(person, company, photo)).id });
    },

    /** Messages arrive in order, so a socket that hears this one has heard all that it ever will. */
    async flush(...clients) {
      const { id } = await say(admin, randomUUID());
      for (const client of clients) await client.next('message', (heard) => heard.id === id);
    },
  };
}
