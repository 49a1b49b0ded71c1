import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_ICONS } from '../../constants/cardIcons.js';
import { useDepartments, useRow, useRows, useRowsWhere } from '../../hooks/useProduction.js';
import { Button, IconButton, Picker, Stack } from '../kit/index.js';
import BeatPicker from '../runsheets/BeatPicker.js';
import NoteTie from './NoteTie.js';

export const NO_TIE = { beatId: null, cardId: null, pageId: null, quote: '' };

/** Chooses what a note is about: a beat, then one of its cues. A line of the Book is only shown. */
export default function NoteTieField({ value, onChange }) {
  const departments = useDepartments();
  const runsheets = useRows('runsheets');
  const beat = useRow('beats', value.beatId);
  const cards = useRowsWhere('cards', 'beatId', value.beatId);
  const [runsheetId, setRunsheetId] = useState(null);

  function handlePick({ id }) {
    setRunsheetId(null);
    onChange({ ...NO_TIE, beatId: id });
  }

  if (beat || value.quote) {
    const cues = cards.map((card) => ({
      value: card.id,
      label: cueLabel(card, departments),
      icon: CARD_ICONS[card.type],
      tone: card.type,
    }));
    return (
      <Stack gap="xs">
        <Stack row>
          <Stack grow>
            <NoteTie note={value} />
          </Stack>
          <IconButton bare icon={X} label="Untie the note" onPress={() => onChange(NO_TIE)} />
        </Stack>
        {cues.length > 0 && (
          <Picker
            asFilter
            label="Cue"
            options={[{ value: null, label: 'Whole beat' }, ...cues]}
            value={value.cardId}
            onChange={(cardId) => onChange({ ...value, cardId })}
          />
        )}
      </Stack>
    );
  }

  if (runsheets.length === 0) return null;
  return (
    <>
      <Button
        compact
        kind="secondary"
        icon={Link}
        title="Tie to a cue"
        onPress={() => setRunsheetId(runsheets[0].id)}
        style={styles.button}
      />
      {runsheetId && (
        <BeatPicker
          title="Tie to a cue"
          runsheetId={runsheetId}
          onPick={handlePick}
          onClose={() => setRunsheetId(null)}
        >
          {runsheets.length > 1 && (
            <Picker
              asFilter
              label="Runsheet"
              options={runsheets.map(({ id, title }) => ({ value: id, label: title }))}
              value={runsheetId}
              onChange={setRunsheetId}
            />
          )}
        </BeatPicker>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
