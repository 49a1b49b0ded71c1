import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/tokens.js';
import { OverlayContext } from '../../contexts/OverlayContext.js';
import { PaletteContext } from '../../contexts/PaletteContext.js';
import { useStageLight } from '../../hooks/show/useStageLight.js';
import { useServices, useStores } from '../../hooks/useStore.js';
import { Screen } from '../kit/index.js';

const MAY_SLEEP = 'Turn off auto-lock for the show.';

/** Performance mode's surroundings: dark and dimmable, and lit and uninterrupted till it `isOver`. */
export default function StageLight({ isOver, children }) {
  const { screenLight } = useServices();
  const { feedback } = useStores();
  const { isRed, brightness } = useStageLight();
  const isPerforming = useIsFocused() && !isOver;

  useEffect(() => {
    if (!isPerforming) return undefined;
    feedback.setState({ isPerforming: true, toast: null });
    const release = screenLight.keepOn(() =>
      feedback.getState().say(MAY_SLEEP, { tone: 'warning' })
    );
    return () => {
      feedback.setState({ isPerforming: false, toast: null });
      release();
    };
  }, [isPerforming, screenLight, feedback]);

  const overlay = useMemo(
    () => ({
      cover: brightness < 1 && <View style={[styles.dimmer, { opacity: 1 - brightness }]} />,
    }),
    [brightness]
  );

  return (
    <PaletteContext value={isRed ? PALETTES.night : PALETTES.stage}>
      <OverlayContext value={overlay}>
        <Screen fullWidth>{children}</Screen>
        {overlay.cover}
      </OverlayContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  dimmer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: PALETTES.stage.black,
  },
});
