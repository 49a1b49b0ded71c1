import { isVisible } from '@wingcall/rules/chat/messages.js';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useConversation } from '../../hooks/chat/useConversation.js';
import { useWhyNotSpeak } from '../../hooks/chat/useWhyNotSpeak.js';
import { useFeedback } from '../../hooks/useStore.js';
import { EmptyState } from '../kit/index.js';
import CannotSpeak from './CannotSpeak.js';
import Composer from './Composer.js';
import MessageList from './MessageList.js';
import MessageMenu from './MessageMenu.js';
import PhotoSheet from './PhotoSheet.js';
import ReportSheet from './ReportSheet.js';
import SilenceSheet from './SilenceSheet.js';

const SHEETS = { menu: MessageMenu, report: ReportSheet, silence: SilenceSheet, photo: PhotoSheet };

const READERS = {
  company: 'Everyone in the production can read this room.',
  department: 'This room is for the department, its stage managers and admins.',
  direct: 'Only the two of you can read this. An admin sees a message only if it is reported.',
};

/** A room's messages and composer. It moves to `sought`, a message, whenever that changes. */
export default function Conversation({ room, sought }) {
  const conversation = useConversation(room.id);
  const { messages, jumpTo } = conversation;
  const refusal = useWhyNotSpeak(room);
  const { fail } = useFeedback();
  const list = useRef(null);
  const [opened, setOpened] = useState(null);

  const handleOpen = useCallback((sheet, { id }) => setOpened({ sheet, id }), []);
  const handleJump = useCallback(
    function jump(message) {
      jumpTo(message.position).catch((error) => fail(error, () => jump(message)));
    },
    [jumpTo, fail]
  );

  useEffect(() => {
    if (sought) handleJump(sought);
  }, [sought, handleJump]);

  const OpenSheet = SHEETS[opened?.sheet];
  const subject =
    opened && messages.find((message) => message.id === opened.id && isVisible(message));
  // A sheet closes with its message, and must not come back if the message is restored.
  if (opened && !subject) setOpened(null);

  return (
    <>
      {conversation.rows.length === 0 ? (
        <EmptyState icon={MessagesSquare} title="No messages yet" message={READERS[room.kind]} />
      ) : (
        <MessageList
          key={conversation.visit}
          ref={list}
          conversation={conversation}
          canReact={!refusal}
          onOpen={handleOpen}
          onJump={handleJump}
        />
      )}
      {refusal ? (
        <CannotSpeak room={room} refusal={refusal} />
      ) : (
        <Composer room={room} messages={messages} onSent={() => list.current?.showLatest()} />
      )}
      {subject && (
        <OpenSheet
          room={room}
          message={subject}
          onOpen={handleOpen}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
