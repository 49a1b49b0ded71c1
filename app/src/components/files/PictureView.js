import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SPACE } from '../../constants/tokens.js';
import { createStyles, usePalette } from '../../contexts/PaletteContext.js';
import { IconButton } from '../kit/index.js';

const CLOSER = 2.5;
const CLOSEST = 8;

/** Keeps the picture's edge from being dragged into the frame. */
function withinFrame(offset, length, scale) {
  'worklet';
  const slack = (length * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

/** A picture that fills its parent, to pinch, drag and double-tap. */
export default function PictureView({ address, name, onError }) {
  const styles = useStyles();
  const { accent } = usePalette();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [isLoaded, setIsLoaded] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinFrame(x.get(), width, scale.get()) },
      { translateY: withinFrame(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  function handleZoom() {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : CLOSER));
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, CLOSEST))
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(withinFrame(x.get() + changeX, width, scale.get()));
      y.set(withinFrame(y.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap().numberOfTaps(2).maxDistance(SPACE.md).onStart(handleZoom)
  );

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {!isLoaded && (
        <ActivityIndicator aria-label="Loading" color={accent} style={StyleSheet.absoluteFill} />
      )}
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.picture, place]}>
            <Image
              accessibilityLabel={name}
              source={address}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              onLoad={() => setIsLoaded(true)}
              onError={onError}
              style={styles.frame}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton icon={ZoomIn} label="Zoom in or out" onPress={handleZoom} style={styles.zoom} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  zoom: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.gap,
    backgroundColor: palette.sheet,
  },
}));
