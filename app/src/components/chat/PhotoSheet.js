import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useChatTimes, useNameOf } from '../../hooks/chat/useChat.js';
import { Sheet } from '../kit/index.js';
import Photo from './Photo.js';

/** A message's photo, whole. */
export default function PhotoSheet({ message, onClose }) {
  const name = useNameOf(message.authorId);
  const times = useChatTimes();
  return (
    <Sheet tall title={name} subtitle={times.full(message.createdAt)} onClose={onClose}>
      <Photo fileId={message.fileId} style={styles.photo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, margin: SPACE.sm } });
