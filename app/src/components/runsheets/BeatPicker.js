import { searchSteps } from '@wingcall/rules/runsheets/search.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { List, SearchField, Sheet, Stack } from '../kit/index.js';
import BeatRow from './BeatRow.js';
import NothingFound from './NothingFound.js';
import StepHeading from './StepHeading.js';

/** Finds a beat by cue number, title or scene, opening at `nearBeatId`. Children sit above the list. */
export default function BeatPicker({ runsheetId, nearBeatId, onPick, children, ...sheet }) {
  const outline = useOutline(runsheetId);
  const departments = useDepartments();
  const [query, setQuery] = useState('');
  const steps = useMemo(
    () => searchSteps(outline.steps, query, departments),
    [outline, query, departments]
  );
  // Above a keyboard, the results need the room.
  const showsOnlyResults = useLayout().isShort && query !== '' && steps.length > 0;

  return (
    <Sheet tall {...sheet}>
      <Stack style={styles.top}>
        <SearchField label="Cue number, title or scene" value={query} onChange={setQuery} />
        {!showsOnlyResults && children}
      </Stack>
      <List
        key={query}
        data={steps}
        keyExtractor={(step) => step.beat.id}
        openAt={query ? undefined : outline.stepByBeatId.get(nearBeatId)?.index}
        renderItem={({ item, index }) => (
          <>
            {!showsOnlyResults && <StepHeading step={item} previous={steps[index - 1]} />}
            <BeatRow
              step={item}
              isSelected={item.beat.id === nearBeatId}
              onPress={() => onPick(item.beat, item)}
            />
          </>
        )}
        empty={<NothingFound />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
