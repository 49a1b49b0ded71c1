import { setScene } from '@wingcall/rules/book/setScene.js';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, TYPE } from '../../constants/tokens.js';
import ScriptLine from '../book/ScriptLine.js';
import { Button, List, Touch } from '../kit/index.js';

const NO_MARKS = [];

/** The Book's lines, in a group for each line of the text that a new scene could start on. */
function passagesOf(text) {
  const passages = [];
  for (const line of setScene(text).flatMap(({ lines }) => lines)) {
    const offset = text.lastIndexOf('\n', line.runs[0].start) + 1;
    const last = passages.at(-1);
    if (last?.offset === offset || last?.lines.at(-1).kind === 'speaker') last.lines.push(line);
    else passages.push({ id: String(offset), offset, lines: [line] });
  }
  return passages;
}

/**
 * A scene of any length, set as the Book sets it, under a `caption`. With `onSplit(offset)`, pressing
 * a line offers a split.
 */
export default function SceneLines({ text, caption, onSplit }) {
  const passages = useMemo(() => passagesOf(text), [text]);
  const [chosen, setChosen] = useState(null);

  function renderPassage({ item, index }) {
    const words = item.lines.map((line, place) => (
      <ScriptLine key={place} line={line} marks={NO_MARKS} textSize={TYPE.script.fontSize} />
    ));
    if (!onSplit || index === 0) return <View style={styles.passage}>{words}</View>;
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
        <Touch
          onPress={() => setChosen(item === chosen ? null : item)}
          style={[styles.passage, styles.target]}
        >
          {words}
        </Touch>
      </>
    );
  }

  return (
    <List
      tabIndex={0}
      data={passages}
      renderItem={renderPassage}
      ListHeaderComponent={caption}
      ItemSeparatorComponent={null}
    />
  );
}

const styles = StyleSheet.create({
  passage: { paddingVertical: 6 },
  target: { minHeight: SIZE.target, justifyContent: 'center' },
  split: { marginVertical: SPACE.xs },
});
