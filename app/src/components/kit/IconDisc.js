import { StyleSheet, View } from 'react-native';
import { fade, RADIUS, SIZE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import Icon from './Icon.js';

/** An icon, or other content, on a circle tinted with its tone. */
export default function IconDisc({ icon, tone = 'title', size = SIZE.target, style, children }) {
  const backgroundColor = fade(usePalette()[tone], 0.14);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }, style]}>
      {children ?? <Icon icon={icon} tone={tone} size={Math.round(size * 0.46)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
