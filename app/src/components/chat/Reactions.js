import { REACTION_NAMES } from '@wingcall/rules/chat/messages.js';
import { View } from 'react-native';
import { REACTION_LOOKS } from '../../constants/chatIcons.js';
import { fade, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useReactions } from '../../hooks/chat/useReactions.js';
import { Icon, Text, Touch } from '../kit/index.js';

const PILL = 28;
const REACH = { top: (SIZE.target - PILL) / 2, bottom: (SIZE.target - PILL) / 2 };

/** The reactions under a message. A tap adds or takes back one's own, and holding shows who gave them. */
export default function Reactions({ message, canReact, onOpen, style }) {
  const styles = useStyles();
  const { groups, isOwn, toggle } = useReactions(message);
  const handleShowNames = () => onOpen('menu', message);

  return (
    <View style={[styles.pills, style]}>
      {groups.map(([reaction, given]) => (
        <Touch
          key={reaction}
          role="checkbox"
          label={`${REACTION_NAMES[reaction]}, ${given.length}`}
          aria-checked={isOwn(reaction)}
          hitSlop={REACH}
          onPress={canReact ? () => toggle(reaction) : handleShowNames}
          onLongPress={handleShowNames}
          style={[styles.pill, isOwn(reaction) && styles.own]}
        >
          <Icon {...REACTION_LOOKS[reaction]} size={15} />
          <Text variant="caption" bold tone="soft">
            {given.length}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingVertical: SPACE.xs },
  pill: {
    minHeight: PILL,
    minWidth: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  own: { borderColor: palette.accent, backgroundColor: fade(palette.accent, 0.16) },
}));
