import { EMPTY_CHAT } from '@wingcall/rules/chat/kept.js';

const HEAD = 'head';

/** Chats on the device, with a key for each room so that a message rewrites only its own. */
export function createChatCache(storage, currentChats) {
  let onDisk = {};
  let turn = Promise.resolve();

  const entriesOf = (chats) =>
    new Map(
      Object.entries(chats).flatMap(([productionId, { stretches, ...head }]) =>
        Object.entries({ ...stretches, [HEAD]: head }).map(([part, value]) => [
          `${productionId}/${part}`,
          value,
        ])
      )
    );

  async function write() {
    const chats = currentChats();
    if (chats === onDisk) return;
    const [before, after] = [entriesOf(onDisk), entriesOf(chats)];
    await storage.remove(...[...before.keys()].filter((key) => !after.has(key)));
    await storage.setMany([...after].filter(([key, value]) => before.get(key) !== value));
    onDisk = chats;
  }

  return {
    async read() {
      for (const [key, value] of await storage.entries()) {
        const [productionId, part] = key.split('/');
        const chat = (onDisk[productionId] ??= { ...EMPTY_CHAT, stretches: {} });
        if (part === HEAD) Object.assign(chat, value);
        else chat.stretches[part] = value;
      }
      return onDisk;
    },

    /** Changes made during one write share the next. After a failure, the next makes up for it. */
    save: () => (turn = turn.then(write).catch(() => {})),
  };
}
