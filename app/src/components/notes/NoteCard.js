import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Card, Text, Touch } from '../kit/index.js';
import AnswerButtons from './AnswerButtons.js';
import NoteHeading from './NoteHeading.js';
import NoteProgress from './NoteProgress.js';
import NoteTie from './NoteTie.js';

/** A note in a list, which its recipient can answer without opening it. */
function NoteCard({ note, canAnswer, isSelected, onOpen }) {
  const hasButtons = canAnswer && note.status !== 'done';
  return (
    <Card tint={isSelected && 'accent'} style={styles.card}>
      <Touch onPress={() => onOpen(note)} style={styles.main}>
        <NoteHeading note={note} lines={1} />
        <NoteTie note={note} />
        <Text numberOfLines={5}>{note.text}</Text>
        <NoteProgress note={note} hideStatus={hasButtons} />
      </Touch>
      {hasButtons && <AnswerButtons key={note.id} compact note={note} style={styles.answers} />}
    </Card>
  );
}

export default memo(NoteCard);

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
  main: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.gap, gap: SPACE.sm },
  answers: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.gap },
});
