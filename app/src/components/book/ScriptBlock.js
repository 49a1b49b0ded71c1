import { isVerseAt } from '@wingcall/rules/book/setScene.js';
import { memo } from 'react';
import { View } from 'react-native';
import { fade, RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useMarkLevels } from '../../hooks/book/useMarkLevels';
import Margin from './Margin.js';
import ScriptLine from './ScriptLine.js';

/** A speech or direction with its stretch of the margin, lit if it is the reader's own line. */
export default memo(function ScriptBlock({ row, marginWidth, renderMarks, ...lineProps }) {
  const styles = useStyles();
  const { block, isMine, covering, starting } = row;
  const { lines } = block;
  const measuring = useMarkLevels(block, starting);

  return (
    <View style={[styles.block, !block.continues && styles.apart]}>
      <View style={styles.words} {...measuring.blockProps}>
        {isMine && <View accessible role="img" aria-label="Your line" style={styles.mine} />}
        {lines.map((line, index) => {
          const measured = measuring.lineProps(index);
          return (
            <ScriptLine
              // A phone reports a line's layout when it mounts or moves, not when it gains a listener.
              key={`${index}${measured && ':measured'}`}
              line={line}
              marks={covering}
              isVerse={isVerseAt(lines, index)}
              {...lineProps}
              {...measured}
            />
          );
        })}
      </View>
      {marginWidth > 0 && (
        <View style={[styles.margin, { width: marginWidth }]}>
          <Margin marks={starting} levels={measuring.levels} renderMarks={renderMarks} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  block: { flexDirection: 'row' },
  apart: { paddingTop: SPACE.gap },
  words: { flex: 1, alignSelf: 'flex-start', paddingRight: SPACE.sm },
  mine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -10,
    right: SPACE.xs,
    borderLeftWidth: 3,
    borderLeftColor: palette.title,
    borderTopRightRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: fade(palette.title, 0.09),
  },
  margin: { paddingLeft: SPACE.sm, borderLeftWidth: 1, borderLeftColor: palette.border },
}));
