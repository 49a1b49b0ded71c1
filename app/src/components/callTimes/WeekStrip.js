import { formatDay } from '@wingcall/rules/company/dayWording.js';
import { addDays, formatInZone } from '@wingcall/rules/zones.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { Button, IconButton, Stack, Text, Touch } from '../kit/index.js';

const part = (date, pattern) => formatInZone(date, 'UTC', pattern);

function weekOf(date) {
  const sinceMonday = (Number(part(date, 'd')) + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - sinceMonday));
}

/** A week of the calendar, for choosing the `day` that a list starts on. */
export default function WeekStrip({ day, today, busyAmong, onChange }) {
  const styles = useStyles();
  const shown = weekOf(day);
  const busyDays = busyAmong(shown);

  function handleWeek(days) {
    const week = weekOf(addDays(day, days));
    onChange(week.includes(today) ? today : week[0]);
  }

  function renderDay(date) {
    const isChosen = date === day;
    const isBusy = busyDays.includes(date);
    const accent = (isChosen && 'onAction') || (date === today && 'title');
    return (
      <Touch
        key={date}
        role="radio"
        aria-checked={isChosen}
        label={`${formatDay(date, today, 'dddd D MMMM')}, ${isBusy ? 'has calls' : 'no calls'}`}
        onPress={() => onChange(date)}
        style={[styles.day, date === today && styles.today, isChosen && styles.chosen]}
      >
        <Text variant="caption" tone={accent || 'muted'} maxFontSizeMultiplier={1.4}>
          {part(date, 'ddd')}
        </Text>
        <Text bold tone={accent || 'text'} maxFontSizeMultiplier={1.6}>
          {part(date, 'D')}
        </Text>
        <View style={[styles.dot, isBusy && styles.busy]} />
      </Touch>
    );
  }

  return (
    <View>
      <Stack row gap="none">
        <Text bold grow maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {part(day, 'MMMM YYYY')}
        </Text>
        {day !== today && (
          <Button compact kind="quiet" title="Today" onPress={() => onChange(today)} />
        )}
        <IconButton bare icon={ChevronLeft} label="Previous week" onPress={() => handleWeek(-7)} />
        <IconButton bare icon={ChevronRight} label="Next week" onPress={() => handleWeek(7)} />
      </Stack>
      <Stack row gap="none" role="radiogroup" aria-label="First day shown">
        {shown.map(renderDay)}
      </Stack>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.md },
  today: { backgroundColor: palette.raised },
  chosen: { backgroundColor: palette.action },
  dot: { width: 5, height: 5, marginTop: SPACE.xs / 2, borderRadius: RADIUS.round },
  busy: { backgroundColor: palette.title },
}));
