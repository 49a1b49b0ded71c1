import { Image } from 'expo-image';
import Picture from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { fade, RADIUS } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { usePhotoSource } from '../../hooks/chat/usePhotoSource.js';
import { Button, Icon } from '../kit/index.js';

/** A chat photo in a frame of fixed size. It is never cached on disk, where a removal could not reach it. */
export default function Photo({ fileId, thumbnail = false, style }) {
  const styles = useStyles();
  const { address, hasFailed, onError, retry } = usePhotoSource(fileId, { thumbnail });

  return (
    <View style={[styles.frame, style]}>
      <Icon icon={hasFailed ? ImageOff : Picture} tone="muted" size={28} />
      {hasFailed && !thumbnail && (
        <Button compact kind="quiet" title="The photo did not load. Retry" onPress={retry} />
      )}
      {address && (
        <Image
          source={{ uri: address }}
          recyclingKey={fileId}
          cachePolicy="memory"
          contentFit={thumbnail ? 'cover' : 'contain'}
          accessibilityLabel="Photo"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: fade(palette.black, 0.35),
  },
}));
