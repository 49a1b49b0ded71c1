import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { restrictionOf } from '../../utils/fileWording.js';
import { Chip } from '../kit/index.js';

/** Names the roles that see a file, unless everyone does. */
export default function RestrictionChip({ file, style }) {
  const title = restrictionOf(file);
  return title ? (
    <Chip icon={Lock} tone="warning" title={title} style={[styles.chip, style]} />
  ) : null;
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: SPACE.xs } });
