import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Card, Stack, Text } from '../kit/index.js';

const QUESTION = 'Which number is on the new device?';

/** Three numbers, of which only someone looking at the new device knows the right one. */
export default function NumberChoices({ choices, value, onChange }) {
  return (
    <>
      <Text bold centred style={styles.question}>
        {QUESTION}
      </Text>
      <Stack row gap="gap" role="radiogroup" aria-label={QUESTION}>
        {choices.map((choice) => (
          <Card
            key={choice}
            role="radio"
            aria-checked={choice === value}
            tint={choice === value && 'title'}
            onPress={() => onChange(choice)}
            style={styles.choice}
          >
            <Text variant="display" tone={choice === value ? 'title' : 'text'}>
              {choice}
            </Text>
          </Card>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: SPACE.sm },
  choice: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACE.md },
});
