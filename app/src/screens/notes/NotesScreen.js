import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import CompanyHeader from '../../components/company/CompanyHeader.js';
import {
  Button,
  EmptyState,
  HeaderButton,
  IconButton,
  Screen,
  SearchField,
  Segments,
  Stack,
  TwoPane,
} from '../../components/kit/index.js';
import NoteDetail from '../../components/notes/NoteDetail.js';
import NoteList from '../../components/notes/NoteList.js';
import NoteSheet from '../../components/notes/NoteSheet.js';
import { NOTE_ROUTES } from '../../constants/routes/reports.js';
import { SPACE } from '../../constants/tokens.js';
import { useNotes } from '../../hooks/notes/useNotes.js';
import { useWaitingNotes } from '../../hooks/notes/useWaitingNotes.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useRow } from '../../hooks/useProduction.js';

const NONE_YET = {
  received: {
    title: 'No notes for you',
    message: 'Notes written to you or your department arrive here.',
  },
  sent: {
    title: 'No notes sent',
    message: 'Write to a person or a department, and see who has acknowledged it.',
  },
};

/** "For me" and "Sent", with the chosen note beside them on a wide screen. */
export default function NotesScreen({ route, navigation }) {
  const box = route.params?.box === 'sent' ? 'sent' : 'received';
  const navigator = useNavigator();
  const notes = useNotes()[box];
  const waiting = useWaitingNotes();
  const chosen = useRow('notes', route.params?.noteId);
  const { canWrite } = useAbilities();
  const { isWide, isShort } = useLayout();
  const [query, setQuery] = useState(null);
  const [isWriting, setIsWriting] = useState(false);

  const isSearching = query !== null && notes.length > 0;
  // Above a keyboard there is room for the tabs and filters, or for what was found.
  const hidesFilters = isSearching && isShort;

  const handleWrite = () => setIsWriting(true);
  const handleBox = (next) => navigation.setParams({ box: next, noteId: undefined });

  const handleOpen = useCallback(
    ({ id }) => {
      if (isWide) navigation.setParams({ noteId: id });
      else navigator.open(NOTE_ROUTES.note, { noteId: id });
    },
    [isWide, navigation, navigator]
  );

  const detail = chosen ? (
    <NoteDetail key={chosen.id} note={chosen} />
  ) : (
    <EmptyState icon={StickyNote} tone="muted" title="Choose a note to read it" />
  );

  return (
    <Screen fullWidth={notes.length > 0}>
      <CompanyHeader title="Notes">
        {notes.length > 0 && (
          <IconButton
            icon={Search}
            label="Search"
            isActive={isSearching}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )}
        {canWrite && (
          <HeaderButton icon={Plus} title="Note" label="New note" onPress={handleWrite} />
        )}
      </CompanyHeader>
      <TwoPane detail={notes.length > 0 && detail}>
        <Stack style={styles.top}>
          {!hidesFilters && (
            <Segments
              options={[
                { value: 'received', label: 'For me', count: waiting },
                { value: 'sent', label: 'Sent' },
              ]}
              value={box}
              onChange={handleBox}
            />
          )}
          {isSearching && (
            <SearchField
              autoFocus
              label="Words, cue, person or department"
              value={query}
              onChange={setQuery}
            />
          )}
        </Stack>
        {notes.length > 0 ? (
          <NoteList
            key={box}
            notes={notes}
            isSent={box === 'sent'}
            query={query ?? ''}
            hidesFilters={hidesFilters}
            selectedId={isWide ? chosen?.id : null}
            onOpen={handleOpen}
          />
        ) : (
          <EmptyState icon={StickyNote} tone="blocking" {...NONE_YET[box]}>
            {canWrite && <Button icon={Plus} title="Write a note" onPress={handleWrite} />}
          </EmptyState>
        )}
      </TwoPane>
      {isWriting && (
        <NoteSheet onSent={() => handleBox('sent')} onClose={() => setIsWriting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.md, paddingTop: SPACE.gap },
});
