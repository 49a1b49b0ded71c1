import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useServices } from '../../hooks/useStore.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const InModalContext = createContext(false);

const keepTouch = () => true;

function Presented({ onClose, children }) {
  const { presenter } = useServices();
  const [hasTurn, setHasTurn] = useState(false);

  useLayoutEffect(() => presenter.join(setHasTurn), [presenter]);

  if (!hasTurn) return null;
  return (
    <Modal transparent supportedOrientations={ORIENTATIONS} onRequestClose={onClose}>
      <InModalContext value>{children}</InModalContext>
    </Modal>
  );
}

/**
 * A layer above the whole app. Only the lowest is a modal: when two close at once, iOS dismisses
 * only the upper, and the empty lower one then swallows every touch.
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
