import { CHAT_LIMITS } from '@wingcall/rules/chat/limits.js';
import { createChat } from './createChat.js';
import { erasePerson } from './erasePerson.js';
import { chatFrames } from './frames.js';
import { startMessageFeed } from './messageFeed.js';
import { moderationRoutes } from './moderationRoutes.js';
import { chatRoutes } from './routes.js';

const { flood } = CHAT_LIMITS;

export default function createChatFeature(context) {
  const { sync, jobs, limits } = context;
  const chat = createChat(context);

  startMessageFeed(context, chat);
  sync.hook('productions', { written: chat.rooms.onProductionWritten });
  sync.hook('members', { erasing: (change, userId) => erasePerson(context, chat, change, userId) });
  sync.hook('files', { grants: chat.photos.grants, removing: chat.photos.onFilesRemoving });
  jobs.define('discard-unsent-photos', chat.photos.discardUnsent, { cron: '41 4 * * *' });

  const spend = limits.define('chat', {
    ...flood,
    message: `That is too much at once. Chat takes ${flood.points} messages or changes in ${flood.seconds} seconds.`,
  });
  /** Counts a route's or frame's calls towards the sender's flood limit. */
  const pace = (handle) => async (call) => {
    await spend(call.viewer.userId);
    return handle(call);
  };

  return {
    routes: [...chatRoutes(context, chat, pace), ...moderationRoutes(context, chat, pace)],
    frames: chatFrames(context, chat, pace),
  };
}
