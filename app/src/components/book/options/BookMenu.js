import Drama from 'lucide-react-native/icons/drama';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SCRIPT_ROUTES } from '../../../constants/routes/scripts.js';
import { SPACE } from '../../../constants/tokens.js';
import { useReadingOffset } from '../../../hooks/book/useBookPlace.js';
import { useMyCharacters } from '../../../hooks/book/useBookSettings.js';
import { useScriptFile } from '../../../hooks/book/useScriptFile.js';
import { useNavigator } from '../../../hooks/useNavigator.js';
import { useAbilities } from '../../../hooks/useProduction.js';
import { useIsOffline } from '../../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../../utils/wording.js';
import { Menu, Stack } from '../../kit/index.js';
import CharactersSheet from './CharactersSheet.js';
import FilterSheet from './FilterSheet.js';
import PrintSheet from './PrintSheet.js';
import RunsheetChoice from './RunsheetChoice.js';
import TextSizeControl from './TextSizeControl.js';

const SHEETS = { characters: CharactersSheet, filter: FilterSheet, print: PrintSheet };

/** How the Book is shown, its copies on paper and PDF, and an editor's ways to change its text. */
export default function BookMenu({ page, onClose }) {
  const navigator = useNavigator();
  const { canEdit } = useAbilities();
  const [characters] = useMyCharacters();
  const offset = useReadingOffset();
  const file = useScriptFile();
  const online = useIsOffline() && { disabled: true, hint: NEEDS_CONNECTION };
  const [sheet, setSheet] = useState(null);

  const Chosen = SHEETS[sheet];
  if (Chosen) return <Chosen onClose={onClose} />;

  const shows = (name) => ({ staysOpen: true, onPress: () => setSheet(name) });
  const opens = (route, params) => ({ onPress: () => navigator.open(route, params) });
  const items = [
    {
      label: 'Highlight my character’s lines',
      icon: Drama,
      hint: characters.join(', '),
      ...shows('characters'),
    },
    { label: 'Filter marks', icon: ListFilter, ...shows('filter') },
    { label: 'Print the prompt book', icon: Printer, ...shows('print'), ...online },
    file && { label: 'Read the PDF', icon: FileText, hint: file.name, onPress: file.open },
    canEdit && {
      label: 'Edit this scene',
      icon: Pencil,
      ...opens(SCRIPT_ROUTES.scene, { pageId: page.id, offset }),
    },
    canEdit && {
      label: 'Add or reorder scenes',
      icon: ListOrdered,
      ...opens(SCRIPT_ROUTES.scenes),
    },
    canEdit && {
      label: 'Import a new draft',
      icon: FileUp,
      ...opens(SCRIPT_ROUTES.import),
      ...online,
    },
  ];

  return (
    <Menu title="The Book" items={items} onClose={onClose}>
      <Stack style={styles.settings}>
        <TextSizeControl />
        <RunsheetChoice />
      </Stack>
    </Menu>
  );
}

const styles = StyleSheet.create({ settings: { paddingBottom: SPACE.sm } });
