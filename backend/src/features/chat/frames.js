import { CHAT_FRAMES } from '@wingcall/rules/chat/schemas.js';
import { ACCESS } from '../../http/access.js';

export function chatFrames({ database, sync }, { messages, moderation, rooms, blocks }, pace) {
  async function productionOf({ roomId, messageId }) {
    const statement = `SELECT "productionId" FROM ${roomId ? 'chat_rooms' : 'messages'} WHERE id = $1`;
    return (await database.sql(statement, [roomId ?? messageId]))[0]?.productionId;
  }

  const fromMember = (handle) => ({ access: ACCESS.member, productionOf, handle });

  const aboutMessage = (action) =>
    fromMember(pace(async ({ viewer, frame }) => ({ message: await action(viewer, frame) })));

  const aboutPerson = (action) => ({
    access: ACCESS.signedIn,
    handle: async ({ connection, frame }) => ({
      blocks: await action(connection, frame.blockedId),
    }),
  });

  const mark = fromMember(async ({ viewer, frame }) => ({ mark: await rooms.mark(viewer, frame) }));

  async function report({ viewer, frame }) {
    const scope = { productionId: viewer.productionId, actor: viewer };
    return { reportId: (await sync.write(scope, (change) => moderation.report(change, frame))).id };
  }

  return Object.entries({
    message: aboutMessage(messages.send),
    'edit-message': aboutMessage(messages.edit),
    'delete-message': aboutMessage(messages.deleteOwn),
    react: aboutMessage(messages.react),
    read: mark,
    mute: mark,
    report: fromMember(pace(report)),
    block: aboutPerson(blocks.add),
    unblock: aboutPerson(blocks.remove),
  }).map(([type, frame]) => ({ type, schema: CHAT_FRAMES[type], ...frame }));
}
