import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { SYSTEM_DELAYS_MS } from '../../constants/systemDelays.js';
import { createTurns } from '../../utils/turns.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

// The app can present one modal. iOS drops another until the first has gone.
const presenter = createTurns({ restMs: SYSTEM_DELAYS_MS.iosModalGone });
const InModalContext = createContext(false);

const keepTouch = () => true;

function Presented({ onClose, children }) {
  const [hasTurn, setHasTurn] = useState(false);

  useLayoutEffect(() => presenter.join(setHasTurn), []);

  if (!hasTurn) return null;
  return (
    <Modal transparent supportedOrientations={ORIENTATIONS} onRequestClose={onClose}>
      <InModalContext value>{children}</InModalContext>
    </Modal>
  );
}

/**
 * A layer above the whole app. Only the lowest is a modal: when two close at once, iOS dismisses
 * only the upper, and the empty lower one then swallows every touch. A sheet within a sheet also
 * covers the system's pickers and share sheet, so it must close before it opens one.
 */
export default function ModalLayer({ isOverSheet, cover, onClose, children }) {
  const isInModal = use(InModalContext);
  const layer = (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      onStartShouldSetResponder={keepTouch}
      style={StyleSheet.absoluteFill}
    >
      {children}
      {!isOverSheet && cover}
    </View>
  );
  if (isOverSheet) return layer;
  if (isInModal) return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return <Presented onClose={onClose}>{layer}</Presented>;
}
