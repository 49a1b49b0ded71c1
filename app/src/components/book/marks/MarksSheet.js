import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { RUNSHEET_ROUTES } from '../../../constants/routes/runsheets.js';
import { useMarginRunsheet } from '../../../hooks/book/useBookSettings.js';
import { useDeleteMark } from '../../../hooks/book/useDeleteMark.js';
import { useMarksFrom, useMayChange } from '../../../hooks/book/useMarks.js';
import { useAnchors } from '../../../hooks/scripts/useAnchors.js';
import { useNavigator } from '../../../hooks/useNavigator.js';
import { useAbilities } from '../../../hooks/useProduction.js';
import { Button, IconButton, Sheet, Stack } from '../../kit/index.js';
import MarkCard from './MarkCard.js';
import MarkSheet from './MarkSheet.js';

/** The marks with these `ids`, and what this person may do with each. */
export default function MarksSheet({ ids, onMove, onMarkAgain, onClose }) {
  const navigator = useNavigator();
  const anchors = useAnchors();
  const marksFrom = useMarksFrom(useMarginRunsheet()[0]);
  const { canWrite } = useAbilities();
  const mayChange = useMayChange();
  const remove = useDeleteMark();
  const [editing, setEditing] = useState(null);
  const marks = marksFrom(ids.flatMap((id) => anchors.get(id) ?? []));

  if (editing)
    return <MarkSheet mark={editing} kind={editing.kind} onClose={() => setEditing(null)} />;
  if (marks.length === 0) return null;
  const [first] = marks;

  function handleOpen(route, params) {
    onClose();
    navigator.open(route, params);
  }

  function handleOpenCard({ runsheetId }, { beatId, department }) {
    handleOpen(RUNSHEET_ROUTES.runsheet, { runsheetId, beatId, department, view: 'cues' });
  }

  return (
    <Sheet title={first.detached ? 'Needs placing' : 'On this line'} onClose={onClose}>
      {marks.map((mark) => (
        <MarkCard key={mark.id} mark={mark} onOpenCard={(card) => handleOpenCard(mark, card)}>
          {mark.beat && (
            <Button
              compact
              kind="secondary"
              icon={ListOrdered}
              title="Open beat"
              onPress={() => handleOpen(RUNSHEET_ROUTES.beat, { beatId: mark.beat.id })}
            />
          )}
          <Stack grow />
          {mayChange(mark) && (
            <Stack row gap="none">
              <IconButton
                bare
                tone="soft"
                icon={Pencil}
                label="Edit"
                onPress={() => setEditing(mark)}
              />
              <IconButton bare tone="soft" icon={Move} label="Move" onPress={() => onMove(mark)} />
              <IconButton
                bare
                tone="danger"
                icon={Trash}
                label="Delete"
                onPress={() => remove(mark)}
              />
            </Stack>
          )}
        </MarkCard>
      ))}
      {canWrite && !first.detached && (
        <Button
          compact
          kind="quiet"
          icon={Plus}
          title="Add another mark here"
          onPress={() => onMarkAgain(first)}
        />
      )}
    </Sheet>
  );
}
