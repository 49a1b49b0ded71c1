import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useRef, useState } from 'react';
import { RADIUS, SIZE, SPACE, TYPE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useComposer } from '../../hooks/chat/useComposer.js';
import { usePhotoUploads } from '../../hooks/chat/usePhotoUploads.js';
import { useLayout } from '../../hooks/useLayout.js';
import { IconButton, Stack, Text } from '../kit/index.js';
import AddPhotoButton from './AddPhotoButton.js';
import ComposerField from './ComposerField';
import DraftContext from './DraftContext.js';
import DraftPhotos from './DraftPhotos.js';
import MentionChoices from './MentionChoices.js';

/** Where a message is written, with what it answers, its photos and names to mention. */
export default function Composer({ room, messages, onSent }) {
  const styles = useStyles();
  const composer = useComposer(room.id);
  const { draft, text, problem } = composer;
  const photos = usePhotoUploads(composer);
  const { isShort } = useLayout();
  const input = useRef(null);
  /** Counted from the end, which typing does not change and a late selection event cannot upset. */
  const [afterCaret, setAfterCaret] = useState(0);
  const canSend = composer.canSubmit && !photos.upload;

  const subjectId = draft.editing?.id ?? draft.replyToId;
  useEffect(() => {
    if (subjectId) input.current.focus();
  }, [subjectId]);

  function handleSend() {
    if (!canSend) return;
    composer.submit();
    input.current.focus();
    if (!draft.editing) onSent();
  }

  function handleMention(completed) {
    composer.setText(completed);
    input.current.focus();
  }

  return (
    <Stack style={styles.composer}>
      <MentionChoices
        room={room}
        text={text}
        caret={text.length - afterCaret}
        onComplete={handleMention}
      />
      {subjectId && (
        <DraftContext
          isEdit={Boolean(draft.editing)}
          message={messages.find(({ id }) => id === subjectId)}
          onCancel={() => composer.change(draft.editing ? { editing: null } : { replyToId: null })}
        />
      )}
      {!draft.editing && (
        <DraftPhotos photoIds={draft.photoIds} upload={photos.upload} onRemove={photos.remove} />
      )}
      {problem && (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      )}
      <Stack row style={styles.line}>
        {!draft.editing && (
          <AddPhotoButton disabled={Boolean(photos.upload)} onPicked={photos.add} />
        )}
        <ComposerField
          ref={input}
          label="Message"
          placeholder="Message"
          value={text}
          onChange={composer.setText}
          onSelectionChange={({ nativeEvent }) =>
            setAfterCaret(Math.max(0, text.length - nativeEvent.selection.end))
          }
          style={styles.field}
          inputStyle={[styles.input, isShort && styles.shortInput]}
          onEnter={handleSend}
        />
        <IconButton
          isActive
          icon={draft.editing ? Check : SendHorizontal}
          label={draft.editing ? 'Save edit' : 'Send'}
          disabled={!canSend}
          onPress={handleSend}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles((palette) => ({
  composer: {
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  line: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: {
    minHeight: SIZE.target,
    maxHeight: 6 * TYPE.body.lineHeight,
    lineHeight: TYPE.body.lineHeight,
    paddingVertical: 10,
    borderRadius: RADIUS.xl,
  },
  shortInput: { maxHeight: 4 * TYPE.body.lineHeight },
}));
