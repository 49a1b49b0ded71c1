import { setScene } from '@wingcall/rules/book/setScene.js';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { Button, List, Text, Touch } from '../kit/index.js';

/** The text's own lines, except that hard-wrapped prose is joined up as the Book joins it. */
function linesOf(text) {
  const firstRuns = setScene(text).flatMap(({ lines }) =>
    lines.flatMap(({ runs }) => runs[0] ?? [])
  );
  const offsets = [
    ...new Set([0, ...firstRuns.map(({ start }) => text.lastIndexOf('\n', start) + 1)]),
  ];
  return offsets
    .map((offset, at) => ({
      id: String(offset),
      offset,
      words: text
        .slice(offset, offsets[at + 1])
        .replace(/\s+/g, ' ')
        .trim(),
    }))
    .filter(({ words }) => words);
}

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
