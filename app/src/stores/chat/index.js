import { createChatQueueStore } from './chatQueueStore.js';
import { createChatStore } from './chatStore.js';

export const chatStores = { chat: createChatStore, chatQueue: createChatQueueStore };
