import { PixelRatio } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';

export const useInputStyles = createStyles((palette) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  text: {
    color: palette.text,
    fontSize: TYPE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 4 * TYPE.body.lineHeight * PixelRatio.getFontScale(),
    textAlignVertical: 'top',
  },
  code: { fontSize: TYPE.title.fontSize, fontWeight: '800', letterSpacing: 6, textAlign: 'center' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
