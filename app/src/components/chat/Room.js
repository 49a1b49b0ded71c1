import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { usePeopleIn, useRoomMark, useRoomTitle } from '../../hooks/chat/useChat.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { countOf, dotted } from '../../utils/wording.js';
import { Header, IconButton, Stack, Text } from '../kit/index.js';
import ChatLoaded from './ChatLoaded.js';
import Conversation from './Conversation.js';
import PeopleSheet from './PeopleSheet.js';
import RoomDisc from './RoomDisc.js';
import RoomMenu from './RoomMenu.js';
import SearchSheet from './SearchSheet.js';

/** The header of a room that sits beside the list, under the tab's own. */
function PaneHeader({ room, title, subtitle, children }) {
  const styles = useStyles();
  return (
    <Stack row style={styles.paneHeader}>
      <RoomDisc room={room} />
      <Stack grow gap="none">
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

/** A room with its header. `at` is the position of a message to open it at. */
export default function Room({ room, at, onBack }) {
  const title = useRoomTitle(room);
  const people = usePeopleIn(room);
  const isOffline = useIsOffline();
  const { isMuted } = useRoomMark(room.id);
  const [sheet, setSheet] = useState(null);
  const [sought, setSought] = useState(/^\d{1,9}$/.test(at) ? { position: Number(at) } : null);

  const Heading = onBack ? Header : PaneHeader;
  const audience = room.kind === 'direct' ? 'Just you two' : countOf(people.length, 'member');
  const subtitle = dotted(isOffline && 'Offline', audience, isMuted && 'Muted');
  const handleClose = () => setSheet(null);

  return (
    <>
      <Heading room={room} title={title} subtitle={subtitle} onBack={onBack}>
        <IconButton icon={Search} label="Search this room" onPress={() => setSheet('search')} />
        <IconButton icon={Ellipsis} label="Room options" onPress={() => setSheet('menu')} />
      </Heading>
      <ChatLoaded>
        <Conversation room={room} sought={sought} />
      </ChatLoaded>
      {sheet === 'search' && <SearchSheet room={room} onChoose={setSought} onClose={handleClose} />}
      {sheet === 'menu' && (
        <RoomMenu room={room} onShowPeople={() => setSheet('people')} onClose={handleClose} />
      )}
      {sheet === 'people' && (
        <PeopleSheet title={`With you in ${title}`} room={room} onClose={handleClose} />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  paneHeader: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
}));
