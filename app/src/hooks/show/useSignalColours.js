import { usePalette } from '../../contexts/PaletteContext.js';

/**
 * The `face` of a solid signal, and the `tone` of its words. Where a palette would make it look
 * like a GO, as red on black does, it is only outlined.
 */
export function useSignalColours(tone) {
  const palette = usePalette();
  return tone !== 'go' && palette[tone] === palette.go
    ? { face: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette[tone] }, tone }
    : { face: { backgroundColor: palette[tone] }, tone: 'onBright' };
}
