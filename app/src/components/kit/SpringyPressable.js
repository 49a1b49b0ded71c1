import { useEffect, useState } from 'react';
import { Animated, Pressable } from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 6, useNativeDriver: true };

/** A `Pressable` that springs to each `scale` that it is given. */
export default function SpringyPressable({ scale: toValue, style, ...props }) {
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (toValue) Animated.spring(scale, { ...SPRING, toValue }).start();
  }, [scale, toValue]);

  return <AnimatedPressable {...props} style={[style, { transform: [{ scale }] }]} />;
}
