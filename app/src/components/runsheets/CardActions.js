import { LIMITS } from '@wingcall/rules/limits.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useAction } from '../../hooks/useAction.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import {
  useAbilities,
  useDepartments,
  useEditor,
  useRowsWhere,
} from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Menu } from '../kit/index.js';
import NoteSheet from '../notes/NoteSheet.js';
import BeatPicker from './BeatPicker.js';
import CardSheet from './CardSheet.js';

/** What anyone, and an editor besides, can do with a cue: in its `beat`, or `isOnCueSheet`. */
export default function CardActions({ card, beat, isOnCueSheet, onClose }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const { canEdit, canWrite } = useAbilities();
  const { say } = useFeedback();
  const ask = useConfirmedAction();
  const label = cueLabel(card, useDepartments());
  const siblings = useRowsWhere('cards', 'beatId', beat.id);
  const ownLink = useRowsWhere('anchors', 'cardId', card.id).find(({ kind }) => kind === 'cue');
  const anchorId = ownLink?.id ?? beat.bookAnchorId;
  const [sheet, setSheet] = useState(null);

  const [moveAfter] = useAction((order) => editor.move('cards', card, siblings[order]?.id ?? null));

  const [moveTo] = useAction(async (target, { cards }) => {
    if (target.id === beat.id) return onClose();
    if (cards.length >= LIMITS.cardsPerBeat)
      return say(`A beat holds at most ${LIMITS.cardsPerBeat} cues.`, { tone: 'danger' });
    await editor.update('cards', card, { beatId: target.id });
    onClose();
    say(`Moved ${label} to “${target.title}”`);
  });

  const [toggleCut] = useAction(async () => {
    await editor.update('cards', card, { isCut: !card.isCut });
    say(card.isCut ? `${label} is back in the show` : `${label} is cut`);
  });

  function handleDelete() {
    const question = {
      title: `Delete ${label}?`,
      message: 'It can be restored from the beat’s history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    ask(question, () => editor.remove('cards', card));
  }

  if (sheet === 'note') return <NoteSheet beatId={beat.id} cardId={card.id} onClose={onClose} />;
  if (sheet === 'edit') return <CardSheet beat={beat} card={card} onClose={onClose} />;
  if (sheet === 'add') return <CardSheet beat={beat} like={card} onOwnBeat onClose={onClose} />;
  if (sheet === 'move') {
    return (
      <BeatPicker
        title={`Move ${label}`}
        subtitle="Choose the beat that it should go on."
        runsheetId={beat.runsheetId}
        nearBeatId={beat.id}
        onPick={moveTo}
        onClose={onClose}
      />
    );
  }

  const opens = (name) => ({ staysOpen: true, onPress: () => setSheet(name) });
  const goesTo = (route, params) => ({ onPress: () => navigator.open(route, params) });
  const canReorder = canEdit && !isOnCueSheet;
  const cutting = card.isCut
    ? { label: 'Bring it back', icon: Undo2 }
    : { label: 'Cut cue', icon: Scissors, hint: 'It stays on the sheet, but is not called.' };
  const items = [
    canEdit && { label: 'Edit cue', icon: Pencil, ...opens('edit') },
    canWrite && { label: 'Write a note', icon: StickyNote, ...opens('note') },
    anchorId && {
      label: 'Show in the Book',
      icon: BookOpen,
      ...goesTo(BOOK_ROUTES.tab, { anchorId }),
    },
    isOnCueSheet && {
      label: 'Open its beat',
      icon: Layers,
      ...goesTo(RUNSHEET_ROUTES.beat, { beatId: beat.id }),
    },
    canEdit && isOnCueSheet && { label: 'Add a cue after', icon: ArrowDownToLine, ...opens('add') },
    canReorder &&
      card.order > 0 && {
        label: 'Move up',
        icon: ArrowUp,
        onPress: () => moveAfter(card.order - 2),
      },
    canReorder &&
      card.order < siblings.length - 1 && {
        label: 'Move down',
        icon: ArrowDown,
        onPress: () => moveAfter(card.order + 1),
      },
    canEdit && { label: 'Move to another beat…', icon: ArrowRightLeft, ...opens('move') },
    canEdit && { ...cutting, onPress: toggleCut },
    { label: 'History', icon: RotateCcw, ...goesTo(SYNC_ROUTES.history, { rowId: card.id }) },
    canEdit && { label: 'Delete card', icon: Trash, isDestructive: true, onPress: handleDelete },
  ];
  return <Menu title={label} subtitle={card.text} items={items} onClose={onClose} />;
}
