import { formatCount } from '@wingcall/rules/limits.js';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import {
  Button,
  DragHandle,
  EmptyState,
  Header,
  HeaderButton,
  IconButton,
  Screen,
  SortableList,
  TwoPane,
} from '../../components/kit/index.js';
import ReadOnlyBook from '../../components/scripts/ReadOnlyBook.js';
import SceneRow from '../../components/scripts/SceneRow.js';
import SceneActions from '../../components/scripts/scenes/SceneActions.js';
import SceneEditor from '../../components/scripts/scenes/SceneEditor.js';
import OnlineButton from '../../components/shell/OnlineButton.js';
import { SCRIPT_ROUTES } from '../../constants/routes/scripts.js';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useSceneBeside } from '../../hooks/scripts/useSceneBeside.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useEditor, useRows } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';

/** The Book's scenes, to add, reorder and delete, with the chosen one beside them on a wide screen. */
export default function ScenesScreen({ route, navigation }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const pages = useRows('pages');
  const { canEdit } = useAbilities();
  const { isWide } = useLayout();
  const { fail } = useFeedback();
  const besideId = useSceneBeside({ route, navigation });
  const [menuId, setMenuId] = useState(null);

  if (!canEdit) return <ReadOnlyBook title="Scenes" />;
  const menuPage = pages.find(({ id }) => id === menuId);

  const handleAdd = () => navigator.open(SCRIPT_ROUTES.scene);

  function handleOpen(pageId) {
    if (isWide) navigation.setParams({ pageId });
    else navigator.open(SCRIPT_ROUTES.scene, { pageId });
  }

  const renderRow = (page, index) => (
    <SceneRow
      scene={page}
      number={index + 1}
      isSelected={page.id === besideId}
      onPress={() => handleOpen(page.id)}
      actions={
        <DragHandle label={`Move or change ${page.scene}`} onPress={() => setMenuId(page.id)} />
      }
    />
  );

  return (
    <Screen fullWidth>
      <Header
        title="Scenes"
        subtitle={pages.length > 0 && `${formatCount(pages.length)} in the Book`}
        onBack={navigator.back}
      >
        <IconButton
          icon={RotateCcw}
          label="Deleted scenes, in History"
          onPress={() => navigator.open(SYNC_ROUTES.history, { rowId: route.params.productionId })}
        />
        <HeaderButton icon={Plus} title="Scene" label="New scene" onPress={handleAdd} />
      </Header>
      {pages.length > 0 || besideId ? (
        <TwoPane detail={besideId && <SceneEditor key={besideId} pageId={besideId} />}>
          <SortableList
            data={pages}
            renderRow={renderRow}
            onMove={(page, after) => editor.move('pages', page, after?.id ?? null).catch(fail)}
          />
        </TwoPane>
      ) : (
        <EmptyState
          icon={ScrollText}
          title="No scenes yet"
          message="Import the whole script, or type it scene by scene."
        >
          <OnlineButton
            icon={FileUp}
            title="Import a script"
            onPress={() => navigator.open(SCRIPT_ROUTES.import)}
          />
          <Button kind="secondary" icon={Plus} title="Write the first scene" onPress={handleAdd} />
        </EmptyState>
      )}
      {menuPage && <SceneActions page={menuPage} onClose={() => setMenuId(null)} />}
    </Screen>
  );
}
