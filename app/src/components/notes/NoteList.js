import { NOTE_STATUS_NAMES } from '@wingcall/rules/notes/responses.js';
import { searchNotes } from '@wingcall/rules/notes/search.js';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useAbilities, useDepartments, useTable } from '../../hooks/useProduction.js';
import { optionsFrom } from '../../utils/options.js';
import { Button, EmptyState, List, Picker } from '../kit/index.js';
import NoteCard from './NoteCard.js';

const RECEIVED_FILTERS = optionsFrom({ toDo: 'To do', open: 'Open', done: 'Done', all: 'All' });
const SENT_FILTERS = optionsFrom({ all: 'All', ...NOTE_STATUS_NAMES });

const passes = (filter, { status }) =>
  filter === 'all' || (filter === 'toDo' ? status !== 'done' : status === filter);

/** Received or sent notes, narrowed by state and by a search. */
export default function NoteList({ notes, isSent, query, hidesFilters, selectedId, onOpen }) {
  const cards = useTable('cards');
  const members = useTable('members');
  const departments = useDepartments();
  const { canWrite } = useAbilities();
  const filters = isSent ? SENT_FILTERS : RECEIVED_FILTERS;
  const [filter, setFilter] = useState(filters[0].value);
  const wanted = useDeferredValue(query);

  const shown = useMemo(() => {
    const inState = notes.filter((note) => passes(filter, note));
    return searchNotes(inState, wanted, { cards, members, departments });
  }, [notes, filter, wanted, cards, members, departments]);

  const nothing =
    filter === 'toDo' && !wanted
      ? { icon: CheckCheck, tone: 'live', title: 'All done', message: 'No note is waiting on you.' }
      : { icon: SearchX, title: 'No note matches' };

  return (
    <>
      {!hidesFilters && (
        <View style={styles.filters}>
          <Picker asFilter label="Show" options={filters} value={filter} onChange={setFilter} />
        </View>
      )}
      <List
        key={filter}
        data={shown}
        renderItem={({ item }) => (
          <NoteCard
            note={item}
            canAnswer={canWrite && !isSent}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
          />
        )}
        empty={
          <EmptyState {...nothing}>
            {filter !== 'all' && (
              <Button kind="secondary" title="Show all notes" onPress={() => setFilter('all')} />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
