import Slider from '@react-native-community/slider';
import { formatDuration } from '@wingcall/rules/time.js';
import { useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SIZE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';

const ARROWS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/**
 * A place in a recording, to drag. `children(slider, seconds)` lays it out, and follows the
 * finger. `onChange` comes when the finger lifts, or at once from a keyboard or screen reader.
 */
export default function TimeSlider({
  label,
  seconds,
  durationSec,
  keyStepSec,
  tones,
  onChange,
  children,
}) {
  const palette = usePalette();
  const isHeld = useRef(false);
  const [drag, setDrag] = useState(null);
  const shown = drag?.to ?? seconds;

  function handleStart() {
    isHeld.current = true;
    setDrag({ from: seconds });
  }

  function handleMove(to) {
    if (isHeld.current) setDrag((current) => ({ ...current, to }));
    else onChange(to);
  }

  function handleRelease(to) {
    isHeld.current = false;
    onChange(to);
    setDrag(null);
  }

  function handleKey(event) {
    if (!ARROWS[event.key]) return;
    event.preventDefault();
    onChange(seconds + ARROWS[event.key] * keyStepSec);
  }

  const slider = (
    <Slider
      tapToSeek
      aria-label={label}
      value={drag?.from ?? seconds}
      maximumValue={durationSec}
      minimumTrackTintColor={palette[tones.before]}
      maximumTrackTintColor={palette[tones.after]}
      thumbTintColor={palette[tones.thumb]}
      onSlidingStart={handleStart}
      onValueChange={handleMove}
      onSlidingComplete={handleRelease}
      style={styles.slider}
      // In a browser the slider is plain boxes, with no keys or value of its own.
      {...(Platform.OS === 'web' && {
        tabIndex: 0,
        onKeyDown: handleKey,
        'aria-valuemin': 0,
        'aria-valuemax': durationSec,
        'aria-valuenow': Number(shown.toFixed(1)),
        'aria-valuetext': formatDuration(shown),
      })}
    />
  );
  return children(slider, shown);
}

const styles = StyleSheet.create({
  slider: {
    height: SIZE.target,
    ...Platform.select({ web: { touchAction: 'none', cursor: 'pointer' } }),
  },
});
