import { markedLine, quoted, triggerOf } from '@wingcall/rules/book/trigger.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Platform } from 'react-native';
import { BOOK_ROUTES } from '../../constants/routes/book.js';
import { fade, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useAnchors } from '../../hooks/scripts/useAnchors.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { Icon, Stack, Text, Touch } from '../kit/index.js';

/**
 * What a beat is called on: its marked line, its free trigger, or both. With `opensBook` the line
 * leads to its place. Other props, such as `style` and `numberOfLines`, go to the text.
 */
export default function BeatTrigger({ beat, opensBook, tone, style, ...props }) {
  const styles = useStyles();
  const navigator = useNavigator();
  const anchor = useAnchors().get(beat.bookAnchorId);
  const page = useRow('pages', anchor?.pageId);
  const type = { variant: 'script', tone, style, ...props };

  const free = beat.trigger ? <Text {...type}>{beat.trigger}</Text> : null;
  if (!anchor) return free;

  const { lead, words, stop } = markedLine(anchor.detached || !page ? '' : page.text, anchor);
  const lines = (
    <Stack gap="none" style={styles.lines}>
      <Text {...type}>
        “{lead}
        <Text {...type} style={[style, styles.marked]}>
          {words}
        </Text>
        {stop}”
      </Text>
      {anchor.detached && (
        <Text variant="caption" tone="warning">
          These words have left the Book. The cue needs placing.
        </Text>
      )}
      {free}
    </Stack>
  );
  if (!opensBook) return lines;

  return (
    <Touch
      label={`Show in the Book: ${triggerOf(beat, anchor) || quoted(anchor)}`}
      onPress={() => navigator.open(BOOK_ROUTES.tab, { anchorId: anchor.id })}
      style={styles.link}
    >
      {lines}
      <Icon icon={BookOpen} tone="accent" size={18} />
    </Touch>
  );
}

const useStyles = createStyles((palette) => ({
  link: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  lines: { flexShrink: 1 },
  marked: {
    backgroundColor: fade(palette.title, 0.16),
    textDecorationLine: 'underline',
    textDecorationColor: palette.title,
    ...Platform.select({ web: { textUnderlineOffset: 5 } }),
  },
}));
