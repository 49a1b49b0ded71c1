import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useChatTimes, useNameOf } from '../../hooks/chat/useChat.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline, useServices } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Sheet } from '../kit/index.js';
import Photo from './Photo.js';

/** A message's photo, whole. */
export default function PhotoSheet({ message, onClose }) {
  const { authorId, createdAt, fileId, fileMime: mime, position } = message;
  const { transfers } = useServices();
  const author = useNameOf(authorId);
  const times = useChatTimes();
  const isOffline = useIsOffline();

  const [share, isBusy] = useAction(() => {
    const name = `photo-${position}.${mime.split('/')[1]}`;
    return transfers.share(`/files/${fileId}/content`, { name, mime });
  });

  return (
    <Sheet tall title={author} subtitle={times.full(createdAt)} onClose={onClose}>
      <Photo fileId={fileId} style={styles.photo} />
      {mime && (
        <Button
          compact
          kind="secondary"
          icon={Share}
          title={isOffline ? NEEDS_CONNECTION : 'Save or share'}
          disabled={isOffline}
          isBusy={isBusy}
          onPress={share}
          style={styles.share}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, margin: SPACE.sm },
  share: { alignSelf: 'center', marginBottom: SPACE.gap },
});
