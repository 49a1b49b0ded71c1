import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useAnswerNote } from '../../hooks/notes/useAnswerNote.js';
import { Button, Stack } from '../kit/index.js';

/** A recipient's next steps with a note. Both stay in place, so that a double tap does one thing. */
export default function AnswerButtons({ note, compact, style }) {
  const answer = useAnswerNote();
  const isOpen = note.status === 'open';
  return (
    <Stack row wrap style={style}>
      <Button
        grow
        compact={compact}
        kind={isOpen ? 'primary' : 'secondary'}
        icon={Check}
        title={isOpen ? 'Acknowledge' : 'Acknowledged'}
        disabled={!isOpen}
        onPress={() => answer(note, 'acknowledged')}
      />
      <Button
        grow
        compact={compact}
        kind="secondary"
        icon={CheckCheck}
        title="Done"
        onPress={() => answer(note, 'done')}
      />
    </Stack>
  );
}
