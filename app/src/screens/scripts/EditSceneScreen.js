import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { Header, IconButton, Screen } from '../../components/kit/index.js';
import ReadOnlyBook from '../../components/scripts/ReadOnlyBook.js';
import SceneActions from '../../components/scripts/scenes/SceneActions.js';
import SceneEditor from '../../components/scripts/scenes/SceneEditor.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useSceneDraft } from '../../hooks/scripts/useSceneDraft.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useTable } from '../../hooks/useProduction.js';

/** Edits the scene `pageId` from `offset`, or writes a new one, last or after the scene `afterId`. */
export default function EditSceneScreen({ route }) {
  const { pageId, afterId, offset } = route.params;
  const navigator = useNavigator();
  const pages = useTable('pages');
  const { canEdit } = useAbilities();
  const { draft } = useSceneDraft(pageId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const page = pages.get(pageId);
  const after = pages.get(afterId);
  const title = pageId ? 'Edit scene' : 'New scene';
  if (!canEdit) return <ReadOnlyBook title={title} />;
  if (pageId && !page && !draft) return <MissingScreen noun="scene" />;

  const newPlace = after ? `After ${after.scene}` : 'At the end of the Book';
  return (
    <Screen>
      <Header
        title={title}
        subtitle={page ? `Scene ${page.order + 1} of ${pages.size}` : newPlace}
        onBack={navigator.back}
      >
        {page && (
          <IconButton icon={Ellipsis} label="Scene options" onPress={() => setIsMenuOpen(true)} />
        )}
      </Header>
      <SceneEditor
        key={pageId}
        pageId={pageId}
        afterId={after?.id}
        openAt={Number(offset)}
        onSaved={navigator.back}
      />
      {isMenuOpen && page && (
        <SceneActions page={page} onDeleted={navigator.back} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
