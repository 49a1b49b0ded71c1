import { View } from 'react-native';
import { fade, SIZE, SPACE, TYPE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { Stack, Text, Touch } from '../kit/index.js';
import CueLabel from '../runsheets/CueLabel.js';
import CueMarks from '../runsheets/CueMarks.js';

const HEADINGS = {
  cue: 'Cue',
  trigger: 'Trigger',
  text: 'What happens',
  beat: 'Beat',
  scene: 'Scene',
};

export function CueTableHead() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.head}>
      {Object.entries(HEADINGS).map(([column, heading]) => (
        <Text key={column} variant="label" tone="muted" style={styles[column]}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

/** A line of the cue sheet as a table row. A rule parts one GO from the next. */
export default function CueTableRow({ line, previous, flag, place, onPress, trailing }) {
  const styles = useStyles();
  const { card, beat, index, section, calledOn } = line;
  const startsBeat = previous?.beat !== beat;
  const rules = previous && [
    startsBeat && styles.startsBeat,
    previous.section !== section && styles.startsScene,
  ];

  return (
    <View style={[styles.row, rules, place === 'now' && styles.live]}>
      <Touch onPress={onPress} style={styles.cells}>
        <Stack row wrap gap="xs" style={styles.cue}>
          <CueLabel card={card} variant="body" style={styles.label} />
          <CueMarks card={card} flag={flag} place={place} />
        </Stack>
        <Text variant="script" tone="soft" style={[styles.trigger, styles.quoted]}>
          {startsBeat && calledOn}
        </Text>
        <Text tone={card.isCut ? 'muted' : 'text'} style={styles.text}>
          {card.text}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={2} style={styles.beat}>
          {startsBeat && `${index + 1}. ${beat.title}`}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2} style={styles.scene}>
          {startsBeat && section.title}
        </Text>
      </Touch>
      {trailing}
    </View>
  );
}

const columns = {
  flexDirection: 'row',
  alignItems: 'flex-start',
  gap: SPACE.md,
  paddingLeft: SPACE.sm,
};

const useStyles = createStyles((palette) => ({
  head: {
    ...columns,
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.sm,
    paddingRight: SIZE.target,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  startsBeat: { borderTopWidth: 1, borderTopColor: palette.border },
  startsScene: { borderTopColor: fade(palette.title, 0.3) },
  live: { backgroundColor: fade(palette.live, 0.1) },
  cells: { ...columns, flex: 1, paddingVertical: 11 },
  label: { marginRight: SPACE.xs },
  quoted: { ...TYPE.small, fontStyle: 'italic' },
  cue: { flex: 3 },
  trigger: { flex: 4 },
  text: { flex: 5 },
  beat: { flex: 3 },
  scene: { flex: 2.4 },
}));
