import { useMessageActions } from '../../hooks/chat/useMessageActions.js';
import { useWhyNotSpeak } from '../../hooks/chat/useWhyNotSpeak.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { gistOf } from '../../utils/chat/chatWording.js';
import { dotted } from '../../utils/wording.js';
import { Menu } from '../kit/index.js';
import ReactionPicker from './ReactionPicker.js';

/** What a long press on a message opens. */
export default function MessageMenu({ room, message, onOpen, onClose }) {
  const canSpeak = !useWhyNotSpeak(room);
  const items = useMessageActions({ room, message, canSpeak, onOpen });
  const title = dotted(useNameOf(message.authorId), useDayTimes().time(message.createdAt));

  return (
    <Menu title={title} subtitle={gistOf(message)} items={items} onClose={onClose}>
      <ReactionPicker message={message} canReact={canSpeak && !message.queued} onChosen={onClose} />
    </Menu>
  );
}
