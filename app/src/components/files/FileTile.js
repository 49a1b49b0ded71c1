import { formatBytes } from '@wingcall/rules/files/media.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { restrictionOf } from '../../utils/fileWording.js';
import { Icon, IconButton } from '../kit/index.js';
import Thumbnail from './Thumbnail.js';
import Tile from './Tile.js';

/** A file in the grid. */
export default function FileTile({ file, onOpen, onMenu }) {
  const styles = useStyles();
  const restriction = restrictionOf(file);
  return (
    <Tile
      picture={<Thumbnail file={file} iconSize={36} style={styles.picture} />}
      title={file.name}
      detail={restriction || formatBytes(file.sizeBytes)}
      detailIcon={restriction ? Lock : null}
      onPress={onOpen}
      onLongPress={onMenu}
    >
      <IconButton bare label={`Options for ${file.name}`} onPress={onMenu} style={styles.menu}>
        <View style={styles.backing}>
          <Icon icon={Ellipsis} />
        </View>
      </IconButton>
    </Tile>
  );
}

const useStyles = createStyles((palette) => ({
  picture: { flex: 1 },
  menu: { position: 'absolute', top: 0, right: 0 },
  backing: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: palette.scrim },
}));
