import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import SpringyPressable from './SpringyPressable';

const SCALES = { pressed: 0.98, released: 1 };

/** Anything that can be pressed. It dims and gives a little under the finger. */
export default function Touch({ label, role = 'button', disabled, style, ...props }) {
  const [phase, setPhase] = useState('untouched');
  const isStill = useReducedMotion();

  return (
    <SpringyPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      scale={isStill ? undefined : SCALES[phase]}
      onPressIn={() => setPhase('pressed')}
      onPressOut={() => setPhase('released')}
      {...props}
      style={[style, styles[phase], disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
