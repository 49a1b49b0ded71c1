import { formatDuration } from '@wingcall/rules/time.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import BeatTrigger from '../book/BeatTrigger.js';
import {
  Button,
  DragHandle,
  EmptyState,
  IconButton,
  SortableList,
  Stack,
  Text,
} from '../kit/index.js';
import BeatActions from './BeatActions.js';
import BeatSheet from './BeatSheet.js';
import CardActions from './CardActions.js';
import CardRow from './CardRow.js';
import CardSheet from './CardSheet.js';

/** A beat's details and its cards, in the order that they are called. */
export default function BeatDetail({ beat, onDeleted }) {
  const editor = useEditor();
  const { canEdit } = useAbilities();
  const { fail } = useFeedback();
  const { cards, section } = useOutline(beat.runsheetId).stepByBeatId.get(beat.id);
  const [{ sheet, card }, setOpen] = useState({});
  const handleClose = () => setOpen({});
  const facts = dotted(
    section.title,
    beat.isInterval && 'Interval',
    beat.durationSec !== null && formatDuration(beat.durationSec)
  );

  const renderRow = (row) => (
    <CardRow
      card={row}
      onPress={canEdit ? () => setOpen({ sheet: 'card', card: row }) : undefined}
      renderTrailing={(label) =>
        canEdit && (
          <DragHandle
            label={`Move or change ${label}`}
            onPress={() => setOpen({ sheet: 'cardMenu', card: row })}
          />
        )
      }
    />
  );

  return (
    <>
      <Stack gap="xs" style={styles.summary}>
        <Stack row>
          <Stack grow gap="xs">
            {Boolean(facts) && (
              <Text variant="label" tone="muted">
                {facts}
              </Text>
            )}
            <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
              {beat.title}
            </Text>
          </Stack>
          {canEdit && (
            <IconButton
              icon={Pencil}
              label="Edit beat"
              onPress={() => setOpen({ sheet: 'beat' })}
            />
          )}
          {canEdit && (
            <IconButton
              icon={Ellipsis}
              label="Beat options"
              onPress={() => setOpen({ sheet: 'beatMenu' })}
            />
          )}
        </Stack>
        <BeatTrigger beat={beat} opensBook />
      </Stack>
      <SortableList
        data={cards}
        canDrag={canEdit}
        renderRow={renderRow}
        onMove={(moved, after) => editor.move('cards', moved, after?.id ?? null).catch(fail)}
        empty={
          <EmptyState
            icon={Layers}
            title="No cards on this beat"
            message="Light, sound, video, blocking and presets that go together belong here."
          />
        }
      />
      {canEdit && (
        <Button
          icon={Plus}
          title="New card"
          onPress={() => setOpen({ sheet: 'card' })}
          style={styles.add}
        />
      )}
      {sheet === 'beat' && (
        <BeatSheet runsheetId={beat.runsheetId} beat={beat} onClose={handleClose} />
      )}
      {sheet === 'beatMenu' && (
        <BeatActions beat={beat} onDeleted={onDeleted} onClose={handleClose} />
      )}
      {sheet === 'card' && <CardSheet beat={beat} card={card} onClose={handleClose} />}
      {sheet === 'cardMenu' && <CardActions card={card} siblings={cards} onClose={handleClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
  add: { marginHorizontal: SPACE.md, marginVertical: SPACE.gap },
});
