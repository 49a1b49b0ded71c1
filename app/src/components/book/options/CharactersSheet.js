import { listCharacters } from '@wingcall/rules/book/setScene.js';
import Drama from 'lucide-react-native/icons/drama';
import { useMemo } from 'react';
import { useMyCharacters } from '../../../hooks/book/useBookSettings.js';
import { useRows } from '../../../hooks/useProduction.js';
import { blocksOf } from '../../../utils/book/sceneBlocks.js';
import { countOf } from '../../../utils/wording.js';
import { EmptyState, List, Sheet, Toggle } from '../../kit/index.js';

/** Chooses whose lines are lit: several, for someone who doubles or sings with the company. */
export default function CharactersSheet({ onClose }) {
  const pages = useRows('pages');
  const characters = useMemo(
    () => listCharacters(pages.flatMap((page) => blocksOf(page))),
    [pages]
  );
  const [mine, setMine] = useMyCharacters();

  function handleChange(changed, isMine) {
    const names = characters.map(({ name }) => name);
    setMine(names.filter((name) => (name === changed ? isMine : mine.includes(name))));
  }

  return (
    <Sheet
      tall
      title="My character’s lines"
      subtitle="They are lit in every scene, on this device."
      onClose={onClose}
    >
      <List
        data={characters}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, speeches } }) => (
          <Toggle
            label={name}
            hint={countOf(speeches, 'speech', 'speeches')}
            value={mine.includes(name)}
            onChange={(isMine) => handleChange(name, isMine)}
          />
        )}
        empty={
          <EmptyState
            icon={Drama}
            title="No speakers found"
            message="A speaker is a name in capitals above a speech, or a name and a colon before it."
          />
        }
      />
    </Sheet>
  );
}
