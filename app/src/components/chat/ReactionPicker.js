import { REACTION_NAMES } from '@wingcall/rules/chat/messages.js';
import { StyleSheet } from 'react-native';
import { REACTION_LOOKS } from '../../constants/chatIcons.js';
import { SPACE } from '../../constants/tokens.js';
import { useReactions } from '../../hooks/chat/useReactions.js';
import { useNamesOf } from '../../hooks/members/useNames.js';
import { Icon, IconButton, Stack, Text } from '../kit/index.js';

/** The top of a message's menu: the reactions to choose from, and who has given each. */
export default function ReactionPicker({ message, canReact, onChosen }) {
  const namesOf = useNamesOf();
  const { groups, isOwn, toggle } = useReactions(message);

  function handlePress(reaction) {
    toggle(reaction);
    onChosen();
  }

  return (
    <Stack style={styles.picker}>
      {canReact && (
        <Stack row wrap style={styles.choices}>
          {Object.entries(REACTION_NAMES).map(([reaction, name]) => (
            <IconButton
              key={reaction}
              {...REACTION_LOOKS[reaction]}
              role="checkbox"
              label={name}
              aria-checked={isOwn(reaction)}
              isActive={isOwn(reaction)}
              onPress={() => handlePress(reaction)}
            />
          ))}
        </Stack>
      )}
      {groups.map(([reaction, given]) => (
        <Stack row key={reaction}>
          <Icon {...REACTION_LOOKS[reaction]} size={14} />
          <Text variant="caption" tone="soft" grow>
            {REACTION_NAMES[reaction]}: {namesOf(given.map(({ userId }) => userId))}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: SPACE.sm },
  choices: { justifyContent: 'space-between', maxWidth: 360 },
});
