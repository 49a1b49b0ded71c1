import { createBlockService } from './BlockService.js';
import { createMessageLog } from './messageLog.js';
import { createMessagePushes } from './messagePushes.js';
import { createMessageService } from './MessageService.js';
import { createModerationService } from './ModerationService.js';
import { createPhotoService } from './PhotoService.js';
import { createReadingService } from './ReadingService.js';
import { createRoomService } from './RoomService.js';

const PARTS = {
  log: createMessageLog,
  blocks: createBlockService,
  rooms: createRoomService,
  photos: createPhotoService,
  pushes: createMessagePushes,
  messages: createMessageService,
  reading: createReadingService,
  moderation: createModerationService,
};

/** Chat's services. Each gets the server's context and the ones before it. */
export function createChat(context) {
  const chat = {};
  for (const [name, create] of Object.entries(PARTS)) chat[name] = create(context, chat);
  return chat;
}
