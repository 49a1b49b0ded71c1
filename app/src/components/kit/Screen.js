import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../constants/tokens.js';
import { InTabsContext } from '../../contexts/NavigatorContext.js';
import { usePalette } from '../../contexts/PaletteContext.js';

/** A screen's ground, clear of notches and the keyboard. It is a capped column unless `fullWidth`. */
export default function Screen({ fullWidth, children }) {
  const { ground, groundGlow } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isInTabs = use(InTabsContext);
  const clear = {
    paddingTop: top,
    paddingBottom: isInTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: ground }]}>
      {groundGlow !== ground && (
        <LinearGradient colors={[ground, groundGlow, ground]} style={StyleSheet.absoluteFill} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-clear.paddingBottom}
        style={styles.fill}
      >
        <View role="main" style={[styles.fill, clear, !fullWidth && styles.column]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
});
