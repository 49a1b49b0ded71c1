import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext.js';

/** A Lucide icon in a palette tone. It is decoration: words or a label carry its meaning. */
function Icon({ icon: Drawing, size = 20, tone = 'text', ...props }) {
  return (
    <Drawing aria-hidden size={size} color={usePalette()[tone]} style={styles.icon} {...props} />
  );
}

// Drawings are costly, and few of them change on a GO.
export default memo(Icon);

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
