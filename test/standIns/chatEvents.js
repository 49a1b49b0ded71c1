import { randomUUID } from 'node:crypto';
import { NO_CONTENT, presentMessages } from '../../rules/chat/messages.js';
import { assertMayBlock, draftReport, shouldHide } from '../../rules/chat/moderation.js';
import { isInRoom } from '../../rules/chat/rooms.js';
import { CHAT_FRAMES } from '../../rules/chat/schemas.js';
import { STARTING_DEPARTMENTS } from '../../rules/departments.js';
import { Refusal } from '../../rules/errors.js';

/** The `message`, `report` and `block` events for the realtime stand-in. */
export function chatEvents({ clock, connections }) {
  const productionId = randomUUID();
  const rooms = [
    { id: randomUUID(), kind: 'company' },
    ...STARTING_DEPARTMENTS.map(({ key }) => ({
      id: randomUUID(),
      kind: 'department',
      department: key,
    })),
  ];
  const messages = new Map();
  const reports = [];
  const blocks = new Map();
  let revision = 0;

  const blockedBy = ({ userId }) => [...(blocks.get(userId) ?? [])];
  const shownTo = (viewer, stored) => presentMessages([stored], blockedBy(viewer))[0];
  const hears = (viewer, roomId) =>
    rooms.some((room) => room.id === roomId && isInRoom(viewer, room));

  function publish(type, values) {
    revision += 1;
    const stored = { position: revision, ...values, revision };
    messages.set(stored.id, stored);
    for (const { viewer, isWatching, send } of connections) {
      const shown = isWatching && hears(viewer, stored.roomId) && shownTo(viewer, stored);
      if (shown) send({ type, ...shown });
    }
  }

  function watch(frame, connection) {
    if (frame.productionId !== productionId) throw new Refusal('not_found');
    connection.isWatching = true;
  }

  function message({ id = randomUUID(), roomId, text }, { viewer }) {
    if (!hears(viewer, roomId)) throw new Refusal('not_found');
    const sent = { id, productionId, roomId, text, authorId: viewer.userId, state: 'visible' };
    const createdAt = new Date(clock.now()).toISOString();
    if (!messages.has(id)) publish('message', { ...NO_CONTENT, ...sent, createdAt });
    if (messages.get(id).authorId !== viewer.userId) throw new Refusal('already_exists');
    return { message: shownTo(viewer, messages.get(id)) };
  }

  function report({ messageId, ...form }, { viewer }) {
    const stored = messages.get(messageId);
    if (!hears(viewer, stored?.roomId)) throw new Refusal('not_found');
    const ofMessage = () => reports.filter((made) => made.messageId === messageId);
    const draft = draftReport(stored, ofMessage(), { ...form, reporterId: viewer.userId });
    if (draft) reports.push(draft);
    if (shouldHide(stored, ofMessage())) publish('message-changed', { ...stored, state: 'hidden' });
  }

  function block({ blockedId }, { viewer }) {
    assertMayBlock(viewer, blockedId);
    blocks.set(viewer.userId, new Set([...blockedBy(viewer), blockedId]));
    const list = blockedBy(viewer).map((id) => ({ blockerId: viewer.userId, blockedId: id }));
    for (const connection of connections) {
      if (connection.viewer.userId === viewer.userId)
        connection.send({ type: 'blocks', blocks: list });
    }
    return { blocks: list };
  }

  const handlers = Object.entries({ watch, message, report, block }).map(([type, handle]) => [
    type,
    { schema: CHAT_FRAMES[type], handle },
  ]);
  return {
    handlers: Object.fromEntries(handlers),
    productionId,
    roomIds: Object.fromEntries(rooms.map((room) => [room.department ?? room.kind, room.id])),
  };
}
