import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderEdgeContext } from '../../contexts/OverlayContext.js';
import { useFeedbackHost } from './useFeedbackHost.js';
import { useToastLife } from './useToastLife.js';

/** Draws the toast and dialog while no sheet is open. The toast hangs under the screen's header. */
export default function FeedbackRoot({ children }) {
  const { top } = useSafeAreaInsets();
  const { toast, dialog } = useFeedbackHost({ isRoot: true });
  const [headerHeight, setHeaderHeight] = useState(0);
  useToastLife();

  return (
    <>
      <HeaderEdgeContext value={setHeaderHeight}>{children}</HeaderEdgeContext>
      {toast && <View style={[styles.toasts, { top: top + headerHeight }]}>{toast}</View>}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
