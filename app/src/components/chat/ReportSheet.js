import { REASON_NAMES } from '@wingcall/rules/chat/moderation.js';
import { reportForm } from '@wingcall/rules/chat/schemas.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useBlocking } from '../../hooks/chat/useBlocks.js';
import { useSendIn } from '../../hooks/chat/useChat.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useRow } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { gistOf } from '../../utils/chat/chatWording.js';
import { optionsFrom } from '../../utils/options.js';
import { Button, FormField, Picker, Sheet, Text, Toggle } from '../kit/index.js';

const REASONS = optionsFrom(REASON_NAMES);

function whoLearns(room, sender) {
  if (room.kind !== 'direct')
    return 'Only admins will see that you reported it. Its sender is never told who did.';
  return isActive(sender) && isAdmin(sender)
    ? 'Its sender is an admin, so will see this report and can tell that it is yours. You may prefer to tell someone you trust. Blocking is never shown to them.'
    : 'Admins will see this one message and that you reported it, but nothing else from your conversation.';
}

/** Reports a message to the admins, and can block its sender in the same step. */
export default function ReportSheet({ room, message, onClose }) {
  const send = useSendIn(room.id);
  const name = useNameOf(message.authorId);
  const sender = useRow('members', message.authorId);
  const isOffline = useIsOffline();
  const { say } = useFeedback();
  const { block } = useBlocking();
  const [alsoBlocks, setAlsoBlocks] = useState(false);

  const form = useDraftForm({
    name: `chat-report:${message.id}`,
    schema: reportForm,
    defaultValues: { reason: '', comment: '' },
    onSubmit(values) {
      send({ type: 'report', messageId: message.id, ...values });
      if (alsoBlocks) block(message.authorId, name);
      onClose();
      say(
        isOffline
          ? 'Your report goes when you are back online'
          : 'Reported. You will hear the outcome.'
      );
    },
  });

  return (
    <Sheet
      title="Report message"
      subtitle={`${name}: ${gistOf(message)}`}
      onClose={onClose}
      footer={<Button icon={Flag} title="Send report" onPress={form.submit} />}
    >
      <FormField
        form={form}
        name="reason"
        as={Picker}
        label="What is wrong with it?"
        options={REASONS}
      />
      <FormField multiline form={form} name="comment" label="Comment (optional)" />
      <Toggle label={`Also block ${name}`} value={alsoBlocks} onChange={setAlsoBlocks} />
      <Text variant="small" tone="muted">
        {whoLearns(room, sender)}
      </Text>
    </Sheet>
  );
}
