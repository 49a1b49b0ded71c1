import dayjs from 'dayjs';
import UserCheck from 'lucide-react-native/icons/user-check';
import {
  Button,
  EmptyState,
  Header,
  Loaded,
  Row,
  Screen,
  Scroll,
  Text,
} from '../../components/kit/index.js';
import { useBlocking, useBlocks } from '../../hooks/chat/useBlocks.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { memberName } from '../../utils/wording.js';

function BlockedRow({ block }) {
  const { unblock } = useBlocking();
  const name = memberName(block);
  return (
    <Row
      avatar={name}
      title={name}
      subtitle={`Since ${dayjs(block.createdAt).format('D MMM YYYY')}`}
      actions={
        <Button
          compact
          kind="secondary"
          title="Unblock"
          label={`Unblock ${name}`}
          onPress={() => unblock(block.blockedId, name)}
        />
      }
    />
  );
}

function BlockedList({ blocks }) {
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon={UserCheck}
        title="Nobody is blocked"
        message="To block someone, press and hold one of their messages in chat."
      />
    );
  }
  return (
    <Scroll>
      <Text variant="small" tone="muted">
        They have not been told. Unblocking someone brings back all their messages.
      </Text>
      {blocks.map((block) => (
        <BlockedRow key={block.blockedId} block={block} />
      ))}
    </Scroll>
  );
}

/** Everyone whom this person has blocked, in any production. */
export default function BlockedPeopleScreen() {
  const navigator = useNavigator();
  const blocks = useBlocks();
  const request = useRequest(useActions('chat').refreshBlocks);
  const isKnown = useStore('chat', (state) => state.blocks !== null) || blocks.length > 0;

  return (
    <Screen>
      <Header title="Blocked people" onBack={navigator.back} />
      <Loaded request={{ ...request, data: isKnown ? blocks : undefined }}>
        {() => <BlockedList blocks={blocks} />}
      </Loaded>
    </Screen>
  );
}
