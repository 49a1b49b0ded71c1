import { mentionBeingTyped } from '@wingcall/rules/chat/textParts.js';
import AtSign from 'lucide-react-native/icons/at-sign';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useBlockedIds } from '../../hooks/chat/useBlocks.js';
import { usePeopleIn } from '../../hooks/chat/useChat.js';
import { useViewer } from '../../hooks/useProduction.js';
import { Button } from '../kit/index.js';

const MOST_OFFERED = 12;

/** Offers the room's people while "@…" is being typed. `onComplete` gets the whole new text. */
export default function MentionChoices({ room, text, caret, onComplete }) {
  const leftOut = [useViewer().userId, ...useBlockedIds()];
  const people = usePeopleIn(room).filter(({ userId }) => !leftOut.includes(userId));
  const { start, matches } = mentionBeingTyped(text, caret, people);

  if (matches.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.choices}
    >
      {matches.slice(0, MOST_OFFERED).map(({ userId, displayName }) => (
        <Button
          key={userId}
          compact
          kind="secondary"
          icon={AtSign}
          title={displayName}
          label={`Mention ${displayName}`}
          onPress={() =>
            onComplete(`${text.slice(0, start)}@${displayName} ${text.slice(caret).trimStart()}`)
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm } });
