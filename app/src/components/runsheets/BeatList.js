import { searchSteps } from '@wingcall/rules/runsheets/search.js';
import { useMemo, useRef, useState } from 'react';
import { useReveal } from '../../hooks/cueSheets/useReveal.js';
import { useDepartments, useAbilities, useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { DragHandle, SortableList } from '../kit/index.js';
import BeatActions from './BeatActions.js';
import BeatRow from './BeatRow.js';
import NothingFound from './NothingFound.js';
import StepHeading from './StepHeading.js';

const beatIdOf = (step) => step.beat.id;

/** A runsheet's beats. Editors drag a beat by its handle, or tap the handle for its menu. */
export default function BeatList({
  outline,
  query,
  aboveList,
  selectedId,
  revealedId,
  onOpen,
  onAdded,
}) {
  const editor = useEditor();
  const departments = useDepartments();
  const { canEdit } = useAbilities();
  const { fail } = useFeedback();
  const [menuBeat, setMenuBeat] = useState(null);
  const steps = useMemo(
    () => searchSteps(outline.steps, query, departments),
    [outline, query, departments]
  );
  const listRef = useRef(null);
  useReveal(
    listRef,
    revealedId,
    steps.findIndex(({ beat }) => beat.id === revealedId)
  );

  const renderRow = (step) => (
    <BeatRow
      step={step}
      isSelected={step.beat.id === selectedId}
      onPress={() => onOpen(step.beat)}
      trailing={
        canEdit && (
          <DragHandle
            label={`Move or change ${step.beat.title}`}
            onPress={() => setMenuBeat(step.beat)}
          />
        )
      }
    />
  );

  return (
    <>
      <SortableList
        ref={listRef}
        data={steps}
        ListHeaderComponent={aboveList}
        keyExtractor={beatIdOf}
        canDrag={canEdit && steps === outline.steps}
        renderRow={renderRow}
        renderAbove={(step, index) => <StepHeading step={step} previous={steps[index - 1]} />}
        onMove={(step, after) =>
          editor.move('beats', step.beat, after?.beat.id ?? null).catch(fail)
        }
        empty={<NothingFound />}
      />
      {menuBeat && (
        <BeatActions beat={menuBeat} onAdded={onAdded} onClose={() => setMenuBeat(null)} />
      )}
    </>
  );
}
