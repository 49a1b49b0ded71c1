import {
  continueList,
  toggleBold,
  toggleBullets,
  toggleItalic,
  toggleNumbers,
} from '@wingcall/rules/reports/formatting.js';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useRef, useState } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import { Field, IconButton, Stack } from '../kit/index.js';

const TOOLS = [
  { label: 'Bold', icon: Bold, format: toggleBold },
  { label: 'Italic', icon: Italic, format: toggleItalic },
  { label: 'Bulleted list', icon: List, format: toggleBullets },
  { label: 'Numbered list', icon: ListOrdered, format: toggleNumbers },
];
// What is left of a phone above its keyboard, once a sheet's title and buttons have their room.
const SHARE_OF_SCREEN = 0.26;

/** A Markdown field under buttons that write the markup. */
export default function RichTextField({ value, onChange, ...props }) {
  const { height } = useLayout();
  const input = useRef(null);
  const selected = useRef({ start: value.length, end: value.length });
  // Given only while a button places the caret: a selection that is always given fights typing.
  const [placed, setPlaced] = useState({ start: value.length, end: value.length });

  function handleFormat(format) {
    const { text, ...caret } = format({ text: value, ...selected.current });
    selected.current = caret;
    onChange(text);
    setPlaced(caret);
    input.current.focus();
  }

  function handleSelection({ nativeEvent }) {
    selected.current = nativeEvent.selection;
    setPlaced(undefined);
  }

  function handleChange(typed) {
    const text = continueList(value, typed);
    if (text !== typed) selected.current = { start: text.length, end: text.length };
    setPlaced(undefined);
    onChange(text);
  }

  return (
    <Stack>
      <Stack row role="toolbar" aria-label="Formatting">
        {TOOLS.map(({ format, ...tool }) => (
          <IconButton key={tool.label} {...tool} onPress={() => handleFormat(format)} />
        ))}
      </Stack>
      <Field
        multiline
        ref={input}
        value={value}
        selection={placed}
        onChange={handleChange}
        onSelectionChange={handleSelection}
        inputStyle={{ height: height * SHARE_OF_SCREEN }}
        {...props}
      />
    </Stack>
  );
}
