import { use, useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, RADIUS, SIZE, SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { OverlayContext } from '../../contexts/OverlayContext.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import ModalLayer from './ModalLayer';

const RISE = { toValue: 0, duration: MOTION_MS, useNativeDriver: Platform.OS !== 'web' };

/**
 * The panel under sheets and dialogs: `centred`, or rising from the bottom. It avoids the keyboard.
 * `above` sits on its top edge, and `onRoomAbove` is told the height that is free there.
 */
export default function Overlay({
  label,
  centred,
  isOverSheet,
  onClose,
  panelStyle,
  above,
  onRoomAbove,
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
          <View
            onLayout={({ nativeEvent }) => onRoomAbove?.(nativeEvent.layout.height)}
            style={styles.room}
          >
            {above && <View style={styles.above}>{above}</View>}
          </View>
          <Animated.View
            style={[
              styles.panel,
              centred || dock ? styles.floating : { paddingBottom: bottom },
              panelStyle,
              { transform: [{ translateY }] },
            ]}
          >
            {/* A sheet may be opened from a footer, whose limit it must not inherit. */}
            <LargestScaleContext value={Infinity}>{children}</LargestScaleContext>
          </Animated.View>
          {centred && <View style={styles.room} />}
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
  stage: { flex: 1, alignItems: 'center' },
  centred: { padding: SPACE.md },
  room: { zIndex: 1, flex: 1, alignSelf: 'stretch', pointerEvents: 'box-none' },
  above: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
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
