import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import Button from './Button.js';
import Labelled from './Labelled.js';
import Sheet from './Sheet.js';
import Text from './Text.js';
import Touch from './Touch.js';
import { useInputStyles } from './useInputStyles.js';

const MODES = {
  date: { stored: 'YYYY-MM-DD', shown: 'ddd D MMM YYYY', prefix: '', prompt: 'Choose a date' },
  // A day on which no clock changes, so that every time exists.
  time: { stored: 'HH:mm', shown: 'HH:mm', prefix: '2001-01-15T', prompt: 'Choose a time' },
};

/** Picks a date ("2027-03-14") or, with `mode="time"`, a wall-clock time ("18:55"). */
export default function DateField({ label, hint, error, mode = 'date', value, onChange, style }) {
  const styles = useInputStyles();
  const [choice, setChoice] = useState(null);
  const { stored, shown, prefix, prompt } = MODES[mode];
  const current = value ? dayjs(prefix + value) : dayjs();

  function handleChosen(date) {
    setChoice(null);
    onChange(dayjs(date).format(stored));
  }

  function handleOpen() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setChoice(current.toDate());
    DateTimePickerAndroid.open({
      mode,
      value: current.toDate(),
      is24Hour: true,
      onValueChange: (event, date) => handleChosen(date),
    });
  }

  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      <Touch
        label={label}
        aria-valuetext={value ? current.format(shown) : prompt}
        onPress={handleOpen}
        style={[styles.box, error && styles.invalid]}
      >
        <Text tone={value ? 'text' : 'muted'}>{value ? current.format(shown) : prompt}</Text>
      </Touch>
      {choice && (
        <Sheet
          title={label}
          onClose={() => setChoice(null)}
          footer={<Button title="Done" onPress={() => handleChosen(choice)} />}
        >
          <DateTimePicker
            mode={mode}
            value={choice}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="dark"
            onValueChange={(event, date) => setChoice(date)}
          />
        </Sheet>
      )}
    </Labelled>
  );
}
