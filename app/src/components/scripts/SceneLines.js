import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { Button, List, Text, Touch } from '../kit/index.js';

const linesOf = (text) =>
  [...text.matchAll(/[^\n]+/g)]
    .map(({ 0: line, index }) => ({ id: String(index), offset: index, words: line.trim() }))
    .filter(({ words }) => words);

/** A scene's text as written, of any length. With `onSplit(offset)`, pressing a line offers a split. */
export default function SceneLines({ text, onSplit }) {
  const lines = useMemo(() => linesOf(text), [text]);
  const [chosen, setChosen] = useState(null);

  function renderLine({ item, index }) {
    const words = <Text variant="script">{item.words}</Text>;
    if (!onSplit || index === 0) return words;
    return (
      <>
        {item === chosen && (
          <Button
            compact
            icon={Scissors}
            title="Start a new scene here"
            onPress={() => onSplit(item.offset)}
            style={styles.split}
          />
        )}
        <Touch onPress={() => setChosen(item === chosen ? null : item)} style={styles.line}>
          {words}
        </Touch>
      </>
    );
  }

  return (
    <List
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      {...(onSplit && { ItemSeparatorComponent: null })}
    />
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.target, justifyContent: 'center', paddingVertical: SPACE.xs },
  split: { marginVertical: SPACE.xs },
});
