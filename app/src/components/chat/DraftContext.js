import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import { useNameOf } from '../../hooks/members/useNames.js';
import { gistOf } from '../../utils/chat/chatWording.js';
import { Icon, IconButton, Stack, Text } from '../kit/index.js';

/** The message being answered or edited, which may be too far back to be on the device. */
export default function DraftContext({ isEdit, message, onCancel }) {
  const name = useNameOf(message?.authorId);
  return (
    <Stack row>
      <Icon icon={isEdit ? Pencil : Reply} tone="accent" />
      <Stack grow gap="none">
        <Text variant="caption" bold tone="accent" numberOfLines={1}>
          {isEdit ? 'Editing your message' : `Replying to ${message ? name : 'an earlier message'}`}
        </Text>
        {message && (
          <Text variant="small" tone="soft" numberOfLines={1}>
            {gistOf(message)}
          </Text>
        )}
      </Stack>
      <IconButton
        bare
        icon={X}
        label={isEdit ? 'Cancel edit' : 'Cancel reply'}
        onPress={onCancel}
      />
    </Stack>
  );
}
