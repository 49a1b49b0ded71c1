import { departmentName } from '@wingcall/rules/departments.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { formatDuration } from '@wingcall/rules/time.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useCueFlags } from '../../hooks/cueSheets/useCueFlags.js';
import { useIsLiveBeat, useIsRunning } from '../../hooks/show/useLivePlace.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useDepartments, useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import BeatTrigger from '../book/BeatTrigger.js';
import {
  Button,
  Chip,
  DragHandle,
  EmptyState,
  IconButton,
  SortableList,
  Stack,
  Text,
} from '../kit/index.js';
import LivePlaceChip from '../show/LivePlaceChip.js';
import BeatActions from './BeatActions.js';
import BeatSheet from './BeatSheet.js';
import CardActions from './CardActions.js';
import CardRow from './CardRow.js';
import CardSheet from './CardSheet.js';

const LONG_TITLE_CHARS = 30;

/** A beat's details and its cards, in the order that they are called. Other props go to its menu. */
export default function BeatDetail({ beat, ...beatEvents }) {
  const editor = useEditor();
  const { canEdit } = useAbilities();
  const departments = useDepartments();
  const flags = useCueFlags(beat.runsheetId);
  const isRunning = useIsRunning(beat.runsheetId);
  const isLive = useIsLiveBeat(beat);
  const { isShort } = useLayout();
  const isCramped = useIsCramped();
  const { fail } = useFeedback();
  const { cards, section } = useOutline(beat.runsheetId).stepByBeatId.get(beat.id);
  const [{ sheet, card }, setOpen] = useState({});
  const handleClose = () => setOpen({});
  const facts = dotted(
    section.title,
    beat.isInterval && 'Interval',
    beat.durationSec !== null && formatDuration(beat.durationSec)
  );

  function renderRow(row) {
    const label = cueLabel(row, departments);
    const show = (name) => () => setOpen({ sheet: name, card: row });
    return (
      <CardRow
        card={row}
        caption={departmentName(departments, row.department)}
        flag={flags.get(row.id)}
        onPress={show(canEdit ? 'card' : 'cardMenu')}
        trailing={
          canEdit ? (
            <DragHandle label={`Move or change ${label}`} onPress={show('cardMenu')} />
          ) : (
            <IconButton
              bare
              icon={Ellipsis}
              label={`Options for ${label}`}
              onPress={show('cardMenu')}
            />
          )
        }
      />
    );
  }

  const opens = (name) => ({ onPress: () => setOpen({ sheet: name }) });
  const summary = (
    <Stack gap="xs" style={styles.summary}>
      {Boolean(facts) && (
        <Text variant="label" tone="muted">
          {facts}
        </Text>
      )}
      <Stack row={!isCramped}>
        <Text
          role="heading"
          aria-level={2}
          variant={isShort || beat.title.length > LONG_TITLE_CHARS ? 'heading' : 'title'}
          grow={!isCramped}
        >
          {beat.title}
        </Text>
        {canEdit && (
          <Stack row>
            <IconButton icon={Pencil} label="Edit beat" {...opens('beat')} />
            <IconButton icon={Ellipsis} label="Beat options" {...opens('beatMenu')} />
            {isShort && <IconButton isActive icon={Plus} label="New card" {...opens('card')} />}
          </Stack>
        )}
      </Stack>
      <BeatTrigger beat={beat} opensBook />
      {isRunning && (
        <Stack row>
          {isLive ? <LivePlaceChip beatId={beat.id} /> : <Chip icon={Radio} title="Show running" />}
        </Stack>
      )}
    </Stack>
  );

  return (
    <>
      <SortableList
        data={cards}
        canDrag={canEdit}
        renderRow={renderRow}
        onMove={(moved, after) => editor.move('cards', moved, after?.id ?? null).catch(fail)}
        ListHeaderComponent={summary}
        ListEmptyComponent={
          <EmptyState
            icon={Layers}
            title="No cards on this beat"
            message="Light, sound, video, blocking and presets that go together belong here."
          />
        }
      />
      {canEdit && !isShort && (
        <Button icon={Plus} title="New card" {...opens('card')} style={styles.add} />
      )}
      {sheet === 'beat' && (
        <BeatSheet runsheetId={beat.runsheetId} beat={beat} onClose={handleClose} />
      )}
      {sheet === 'beatMenu' && <BeatActions beat={beat} {...beatEvents} onClose={handleClose} />}
      {sheet === 'card' && <CardSheet beat={beat} card={card} onClose={handleClose} />}
      {sheet === 'cardMenu' && <CardActions card={card} beat={beat} onClose={handleClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACE.xs, paddingBottom: SPACE.gap },
  add: { marginHorizontal: SPACE.md, marginVertical: SPACE.gap },
});
