import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { MEDIA_LOOKS } from '../../constants/mediaIcons.js';
import { fade, RADIUS } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import { useThumbnail } from '../../hooks/files/useMediaAddress.js';
import { Icon } from '../kit/index.js';

/** A file's picture, over the icon of its kind, which stays when there is none. */
export default function Thumbnail({ file, iconSize = 20, style }) {
  const styles = useStyles();
  const source = useThumbnail(file);
  const kind = mediaKindOf(file);
  const backgroundColor = fade(usePalette()[MEDIA_LOOKS[kind].tone], 0.14);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <Icon {...MEDIA_LOOKS[kind]} size={iconSize} />
      {source && (
        <Image
          alt=""
          source={source}
          cachePolicy="memory"
          recyclingKey={file.id}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source && kind === 'video' && (
        <View style={[styles.play, { padding: iconSize / 4 }]}>
          <Icon icon={Play} size={iconSize * 0.6} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  play: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: palette.scrim },
}));
