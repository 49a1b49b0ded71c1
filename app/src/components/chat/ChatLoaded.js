import { useChat } from '../../hooks/chat/useChat.js';
import { useProductionId } from '../../hooks/useProduction.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { Loaded } from '../kit/index.js';

/** Shows its children once this production's chat is on the device. */
export default function ChatLoaded({ children }) {
  const productionId = useProductionId();
  const { retry } = useActions('chat');
  const request = {
    data: useChat(({ cursor }) => (cursor ? true : undefined)),
    failure: useStore('chat', ({ failures }) => failures[productionId]),
    reload: () => retry(productionId),
  };
  return <Loaded request={request}>{() => children}</Loaded>;
}
