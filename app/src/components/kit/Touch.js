import { useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 6, useNativeDriver: Platform.OS !== 'web' };

/** Anything that can be pressed. It dims and gives a little under the finger. */
export default function Touch({ label, role = 'button', disabled, style, ...props }) {
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);
  const isStill = useReducedMotion();

  function handlePressChange(pressed) {
    setIsPressed(pressed);
    if (!isStill) Animated.spring(scale, { ...SPRING, toValue: pressed ? 0.98 : 1 }).start();
  }

  return (
    <SpringyPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => handlePressChange(true)}
      onPressOut={() => handlePressChange(false)}
      {...props}
      style={[
        style,
        isPressed && styles.pressed,
        disabled && styles.disabled,
        { transform: [{ scale }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});
