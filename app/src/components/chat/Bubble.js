import { Pressable } from 'react-native';
import { fade, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useViewer } from '../../hooks/useProduction.js';
import { useServices } from '../../hooks/useStore.js';
import { Touch } from '../kit/index.js';
import MessageText from './MessageText.js';
import Photo from './Photo.js';
import Quote from './Quote.js';

const HOLD_MS = 350;
const SPOKEN_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

/** A message's quote, photo and words. Holding any of them opens its menu. */
export default function Bubble({ message, isOwn, isTarget, onOpen, onJump }) {
  const { quote, fileId, text } = message;
  const styles = useStyles();
  const { haptics } = useServices();
  const mentionsViewer = message.mentionIds.includes(useViewer().userId);

  function handleHold() {
    haptics.tick();
    onOpen('menu', message);
  }

  const holding = { onLongPress: handleHold, delayLongPress: HOLD_MS };
  const spoken = { accessibilityActions: SPOKEN_ACTIONS, onAccessibilityAction: handleHold };

  return (
    <Pressable
      {...holding}
      accessible={false}
      tabIndex={-1}
      style={({ pressed }) => [
        styles.bubble,
        mentionsViewer && styles.mention,
        isOwn && styles.own,
        isTarget && styles.target,
        fileId && styles.withPhoto,
        pressed && styles.pressed,
      ]}
    >
      {quote?.id && (
        <Touch {...holding} onPress={() => onJump(quote)}>
          <Quote quote={quote} />
        </Touch>
      )}
      {quote && !quote.id && <Quote quote={quote} />}
      {fileId && (
        <Touch {...holding} {...spoken} label="Open photo" onPress={() => onOpen('photo', message)}>
          <Photo thumbnail fileId={fileId} style={styles.photo} />
        </Touch>
      )}
      {Boolean(text) && (
        <MessageText
          {...spoken}
          message={message}
          isOwn={isOwn}
          onHoldLink={handleHold}
          style={styles.words}
        />
      )}
    </Pressable>
  );
}

const useStyles = createStyles((palette) => ({
  bubble: {
    flexShrink: 1,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    padding: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: fade(palette.black, 0),
    backgroundColor: palette.raised,
    cursor: 'auto',
  },
  own: { backgroundColor: palette.action },
  mention: { backgroundColor: fade(palette.title, 0.1), borderColor: fade(palette.title, 0.35) },
  target: { borderColor: palette.title },
  pressed: { opacity: 0.8 },
  withPhoto: { width: 280 },
  photo: { height: 200 },
  words: { paddingHorizontal: SPACE.sm, paddingVertical: 6 },
}));
