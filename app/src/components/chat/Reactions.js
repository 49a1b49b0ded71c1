import { REACTION_NAMES } from '@wingcall/rules/chat/messages.js';
import { View } from 'react-native';
import { REACTION_LOOKS } from '../../constants/chatIcons.js';
import { fade, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useReactions } from '../../hooks/chat/useReactions.js';
import { Icon, Text, Touch } from '../kit/index.js';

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
          onPress={canReact ? () => toggle(reaction) : handleShowNames}
          onLongPress={handleShowNames}
          style={styles.target}
        >
          <View style={[styles.pill, isOwn(reaction) && styles.own]}>
            <Icon {...REACTION_LOOKS[reaction]} size={15} />
            <Text variant="caption" bold tone="soft">
              {given.length}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  target: { minHeight: SIZE.target, paddingTop: SPACE.xs },
  pill: {
    minHeight: 32,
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
