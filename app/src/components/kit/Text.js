import { use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { createToneStyles } from '../../contexts/PaletteContext.js';

// These are large already, and any larger would break inside words.
const LARGEST_SCALE = { display: 1.5, title: 1.5 };

/** Text in a `variant` from the type scale and a `tone` from the palette. */
export default function Text({
  variant = 'body',
  tone = 'text',
  bold,
  centred,
  grow,
  maxFontSizeMultiplier = LARGEST_SCALE[variant] ?? Infinity,
  style,
  ...props
}) {
  const ink = useInks()[tone];
  const largestScale = Math.min(maxFontSizeMultiplier, use(LargestScaleContext));
  const modifiers = [bold && styles.bold, centred && styles.centred, grow && styles.grow];
  return (
    <NativeText
      maxFontSizeMultiplier={Number.isFinite(largestScale) ? largestScale : undefined}
      {...props}
      style={[styles.base, styles[variant], modifiers, ink, style]}
    />
  );
}

const useInks = createToneStyles((color) => ({ color }));

const styles = StyleSheet.create({
  ...TYPE,
  // Without a least width, a browser lets a long word push its neighbours off the screen.
  base: { fontVariant: ['tabular-nums'], minWidth: 0 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
