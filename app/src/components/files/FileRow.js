import { formatBytes } from '@wingcall/rules/files/media.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '../../constants/tokens.js';
import { useRow } from '../../hooks/useProduction.js';
import { folderTrail } from '../../utils/fileWording.js';
import { dotted, memberName } from '../../utils/wording.js';
import { IconButton, Row } from '../kit/index.js';
import RestrictionChip from './RestrictionChip.js';
import Thumbnail from './Thumbnail.js';

/** A file in the list. */
export default function FileRow({ file, showsFolder, onOpen, onMenu }) {
  const uploader = useRow('members', file.uploadedBy);
  return (
    <Row
      leading={<Thumbnail file={file} style={styles.thumbnail} />}
      title={file.name}
      subtitle={dotted(
        formatBytes(file.sizeBytes),
        showsFolder ? folderTrail(file.folder) : memberName(uploader)
      )}
      onPress={onOpen}
      onLongPress={onMenu}
      actions={
        <IconButton bare icon={Ellipsis} label={`Options for ${file.name}`} onPress={onMenu} />
      }
    >
      <RestrictionChip file={file} />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.md },
});
