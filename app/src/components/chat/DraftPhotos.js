import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { Icon, IconButton, Progress, Stack, Text, Touch } from '../kit/index.js';
import Photo from './Photo.js';

/** The photos that will go with the next message, and the upload of any more. */
export default function DraftPhotos({ photoIds, upload, onRemove }) {
  const styles = useStyles();
  return (
    <>
      {photoIds.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
        >
          {photoIds.map((fileId, index) => (
            <Touch
              key={fileId}
              label={`Take out photo ${index + 1}`}
              onPress={() => onRemove(fileId)}
            >
              <Photo thumbnail fileId={fileId} style={styles.photo} />
              <View style={styles.cross}>
                <Icon icon={X} size={14} />
              </View>
            </Touch>
          ))}
        </ScrollView>
      )}
      {upload && (
        <Stack row>
          <Text variant="small" tone="muted">
            Uploading…
          </Text>
          <Progress label="Uploading photos" value={upload.progress} style={styles.progress} />
          <IconButton bare icon={X} label="Cancel upload" onPress={upload.cancel} />
        </Stack>
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  strip: { gap: SPACE.sm },
  photo: { width: 68, height: 68 },
  cross: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.scrim,
  },
  progress: { flex: 1 },
}));
