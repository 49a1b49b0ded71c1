import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import { SearchField, Segments, Stack } from '../kit/index.js';

const VIEWS = [
  { value: 'beats', label: 'Beats' },
  { value: 'cues', label: 'Cue sheet' },
];

/** What stands above both views of a runsheet: the search or else its children, then the switch. */
export default function RunsheetViews({ view, onViewChange, query, onQueryChange, children }) {
  // Above a keyboard, the results need the room.
  const hasSwitch = !useLayout().isShort || query === null;
  return (
    <Stack style={styles.top}>
      {query === null ? (
        children
      ) : (
        <SearchField
          autoFocus
          label="Search beats and cues"
          value={query}
          onChange={onQueryChange}
        />
      )}
      {hasSwitch && <Segments options={VIEWS} value={view} onChange={onViewChange} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap, paddingBottom: SPACE.xs },
});
