import { Pressable, StyleSheet } from 'react-native';
import { MOTION_MS } from '../../constants/tokens.js';

/** The browser does the springing: `Animated` would cost every button time on every render. */
export default function SpringyPressable({ scale, style, ...props }) {
  return (
    <Pressable {...props} style={[style, styles.spring, scale && { transform: [{ scale }] }]} />
  );
}

const styles = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: `${MOTION_MS}ms`,
    transitionTimingFunction: 'cubic-bezier(0.3, 1.6, 0.6, 1)',
  },
});
