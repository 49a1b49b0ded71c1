import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet } from 'react-native';
import { countOf } from '../../utils/wording.js';
import { IconDisc, Row } from '../kit/index.js';
import Tile from './Tile.js';

/** A folder in the list or the grid. */
export default function FolderItem({ folder: { name, count }, isTile, onOpen }) {
  const detail = countOf(count, 'file');
  if (!isTile)
    return <Row icon={Folder} tone="sound" title={name} subtitle={detail} onPress={onOpen} />;
  const picture = <IconDisc icon={Folder} tone="sound" size={72} style={styles.disc} />;
  return <Tile picture={picture} title={name} detail={detail} onPress={onOpen} />;
}

const styles = StyleSheet.create({ disc: { margin: 'auto' } });
