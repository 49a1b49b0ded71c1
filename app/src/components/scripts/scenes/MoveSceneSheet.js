import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useAction } from '../../../hooks/useAction.js';
import { useEditor, useRows } from '../../../hooks/useProduction.js';
import { List, Row, Sheet } from '../../kit/index.js';
import SceneRow from '../SceneRow.js';

const TOP = { id: 'top' };

/** Moves a scene without dragging it. */
export default function MoveSceneSheet({ page, onClose }) {
  const editor = useEditor();
  const others = useRows('pages').filter(({ id }) => id !== page.id);

  const [moveAfter] = useAction((afterId) => editor.move('pages', page, afterId).then(onClose));

  const renderPlace = ({ item }) =>
    item === TOP ? (
      <Row icon={ArrowUpToLine} tone="accent" title="To the top" onPress={() => moveAfter(null)} />
    ) : (
      <SceneRow scene={item} number={item.order + 1} onPress={() => moveAfter(item.id)} />
    );

  return (
    <Sheet
      tall
      title={`Move “${page.scene}”`}
      subtitle="Choose the scene that it should follow."
      onClose={onClose}
    >
      <List data={[TOP, ...others]} renderItem={renderPlace} />
    </Sheet>
  );
}
