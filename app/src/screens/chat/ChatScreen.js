import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import ChatLoaded from '../../components/chat/ChatLoaded.js';
import PeopleSheet from '../../components/chat/PeopleSheet.js';
import Room from '../../components/chat/Room.js';
import RoomList from '../../components/chat/RoomList.js';
import SearchSheet from '../../components/chat/SearchSheet.js';
import { IconButton, Screen, TwoPane } from '../../components/kit/index.js';
import AccountButton from '../../components/shell/AccountButton.js';
import TabHeader from '../../components/shell/TabHeader.js';
import { useOpenRoom } from '../../hooks/chat/useOpenRoom.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useAbilities, useRow, useRowsWhere } from '../../hooks/useProduction.js';

/** The Chat tab: the rooms, with the chosen one beside them on a wide screen. */
export default function ChatScreen({ route }) {
  const { roomId, at } = route.params ?? {};
  const { isWide } = useLayout();
  const { canWrite } = useAbilities();
  const openRoom = useOpenRoom();
  const [companyRoom] = useRowsWhere('rooms', 'kind', 'company');
  const chosen = useRow('rooms', roomId) ?? companyRoom;
  const [sheet, setSheet] = useState(null);

  const handleClose = () => setSheet(null);

  return (
    <Screen fullWidth>
      <TabHeader title="Chat">
        <IconButton icon={Search} label="Search all messages" onPress={() => setSheet('search')} />
        {canWrite && (
          <IconButton
            icon={SquarePen}
            label="New direct message"
            onPress={() => setSheet('people')}
          />
        )}
        <AccountButton />
      </TabHeader>
      <ChatLoaded>
        <TwoPane detail={chosen && <Room key={`${chosen.id}/${at}`} room={chosen} at={at} />}>
          <RoomList selectedId={isWide && chosen?.id} onNewDirect={() => setSheet('people')} />
        </TwoPane>
      </ChatLoaded>
      {sheet === 'search' && (
        <SearchSheet
          onChoose={(message) => openRoom(message.roomId, message.position)}
          onClose={handleClose}
        />
      )}
      {sheet === 'people' && (
        <PeopleSheet title="New direct message" room={companyRoom} onClose={handleClose} />
      )}
    </Screen>
  );
}
