import { cutIntoWords, cutRuns } from '@wingcall/rules/book/runs.js';
import { Platform, Text } from 'react-native';
import { fade, SPACE, TYPE } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import { markTone } from '../../utils/book/markLook.js';

const LEADING = TYPE.script.lineHeight / TYPE.script.fontSize;
const LABEL_SCALE = TYPE.label.fontSize / TYPE.script.fontSize;

function sizeOf(kind, textSize) {
  const isLabel = kind === 'speaker' || kind === 'heading';
  const fontSize = Math.max(
    TYPE.label.fontSize,
    Math.round(textSize * (isLabel ? LABEL_SCALE : 1))
  );
  return { fontSize, lineHeight: Math.round(fontSize * LEADING) };
}

/** A cue is underlined. Where marks overlap, the shortest gives the colour and the tint deepens. */
function paintOf(marks, palette) {
  if (marks.length === 0) return null;
  const length = (mark) => mark.endOffset - mark.startOffset;
  const byLength = [...marks].sort((a, b) => length(a) - length(b));
  const cue = byLength.find(({ kind }) => kind === 'cue');
  return {
    color: palette.text,
    backgroundColor: fade(palette[markTone(byLength[0])], marks.length > 1 ? 0.32 : 0.18),
    ...(cue && { textDecorationLine: 'underline', textDecorationColor: palette[markTone(cue)] }),
  };
}

/** One line of a block, with its marks and the `highlight`ed range painted on its words. */
export default function ScriptLine({
  line,
  marks,
  highlight,
  textSize,
  isVerse,
  presses,
  ...props
}) {
  const styles = useStyles();
  const palette = usePalette();
  const runs = presses?.splitsWords ? cutIntoWords(line.runs) : line.runs;

  return (
    <Text
      suppressHighlighting
      dataSet={{ line: line.kind }}
      style={[styles.line, styles[line.kind], sizeOf(line.kind, textSize), isVerse && styles.verse]}
      {...presses?.ofLine}
      {...props}
    >
      {cutRuns(runs, highlight ? [...marks, highlight] : marks).map((piece, index) => (
        <Text
          key={index}
          dataSet={{ at: piece.start }}
          style={[
            piece.isDirection && styles.direction,
            piece.ranges.includes(highlight) ? styles.highlight : paintOf(piece.ranges, palette),
          ]}
          {...presses?.ofPiece(piece)}
        >
          {piece.text}
        </Text>
      ))}
    </Text>
  );
}

const useStyles = createStyles((palette) => ({
  line: { color: palette.text, ...Platform.select({ web: { textUnderlineOffset: 5 } }) },
  speaker: { ...TYPE.label, color: palette.muted },
  heading: { ...TYPE.label, color: palette.accent },
  speech: { fontFamily: TYPE.script.fontFamily },
  direction: { fontFamily: TYPE.script.fontFamily, fontStyle: 'italic', color: palette.muted },
  lyric: { fontFamily: TYPE.script.fontFamily, marginLeft: SPACE.gap, color: palette.accent },
  highlight: { backgroundColor: palette.action, color: palette.onAction },
  // A line of verse that wraps must not look like two. Phones have no hanging indent.
  verse: Platform.select({
    web: { paddingLeft: SPACE.md, textIndent: -SPACE.md },
    default: { marginBottom: SPACE.xs },
  }),
}));
