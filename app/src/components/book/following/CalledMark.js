import { markTitle } from '@wingcall/rules/book/marks.js';
import { use } from 'react';
import { Pressable, View } from 'react-native';
import { fade, RADIUS, SIZE, SPACE } from '../../../constants/tokens.js';
import { createStyles } from '../../../contexts/PaletteContext.js';
import { useDepartments } from '../../../hooks/useProduction.js';
import { Text } from '../../kit/index.js';
import { CallContext } from './CallContext.js';

/** A frame round a beat's cues that says if it is now or next. Its size is the same either way. */
export default function CalledMark({ mark, children }) {
  const styles = useStyles();
  const departments = useDepartments();
  const { currentBeatId, nextBeatId, onPressBeat } = use(CallContext);
  const isNow = mark.beat.id === currentBeatId;
  const isNext = mark.beat.id === nextBeatId;

  return (
    <View style={[styles.frame, isNow && styles.now, isNext && styles.next]}>
      {children}
      <Text variant="caption" bold numberOfLines={1} tone={isNow ? 'live' : 'title'}>
        {(isNow && 'Now') || (isNext && (onPressBeat ? 'Tap to call' : 'Coming up')) || ' '}
      </Text>
      {isNext && onPressBeat && (
        <Pressable
          role="button"
          aria-label={`Call ${markTitle(mark, departments)}`}
          onPress={() => onPressBeat(mark.beat)}
          style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    minHeight: SIZE.target,
    alignItems: 'flex-start',
    gap: SPACE.xs,
    padding: SPACE.xs,
    marginTop: -6,
    marginLeft: -SPACE.xs,
    marginBottom: SPACE.sm,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: 'transparent',
  },
  now: { backgroundColor: fade(palette.live, 0.08) },
  next: { borderColor: palette.title },
  cover: { position: 'absolute', inset: -2, borderRadius: RADIUS.md },
  pressed: { backgroundColor: palette.raised },
}));
