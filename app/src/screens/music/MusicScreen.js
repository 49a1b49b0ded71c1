import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  DragHandle,
  EmptyState,
  HeaderButton,
  Screen,
  SortableList,
  Text,
  TwoPane,
} from '../../components/kit/index.js';
import NumberActions from '../../components/music/NumberActions.js';
import NumberDetail from '../../components/music/NumberDetail.js';
import NumberRow from '../../components/music/NumberRow.js';
import NumberSheet from '../../components/music/NumberSheet.js';
import WholeShowCard from '../../components/music/WholeShowCard.js';
import AccountButton from '../../components/shell/AccountButton.js';
import TabHeader from '../../components/shell/TabHeader.js';
import { MUSIC_ROUTES } from '../../constants/routes/files.js';
import { SPACE } from '../../constants/tokens.js';
import { useFollowPlayer } from '../../hooks/music/usePlayback.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useEditor, useRow, useRows } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';

/** The numbers in running order, with the chosen one's player beside them on a wide screen. */
export default function MusicScreen({ route, navigation }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const numbers = useRows('numbers');
  const chosen = useRow('numbers', route.params?.numberId) ?? numbers[0];
  const { canEdit, canWrite } = useAbilities();
  const { isWide } = useLayout();
  const { fail } = useFeedback();
  const [isAdding, setIsAdding] = useState(false);
  const [menuNumberId, setMenuNumberId] = useState(null);
  const menuNumber = useRow('numbers', menuNumberId);

  useFollowPlayer(chosen?.id, (numberId) => isWide && navigation.setParams({ numberId }));

  function handleOpen(numberId) {
    if (isWide) navigation.setParams({ numberId });
    else navigator.open(MUSIC_ROUTES.number, { numberId });
  }

  const renderRow = (number) => (
    <NumberRow
      number={number}
      isSelected={isWide && number === chosen}
      onPress={() => handleOpen(number.id)}
      trailing={
        canEdit && (
          <DragHandle
            label={`Move or change ${number.title}`}
            onPress={() => setMenuNumberId(number.id)}
          />
        )
      }
    />
  );

  const advice = canEdit
    ? 'List the musical numbers in running order, then give each its rehearsal tracks.'
    : 'Rehearsal tracks show here as soon as your stage manager adds them.';

  const detail = chosen && (
    <>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
        {chosen.title}
      </Text>
      <NumberDetail key={chosen.id} number={chosen} />
    </>
  );

  return (
    <Screen fullWidth>
      <TabHeader title="Music">
        {canEdit && (
          <HeaderButton
            icon={Plus}
            title="Number"
            label="New number"
            onPress={() => setIsAdding(true)}
          />
        )}
        <AccountButton />
      </TabHeader>
      <TwoPane detail={detail}>
        <SortableList
          data={numbers}
          canDrag={canEdit}
          renderRow={renderRow}
          ListHeaderComponent={WholeShowCard}
          onMove={(number, after) => editor.move('numbers', number, after?.id ?? null).catch(fail)}
          empty={
            <EmptyState
              icon={Music}
              title={canWrite ? 'No numbers yet' : 'No numbers'}
              message={canWrite ? advice : 'This production was archived with no music.'}
            >
              {canEdit && (
                <Button
                  icon={Plus}
                  title="Add the first number"
                  onPress={() => setIsAdding(true)}
                />
              )}
            </EmptyState>
          }
        />
      </TwoPane>
      {isAdding && <NumberSheet onClose={() => setIsAdding(false)} />}
      {menuNumber && <NumberActions number={menuNumber} onClose={() => setMenuNumberId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md } });
