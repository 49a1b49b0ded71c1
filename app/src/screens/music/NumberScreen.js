import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { Header, IconButton, Screen } from '../../components/kit/index.js';
import MiniPlayer from '../../components/music/MiniPlayer.js';
import NumberActions from '../../components/music/NumberActions.js';
import NumberDetail from '../../components/music/NumberDetail.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useFollowPlayer, useOpenTrack } from '../../hooks/music/usePlayback.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRow, useTable } from '../../hooks/useProduction.js';

/** One number. It moves on with the player. */
export default function NumberScreen({ route, navigation }) {
  const { numberId } = route.params;
  const navigator = useNavigator();
  const number = useRow('numbers', numberId);
  const count = useTable('numbers').size;
  const openTrack = useOpenTrack();
  const { canEdit } = useAbilities();
  // The menu keeps to the number that it was opened for, even if the player moves on beneath it.
  const [menuNumber, setMenuNumber] = useState(null);

  useFollowPlayer(numberId, (next) => navigation.setParams({ numberId: next }));

  if (!number) return <MissingScreen noun="number" />;
  return (
    <Screen>
      <Header
        title={number.title}
        subtitle={`${number.order + 1} of ${count} in the running order`}
        onBack={navigator.back}
      >
        {canEdit && (
          <IconButton
            icon={Ellipsis}
            label="Number options"
            onPress={() => setMenuNumber(number)}
          />
        )}
      </Header>
      <NumberDetail key={numberId} number={number} />
      {openTrack?.numberId !== numberId && <MiniPlayer />}
      {menuNumber && (
        <NumberActions
          number={menuNumber}
          onDeleted={navigator.back}
          onClose={() => setMenuNumber(null)}
        />
      )}
    </Screen>
  );
}
