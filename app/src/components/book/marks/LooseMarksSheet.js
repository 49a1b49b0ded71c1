import { inBookOrder } from '@wingcall/rules/book/marks.js';
import { whereToLook } from '@wingcall/rules/book/scriptOrder.js';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteMark } from '../../../hooks/book/useDeleteMark.js';
import { useLooseMarks } from '../../../hooks/book/useMarks.js';
import { useAnchors } from '../../../hooks/scripts/useAnchors.js';
import { useRows, useTable } from '../../../hooks/useProduction.js';
import { Button, EmptyState, IconButton, List, Sheet, Stack } from '../../kit/index.js';
import MarkCard from './MarkCard.js';

/** "Needs placing": the marks whose words were cut or rewritten, each with what it used to be on. */
export default function LooseMarksSheet({ onPlace, onClose }) {
  const marks = inBookOrder(useLooseMarks(), useRows('pages'));
  const book = {
    anchors: useAnchors(),
    beats: useTable('beats'),
    pages: useTable('pages'),
    members: useTable('members'),
  };
  const remove = useDeleteMark();

  return (
    <Sheet
      tall
      title="Needs placing"
      subtitle="The words under these marks were cut or rewritten."
      onClose={onClose}
    >
      <List
        data={marks}
        renderItem={({ item }) => (
          <MarkCard mark={item}>
            <Button
              compact
              icon={MapPin}
              title="Place"
              onPress={() => onPlace(item, whereToLook(item, book))}
            />
            <Stack grow />
            <IconButton
              bare
              tone="danger"
              icon={Trash}
              label="Delete"
              onPress={() => remove(item)}
            />
          </MarkCard>
        )}
        empty={<EmptyState icon={Check} tone="live" title="Everything has its place" />}
      />
    </Sheet>
  );
}
