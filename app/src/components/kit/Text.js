import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';

/** Text in a `variant` from the type scale and a `tone` from the palette. */
export default function Text({
  variant = 'body',
  tone = 'text',
  bold,
  centred,
  grow,
  style,
  ...props
}) {
  const color = usePalette()[tone];
  const modifiers = [bold && styles.bold, centred && styles.centred, grow && styles.grow];
  return (
    <NativeText {...props} style={[styles.base, styles[variant], modifiers, { color }, style]} />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
