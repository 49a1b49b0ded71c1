import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SPACE } from '../../constants/tokens.js';
import { usePhotoSource } from '../../hooks/chat/usePhotoSource.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useShareFile } from '../../hooks/files/useShareFile.js';
import { useNameOf } from '../../hooks/members/useNames.js';
import { useIsOffline } from '../../hooks/useStore.js';
import PictureView from '../files/PictureView.js';
import { Button, EmptyState, Sheet } from '../kit/index.js';
import OnlineButton from '../shell/OnlineButton.js';

/** A message's photo, whole. Gestures in a sheet need a root of their own on Android. */
export default function PhotoSheet({ message, onClose }) {
  const { authorId, createdAt, fileId: id, fileMime: mime, position } = message;
  const author = useNameOf(authorId);
  const times = useDayTimes();
  const isOffline = useIsOffline();
  const { address, hasFailed, onError, retry } = usePhotoSource(id);
  const [share, isBusy] = useShareFile({
    id,
    mime,
    name: `photo-${position}.${mime?.split('/')[1]}`,
  });

  return (
    <Sheet tall title={author} subtitle={times.full(createdAt)} onClose={onClose}>
      <GestureHandlerRootView style={styles.photo}>
        {hasFailed ? (
          <EmptyState
            icon={ImageOff}
            tone="warning"
            title="This photo did not load"
            message={
              isOffline
                ? 'It will show when you are back online.'
                : 'Try again, or save it to open it in another app.'
            }
          >
            {!isOffline && <Button title="Retry" onPress={retry} />}
          </EmptyState>
        ) : (
          <PictureView address={address} name={`Photo from ${author}`} onError={onError} />
        )}
      </GestureHandlerRootView>
      {mime && (
        <View style={styles.share}>
          <OnlineButton
            compact
            kind="secondary"
            icon={Share}
            title="Save or share"
            isBusy={isBusy}
            onPress={share}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, margin: SPACE.sm },
  share: { alignSelf: 'center', marginBottom: SPACE.gap },
});
