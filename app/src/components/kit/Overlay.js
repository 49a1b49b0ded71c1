import { use, useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { OverlayContext } from '../../contexts/OverlayContext.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import ModalLayer from './ModalLayer';

const RISE = { toValue: 0, duration: MOTION_MS, useNativeDriver: Platform.OS !== 'web' };

/** The panel under sheets and dialogs: `centred`, or rising from the bottom. It avoids the keyboard. */
export default function Overlay({
  label,
  centred,
  isOverSheet,
  onClose,
  panelStyle,
  beside,
  children,
}) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { dock, cover } = use(OverlayContext);
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : SPACE.xl));
  const clear = { paddingTop: top + SPACE.gap, marginBottom: centred && !dock ? bottom : 0 };

  useEffect(() => Animated.timing(translateY, RISE).start(), [translateY]);

  return (
    <ModalLayer label={label} isOverSheet={isOverSheet} cover={cover} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.scrim}
      >
        <View style={[styles.stage, centred && styles.centred, clear]}>
          <Animated.View
            style={[
              styles.panel,
              centred || dock ? styles.floating : { paddingBottom: bottom },
              panelStyle,
              { transform: [{ translateY }] },
            ]}
          >
            {children}
          </Animated.View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
        {dock && (
          <View style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}>
            {dock}
          </View>
        )}
      </KeyboardAvoidingView>
      {beside}
    </ModalLayer>
  );
}

const useStyles = createStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', padding: SPACE.md },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.sheet,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
    overflow: 'hidden',
  },
  floating: { borderRadius: RADIUS.xl },
}));
